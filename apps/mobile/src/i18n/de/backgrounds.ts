export const backgrounds = {
  title: "Wähle eine Welt",
  speech: "Tippe auf ein Bild, um deine Welt zu wechseln. Gerade hast du diese: {{name}}.",
  names: {
    clouds: "Wolken",
    stars: "Sterne",
    flowers: "Blumen",
    ocean: "Meer",
    cars: "Autos",
    space: "Weltall",
    dinosaurs: "Dinos",
    snow: "Schnee",
    jungle: "Urwald",
    candy: "Bonbons",
  },
};
