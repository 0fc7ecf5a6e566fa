export const parentHub = {
  title: "Adultes",
  lock: "Verrouiller",
  calendarGroup: "Calendrier",
  deviceGroup: "Ce téléphone",
  nextSwitch: {
    title: "Prochain changement",
    dateWithTime: "{{date}} à {{time}}",
    nextHome: "Destination : {{home}}",
    none: "Aucun d’ici un an",
    currentHome: "Reste ici : {{home}}",
  },
};
