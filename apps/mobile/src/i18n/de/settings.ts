export const settings = {
  title: "Einstellungen",
  hubDetail: "Namen, Sprache, Datenschutz",
  saveNames: "Namen speichern",
  namesSaved: "Namen gespeichert",
  preferencesGroup: "Allgemein",
  language: {
    title: "Sprache",
    device: "Sprache des Handys",
  },
  firstDayOfWeek: {
    title: "Erster Tag der Woche",
    device: "Wie auf dem Handy",
  },
  deviceHome: {
    title: "Dieses Handy",
    hint: "Bleibt dieses Handy in einem Zuhause, kann dein Kind im anderen kein Gefühl eintragen. Diese Tage unterbrechen seine Serie dann nicht.",
    travels: "Reist mit meinem Kind",
    stays: "Bleibt hier: {{home}}",
  },
  aboutGroup: "Über Two Skies",
  privacyDetail: "Was dieses Handy verlässt",
  version: "App-Version",
  reset: {
    title: "Alle Daten löschen",
    prompt: "Löse die Aufgabe. Noch wird nichts gelöscht.",
    confirmTitle: "Alles löschen?",
    confirm: "Alles löschen",
    erasedTitle: "Wird vom Handy gelöscht",
    erasedDetail:
      "Namen, Pläne, Ausnahmen, Feiertage, Termine, Packliste, Einstellungen sowie die Gefühle und Sticker deines Kindes. Erinnerungen enden und du wirst abgemeldet.",
    keptTitle: "Bleibt erhalten",
    keptDetail: "Dein Konto und deine Cloud-Sicherung, falls vorhanden.",
    backupCoverage: {
      complete: "Dieser Kalender ist gesichert. Melde dich später wieder an, um ihn wiederherzustellen.",
      partial: "Die letzten Änderungen sind noch nicht gesichert und gehen verloren.",
      none: "Dieser Kalender ist nicht gesichert. Nach dem Löschen lässt er sich nicht zurückholen.",
      unknown: "Wir wissen nicht, ob dieser Kalender gesichert ist. Ohne Sicherung lässt er sich nicht zurückholen.",
    },
  },
};
