export const today = {
  greeting: "Hi, {{name}}!",
  greetingWithoutName: "Hi there!",
  mute: "Turn sound off",
  unmute: "Turn sound on",
  parentArea: "For grown-ups",
  tonight: "Tonight you sleep at",
  staying: "Staying at {{home}}",
  switching: "Switching today · {{time}}",
  countdown_one: "{{count}} sleep until {{home}}",
  countdown_other: "{{count}} sleeps until {{home}}",
  countdownAfterSwitch_one: "Then {{count}} sleep until {{home}}",
  countdownAfterSwitch_other: "Then {{count}} sleeps until {{home}}",
  firstNightLabel: "Today",
  counter: {
    night: "Sleep {{lastNight}}",
    nightRange: "Sleeps {{firstNight}} to {{lastNight}}",
  },
  navigation: {
    mood: "Feelings",
    stickers: "Stickers",
    calendar: "Calendar",
    backgrounds: "Scenes",
  },
  speech: {
    switching: "You switch today at {{time}}.",
    tonight: "Tonight you sleep at {{home}}.",
  },
} as const;
