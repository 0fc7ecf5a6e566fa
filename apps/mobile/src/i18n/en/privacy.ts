export const privacy = {
  title: "Privacy",
  summary: {
    title: "Your calendar is yours",
    body: "No ads, no tracking. Two Skies contacts no server until you ask for a sign-in code. Here is everything that can leave this phone.",
  },
  signIn: {
    title: "Your e-mail address",
    body: "An account is optional. When you ask for a code, your address and the app’s language go to our server at Google Firebase in the USA, and our mail provider sends the code. Your account keeps the address and sign-in times.\n\nThe server also sees your IP address, uses it to limit abuse, and may log it.",
  },
  backup: {
    title: "The backup",
    body: "Once you sign in and agree, a copy goes to that server after changes. It holds your child’s name, the home names, patterns, overrides, holidays, events, the packing list, settings, every feeling your child logged, their stickers and the days they opened the app, plus a random ID for this phone.\n\nIt is sent encrypted, but it is not end-to-end encrypted, so we could read it on the server. It is not shared with the other parent. Anyone who can read your e-mail can restore it.",
  },
  crashReports: {
    title: "Crash reports",
    body: "Only while you are signed in, errors are reported to Sentry. A report holds the kind of error, where in our code it happened, the time and the app version. It holds no names, e-mail address or calendar. Sentry sees your IP address. You can turn reports off under Account and backup.",
  },
  speech: {
    title: "Read aloud",
    body: "An iPhone or iPad speaks on the device. Some Android voices send the text to the voice’s maker. Unless a voice is known to work on the phone, we leave out everything you typed and say “the sun house” and “the moon house”. The rest, such as dates, sleeps and feelings, may reach that company.",
  },
  printing: {
    title: "Printing",
    body: "The pages go through the phone’s print dialog to the printer or service that you pick. They show the home names, nights, switch times, override and holiday labels and, if you choose, events. Never feelings.",
  },
  systemBackup: {
    title: "The phone’s own backup",
    body: "The calendar is left out of iCloud and computer backups on iOS, and out of Google’s backup on Android. Reminders are kept by the phone itself: their text can show on the lock screen or a paired watch, and iOS may include it in its backup.",
  },
  gate: {
    title: "The math question",
    body: "It keeps a young child out of the settings. It is not a password: any adult holding this phone can pass it, then read, change or erase the calendar. While you are signed in, their changes are backed up too.",
  },
  deletion: {
    title: "Deleting your data",
    body: "Reset all data erases the calendar on this phone and leaves the backup. Deleting your account removes your address and the backup from our server.",
  },
} as const;
