export const mood = {
  title: "Wie geht es dir heute?",
  note: "Jedes Gefühl ist okay.",
  rewardTitle: "Danke!",
  names: {
    great: "Super",
    happy: "Fröhlich",
    okay: "Geht so",
    sad: "Traurig",
    angry: "Wütend",
  },
  replies: {
    great: "Hurra! Was für ein tolles Gefühl!",
    happy: "Wie schön! Dein Lächeln macht den Tag heller.",
    okay: "Solche Tage gibt es. Schön, dass du da bist.",
    sad: "Du darfst traurig sein. Eine Umarmung kann helfen.",
    angry: "Du darfst wütend sein. Lass uns tief durchatmen.",
  },
  speech: {
    pick: "Wie geht es dir heute? Super, fröhlich, geht so, traurig oder wütend? Tippe auf ein Gesicht. Jedes Gefühl ist okay.",
    change: "Heute hast du gewählt: {{mood}}. Wenn du dich jetzt anders fühlst, tippe auf ein anderes Gesicht.",
  },
};
