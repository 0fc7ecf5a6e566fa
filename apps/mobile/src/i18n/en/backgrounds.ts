export const backgrounds = {
  title: "Pick a scene",
  speech: "Tap a picture to change your scene. Right now it is: {{name}}.",
  names: {
    clouds: "Clouds",
    stars: "Stars",
    flowers: "Flowers",
    ocean: "Ocean",
    cars: "Cars",
    space: "Space",
    dinosaurs: "Dinos",
    snow: "Snow",
    jungle: "Jungle",
    candy: "Candy",
  },
} as const;
