export const today = {
  greeting: "Hi, {{name}}!",
  greetingWithoutName: "Hi there!",
  mute: "Turn sound off",
  unmute: "Turn sound on",
  parentArea: "For grown-ups",
  tonight: "Tonight you sleep at",
  staying: "Staying at {{home}}",
  switching: "Switching today · {{time}}",
  sleepsUntil_one: "{{count}} sleep until {{home}}",
  sleepsUntil_other: "{{count}} sleeps until {{home}}",
  thenSleepsUntil_one: "Then {{count}} sleep until {{home}}",
  thenSleepsUntil_other: "Then {{count}} sleeps until {{home}}",
  unlabeledException: "A special day",
  counter: {
    night: "Sleep {{lastNight}}",
    nightRange: "Sleeps {{firstNight}} to {{lastNight}}",
  },
  navigation: { mood: "Feelings", stickers: "Stickers", calendar: "Calendar", backgrounds: "Scenes" },
  speech: {
    switching: "You switch today at {{time}}",
    tonight: "Tonight you sleep at {{home}}",
  },
} as const;
