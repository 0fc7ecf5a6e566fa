export const recovery = {
  damaged: {
    title: "Der gespeicherte Kalender ist beschädigt",
    message:
      "Frag bitte einen Erwachsenen. Wir haben nichts verändert. Ihr könnt eine Sicherung wiederherstellen oder neu anfangen.",
  },
  newerVersion: {
    title: "Two Skies braucht ein Update",
    message:
      "Bitte einen Erwachsenen, die App zu aktualisieren. Eine neuere Version hat diesen Kalender gespeichert, und alles ist noch da.",
  },
  unavailable: {
    title: "Der Kalender lässt sich nicht öffnen",
    message:
      "Der Speicher des Handys antwortet nicht. Wir haben nichts verändert. Versuch es noch einmal oder bitte einen Erwachsenen, das Handy neu zu starten.",
  },
  retryFailed_one: "Auch der neue Versuch hat nicht geklappt.",
  retryFailed_other: "Auch {{count}} neue Versuche haben nicht geklappt.",
  restore: "Sicherung wiederherstellen",
  restorePrompt: "Löse die Aufgabe, um eine Sicherung wiederherzustellen.",
  reset: "Neu anfangen",
};
