export const today = {
  greeting: "Hallo, {{name}}!",
  greetingWithoutName: "Hallo!",
  mute: "Ton ausschalten",
  unmute: "Ton einschalten",
  parentArea: "Für Erwachsene",
  tonight: "Heute schläfst du hier:",
  staying: "Du bleibst hier: {{home}}",
  switching: "Heute wechselst du · {{time}}",
  countdown_one: "{{count}}-mal schlafen, dann: {{home}}",
  countdown_other: "{{count}}-mal schlafen, dann: {{home}}",
  countdownAfterSwitch_one: "Dort {{count}}-mal schlafen, dann: {{home}}",
  countdownAfterSwitch_other: "Dort {{count}}-mal schlafen, dann: {{home}}",
  firstNightLabel: "Heute",
  counter: {
    night: "Nacht {{lastNight}}",
    nightRange: "Nächte {{firstNight}} bis {{lastNight}}",
  },
  navigation: {
    mood: "Gefühle",
    stickers: "Sticker",
    calendar: "Kalender",
    backgrounds: "Welten",
  },
  speech: {
    switching: "Heute um {{time}} wechselst du das Zuhause.",
    tonight: "Heute schläfst du hier: {{home}}.",
  },
};
