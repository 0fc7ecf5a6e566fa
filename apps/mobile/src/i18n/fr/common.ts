export const common = {
  back: "Retour",
  close: "Fermer",
  cancel: "Annuler",
  done: "Terminé",
  delete: "Supprimer",
  tryAgain: "Réessayer",
  today: "Aujourd’hui",
  sleepCount_one: "{{count}} dodo",
  sleepCount_other: "{{count}} dodos",
  nightCount_one: "{{count}} nuit",
  nightCount_other: "{{count}} nuits",
  dateRange: "{{start}} – {{end}}",
  speech: {
    readAloud: "Lire à voix haute",
    soundOff: "Son coupé",
    anonymousHome: { A: "la maison du soleil", B: "la maison de la lune" },
  },
  form: {
    required: "Merci de remplir ce champ.",
    tooLong: "Utilisez {{maxLength}} caractères au maximum.",
    decrease: "{{label}} : moins",
    increase: "{{label}} : plus",
    clearValue: "{{label}} : retirer",
    discardTitle: "Quitter sans enregistrer ?",
    discardMessage: "Vos modifications ne sont pas enregistrées.",
    discard: "Abandonner les modifications",
    keepEditing: "Continuer à modifier",
  },
  writeError: {
    unavailable:
      "La dernière modification n’est pas encore enregistrée. Nous réessayons. Le stockage du téléphone est-il plein ?",
    tooLarge:
      "Le calendrier est plein et la dernière modification n’est pas encore enregistrée. Un adulte peut supprimer d’anciens événements.",
  },
  fallback: {
    notFoundTitle: "Rien par ici",
    notFoundMessage: "Le nuage a cherché partout. On fait demi-tour.",
    errorTitle: "Oups !",
    errorMessage: "Quelque chose s’est emmêlé. Ton calendrier va bien.",
    goToToday: "Revenir à aujourd’hui",
  },
};
