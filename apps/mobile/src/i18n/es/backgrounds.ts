export const backgrounds = {
  title: "Elige un fondo",
  speech: "Toca un dibujo para cambiar tu fondo. Ahora tienes este: {{name}}.",
  names: {
    clouds: "Nubes",
    stars: "Estrellas",
    flowers: "Flores",
    ocean: "Océano",
    cars: "Coches",
    space: "Espacio",
    dinosaurs: "Dinos",
    snow: "Nieve",
    jungle: "Selva",
    candy: "Dulces",
  },
};
