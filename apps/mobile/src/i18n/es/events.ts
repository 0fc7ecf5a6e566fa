export const events = {
  title: "Events and reminders",
  hub: { none: "None coming up", upcoming_one: "{{count}} coming up", upcoming_other: "{{count}} coming up" },
} as const;
