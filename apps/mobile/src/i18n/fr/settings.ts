export const settings = {
  title: "Réglages",
  hubDetail: "Noms, langue, confidentialité",
  saveNames: "Enregistrer les noms",
  namesSaved: "Noms enregistrés",
  preferencesGroup: "Préférences",
  language: {
    title: "Langue",
    device: "Langue du téléphone",
  },
  firstDayOfWeek: {
    title: "Premier jour de la semaine",
    device: "Comme sur le téléphone",
  },
  deviceHome: {
    title: "Ce téléphone",
    hint: "Si ce téléphone reste dans une maison, votre enfant ne peut pas noter ses émotions depuis l’autre : ces jours-là n’interrompent donc pas sa série.",
    travels: "Suit mon enfant",
    stays: "Reste ici : {{home}}",
  },
  aboutGroup: "À propos de Two Skies",
  privacyDetail: "Ce qui quitte ce téléphone",
  version: "Version de l’app",
  reset: {
    title: "Tout réinitialiser",
    prompt: "Répondez pour continuer. Rien n’est encore effacé.",
    confirmTitle: "Tout effacer ?",
    confirm: "Tout effacer",
    erasedTitle: "Effacé de ce téléphone",
    erasedDetail:
      "Noms, rythmes, exceptions, fêtes, événements, liste du sac, réglages, émotions et autocollants de votre enfant. Les rappels s’arrêtent et votre session est fermée.",
    keptTitle: "Conservé",
    keptDetail: "Votre compte et votre sauvegarde en ligne, si vous en avez.",
    backupCoverage: {
      complete: "Ce calendrier est sauvegardé. Reconnectez-vous plus tard pour le restaurer.",
      partial: "Les dernières modifications ne sont pas encore sauvegardées et seront perdues.",
      none: "Ce calendrier n’est pas sauvegardé. Une fois effacé, il sera irrécupérable.",
      unknown: "Impossible de savoir si ce calendrier est sauvegardé. Sans sauvegarde, il sera irrécupérable.",
    },
  },
};
