export const common = {
  back: "Zurück",
  close: "Schließen",
  cancel: "Abbrechen",
  done: "Fertig",
  delete: "Löschen",
  tryAgain: "Erneut versuchen",
  today: "Heute",
  sleepCount_one: "{{count}}-mal schlafen",
  sleepCount_other: "{{count}}-mal schlafen",
  nightCount_one: "{{count}} Nacht",
  nightCount_other: "{{count}} Nächte",
  dateRange: "{{start}} bis {{end}}",
  speech: { readAloud: "Vorlesen", soundOff: "Ton ist aus", anonymousHome: { A: "das Sonnenhaus", B: "das Mondhaus" } },
  form: {
    required: "Bitte ausfüllen.",
    tooLong: "Bitte höchstens {{maxLength}} Zeichen verwenden.",
    decrease: "{{label}}: weniger",
    increase: "{{label}}: mehr",
    clearValue: "{{label}}: entfernen",
    discardTitle: "Ohne Speichern verlassen?",
    discardMessage: "Deine Änderungen sind noch nicht gespeichert.",
    discard: "Änderungen verwerfen",
    keepEditing: "Weiter bearbeiten",
  },
  writeError: {
    unavailable:
      "Die letzte Änderung ist noch nicht gespeichert. Wir versuchen es weiter. Ist der Speicher des Handys voll?",
    tooLarge:
      "Der Kalender ist voll, die letzte Änderung ist noch nicht gespeichert. Erwachsene können alte Termine löschen, um Platz zu schaffen.",
  },
  fallback: {
    notFoundTitle: "Hier ist nichts",
    notFoundMessage: "Die Wolke hat überall gesucht. Gehen wir zurück.",
    errorTitle: "Hoppla!",
    errorMessage: "Da ist etwas durcheinander. Dein Kalender ist sicher.",
    goToToday: "Zurück zu heute",
  },
};
