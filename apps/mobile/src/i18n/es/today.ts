export const today = {
  greeting: "¡Hola, {{name}}!",
  greetingWithoutName: "¡Hola!",
  mute: "Apagar el sonido",
  unmute: "Encender el sonido",
  parentArea: "Para adultos",
  tonight: "Esta noche duermes aquí:",
  staying: "Te quedas aquí: {{home}}",
  switching: "Hoy cambias de casa · {{time}}",
  countdown_one: "{{count}} noche y luego: {{home}}",
  countdown_other: "{{count}} noches y luego: {{home}}",
  countdownAfterSwitch_one: "{{count}} noche allí y luego: {{home}}",
  countdownAfterSwitch_other: "{{count}} noches allí y luego: {{home}}",
  firstNightLabel: "Hoy",
  counter: {
    night: "Noche {{lastNight}}",
    nightRange: "Noches {{firstNight}} a {{lastNight}}",
  },
  navigation: {
    mood: "Emociones",
    stickers: "Pegatinas",
    calendar: "Calendario",
    backgrounds: "Fondos",
  },
  speech: {
    switching: "Hoy cambias de casa. Hora: {{time}}.",
    tonight: "Esta noche duermes aquí: {{home}}.",
  },
};
