export const setup = {
  title: "Willkommen bei Two Skies",
  message: "Nenne jedes Zuhause so, wie dein Kind es nennt.",
  chooseSchedule: "Plan auswählen",
  restore: "Aus Sicherung wiederherstellen",
  progress: "Schritt {{step}} von {{total}}",
  lastStep: "Fast geschafft",
  names: {
    childName: "Vorname des Kindes (optional)",
    homeAName: "Sonnen-Zuhause",
    homeBName: "Mond-Zuhause",
    homeAPlaceholder: "Zum Beispiel: Bei Mama",
    homeBPlaceholder: "Zum Beispiel: Bei Papa",
    duplicate: "Jedes Zuhause braucht einen eigenen Namen.",
  },
};
