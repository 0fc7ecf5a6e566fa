export const parentalGate = {
  title: "Pour les adultes",
  prompt: "Répondez pour ouvrir les réglages.",
  resumePrompt: "Répondez pour continuer. Quitter efface ce qui n’est pas enregistré.",
  wrongAnswer: "Pas tout à fait. Essayez celle-ci.",
  question: {
    addition: "Combien font {{left}} plus {{right}} ?",
    multiplication: "Combien font {{left}} fois {{right}} ?",
  },
  answer: "Votre réponse : {{answer}}",
  emptyAnswer: "Pas encore de réponse",
  deleteDigit: "Effacer le dernier chiffre",
  submit: "Vérifier la réponse",
  lockout: {
    title: "Faisons une petite pause",
    remainingSeconds_one: "Réessayez dans {{count}} seconde.",
    remainingSeconds_other: "Réessayez dans {{count}} secondes.",
  },
};
