export const recovery = {
  damaged: {
    title: "The saved calendar is damaged",
    message:
      "Please ask a grown-up. We have changed nothing. A backup can bring the calendar back, or you can start over.",
  },
  newerVersion: {
    title: "Two Skies needs an update",
    message: "Please ask a grown-up to update the app. A newer version saved this calendar, and it is all still here.",
  },
  unavailable: {
    title: "We can’t open the calendar",
    message:
      "This phone’s storage didn’t answer. We have changed nothing. Try again, or ask a grown-up to restart the phone.",
  },
  retryFailed_one: "We tried again, and it still won’t open.",
  retryFailed_other: "We tried {{count}} more times, and it still won’t open.",
  restore: "Restore from a backup",
  restorePrompt: "Answer to restore a backup.",
  reset: "Start over",
} as const;
