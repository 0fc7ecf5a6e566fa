export const parentHub = {
  title: "Erwachsene",
  lock: "Sperren",
  calendarGroup: "Kalender",
  deviceGroup: "Dieses Handy",
  nextSwitch: {
    title: "Nächster Wechsel",
    dateWithTime: "{{date}} um {{time}}",
    nextHome: "Danach hier: {{home}}",
    none: "Keiner in 12 Monaten",
    currentHome: "Bleibt hier: {{home}}",
  },
};
