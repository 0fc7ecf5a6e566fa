export const overrides = {
  title: "Overrides",
  hub: { none: "None coming up", next: "Next: {{summary}}", current: "Now: {{summary}}" },
} as const;
