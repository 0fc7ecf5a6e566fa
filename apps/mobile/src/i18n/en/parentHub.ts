export const parentHub = {
  title: "Grown-ups",
  lock: "Lock",
  calendarGroup: "Calendar",
  deviceGroup: "This phone",
  nextSwitch: {
    title: "Next switch",
    dateWithTime: "{{date}} at {{time}}",
    nextHome: "to {{home}}",
    none: "None in the next year",
    currentHome: "Staying at {{home}}",
  },
} as const;
