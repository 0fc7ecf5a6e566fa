export const calendar = {
  events: "Events",
  specialDay: "Special day",
  dayLabel: { switchDay: "switch day", eventCount_one: "{{count}} event", eventCount_other: "{{count}} events" },
  speech: {
    eventCount_one: "One thing is planned.",
    eventCount_other: "{{count}} things are planned.",
    timedEvent: "{{title}} at {{time}}.",
  },
} as const;
