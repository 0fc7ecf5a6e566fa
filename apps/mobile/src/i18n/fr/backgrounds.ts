export const backgrounds = {
  title: "Choisis un décor",
  speech: "Touche une image pour changer de décor. En ce moment, c’est : {{name}}.",
  names: {
    clouds: "Nuages",
    stars: "Étoiles",
    flowers: "Fleurs",
    ocean: "Océan",
    cars: "Voitures",
    space: "Espace",
    dinosaurs: "Dinos",
    snow: "Neige",
    jungle: "Jungle",
    candy: "Bonbons",
  },
};
