export const mood = {
  title: "Comment ça va ?",
  note: "Chaque émotion a sa place.",
  rewardTitle: "Merci !",
  names: {
    great: "Super",
    happy: "Bien",
    okay: "Moyen",
    sad: "Triste",
    angry: "En colère",
  },
  replies: {
    great: "Youpi ! Quelle belle émotion !",
    happy: "Chouette ! Ton sourire illumine la journée.",
    okay: "Il y a des jours comme ça. Ça fait plaisir de te voir.",
    sad: "Tu as le droit d’être triste. Tu peux demander un câlin.",
    angry: "Tu as le droit d’être en colère. Respire tout doucement.",
  },
  speech: {
    pick: "Comment te sens-tu aujourd’hui ? Super, bien, moyen, triste ou en colère ? Touche un visage. Chaque émotion a sa place.",
    change: "Aujourd’hui, tu as choisi : {{mood}}. Si ça a changé, touche un autre visage.",
  },
};
