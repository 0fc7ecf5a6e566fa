export const today = {
  greeting: "Coucou, {{name}} !",
  greetingWithoutName: "Coucou !",
  mute: "Couper le son",
  unmute: "Remettre le son",
  parentArea: "Pour les adultes",
  tonight: "Ce soir, tu dors ici :",
  staying: "Tu restes ici : {{home}}",
  switching: "Changement aujourd’hui · {{time}}",
  countdown_one: "Encore {{count}} dodo, puis : {{home}}",
  countdown_other: "Encore {{count}} dodos, puis : {{home}}",
  countdownAfterSwitch_one: "{{count}} dodo là-bas, puis : {{home}}",
  countdownAfterSwitch_other: "{{count}} dodos là-bas, puis : {{home}}",
  firstNightLabel: "Auj.",
  counter: {
    night: "Dodo {{lastNight}}",
    nightRange: "Dodos {{firstNight}} à {{lastNight}}",
  },
  navigation: {
    mood: "Émotions",
    stickers: "Album",
    calendar: "Calendrier",
    backgrounds: "Décors",
  },
  speech: {
    switching: "Aujourd’hui, tu changes de maison à {{time}}.",
    tonight: "Ce soir, tu dors ici : {{home}}.",
  },
};
