export const reminders = {
  title: "Notifications",
  switchReminder: "Rappel de changement",
  switchReminderDetail: "La veille de chaque changement",
  time: "Heure du rappel",
  upcoming: "Prochains rappels",
  showAll: "Tout afficher ({{total}})",
  emptyTitle: "Aucun rappel prévu",
  emptyMessage: "Les rappels des changements et des événements apparaissent ici une fois activés et autorisés.",
  failed: "Certains rappels n’ont pas pu être programmés sur ce téléphone.",
  dateWithTime: "{{date}} à {{time}}",
  channel: { chime: "Rappels", silent: "Rappels sans son" },
  notification: { switchTitle: "Changement le {{date}}", switchBody: "Destination : {{home}}, à {{time}}" },
  permission: {
    title: "Autorisation du téléphone",
    granted: "Notifications autorisées",
    undetermined: "Ce téléphone a besoin de votre autorisation pour afficher les rappels.",
    allow: "Autoriser les rappels",
    denied: "Les rappels sont désactivés dans les réglages du téléphone. Le calendrier fonctionne toujours.",
    openSettings: "Ouvrir les réglages",
  },
  hub: {
    on: "La veille d’un changement, {{time}}",
    off: "Rappel de changement désactivé",
    undetermined: "Autorisation nécessaire",
    denied: "Désactivées sur le téléphone",
    failed: "Certains rappels manquent",
  },
  setup: {
    switches: {
      title: "Un rappel la veille au soir",
      message: "Un doux carillon avant chaque changement, pour avoir le temps de faire le sac et d’en parler.",
    },
    events: {
      title: "Les rappels de vos événements",
      message:
        "Certains de vos événements ont un rappel. Ce téléphone a besoin de votre autorisation pour les afficher.",
    },
    accept: "Activer les rappels",
    decline: "Pas maintenant",
  },
};
