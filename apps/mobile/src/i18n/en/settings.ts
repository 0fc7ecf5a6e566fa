export const settings = {
  title: "Settings",
  hubDetail: "Names, language, privacy",
  saveNames: "Save names",
  namesSaved: "Names saved",
  preferencesGroup: "Preferences",
  language: {
    title: "Language",
    device: "Phone’s language",
  },
  firstDayOfWeek: {
    title: "First day of the week",
    device: "Phone’s setting",
  },
  deviceHome: {
    title: "This phone",
    hint: "If this phone stays in one home, your child can’t log a feeling while away, so those days won’t break their streak.",
    travels: "Travels with my child",
    stays: "Stays at {{home}}",
  },
  aboutGroup: "About Two Skies",
  privacyDetail: "What leaves this phone",
  version: "App version",
  reset: {
    title: "Reset all data",
    prompt: "Answer to continue. Nothing is erased yet.",
    confirmTitle: "Erase everything?",
    confirm: "Erase all",
    erasedTitle: "Erased from this phone",
    erasedDetail:
      "Names, patterns, overrides, holidays, events, the packing list, settings, and your child’s feelings and stickers. Reminders stop and you are signed out.",
    keptTitle: "Stays as it is",
    keptDetail: "Your account and cloud backup, if you have them.",
    backupCoverage: {
      complete: "This calendar is backed up. Sign in again later to restore it.",
      partial: "The latest changes are not in your backup yet and will be lost.",
      none: "This calendar is not backed up. Once erased, it can’t be brought back.",
      unknown: "We can’t tell if this calendar has a backup. Without one, it can’t be brought back.",
    },
  },
} as const;
