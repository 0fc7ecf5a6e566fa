export const setup = {
  title: "Bienvenue sur Two Skies",
  message: "Nommez chaque maison comme le fait votre enfant.",
  chooseSchedule: "Choisir un rythme",
  restore: "Restaurer une sauvegarde",
  progress: "Étape {{step}} sur {{total}}",
  lastStep: "Une dernière chose",
  names: {
    childName: "Prénom de l’enfant (facultatif)",
    homeAName: "Maison du soleil",
    homeBName: "Maison de la lune",
    homeAPlaceholder: "Par exemple, chez Maman",
    homeBPlaceholder: "Par exemple, chez Papa",
    duplicate: "Chaque maison doit avoir un nom différent.",
  },
};
