export const mood = {
  title: "¿Cómo te sientes hoy?",
  note: "Todas las emociones valen.",
  rewardTitle: "¡Gracias!",
  names: {
    great: "Genial",
    happy: "Feliz",
    okay: "Normal",
    sad: "Triste",
    angry: "Con enfado",
  },
  replies: {
    great: "¡Hurra! ¡Qué bonito es sentirse así!",
    happy: "¡Qué bien! Tu sonrisa alegra el día.",
    okay: "Un día normal también está bien. ¡Qué alegría verte!",
    sad: "Está bien sentirse triste. Puedes pedir un abrazo.",
    angry: "Está bien enfadarse. Vamos a respirar hondo y despacio.",
  },
  speech: {
    pick: "¿Cómo te sientes hoy? ¿Genial, feliz, normal, triste o con enfado? Toca una cara. Todas las emociones valen.",
    change: "Hoy has elegido: {{mood}}. Si ahora te sientes de otra manera, toca otra cara.",
  },
};
