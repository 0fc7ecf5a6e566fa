export const parentalGate = {
  title: "Für Erwachsene",
  prompt: "Löse die Aufgabe, um die Einstellungen zu öffnen.",
  resumePrompt: "Löse die Aufgabe. Wenn du zurückgehst, geht Ungespeichertes verloren.",
  wrongAnswer: "Nicht ganz. Versuch diese hier.",
  question: {
    addition: "Wie viel ist {{left}} plus {{right}}?",
    multiplication: "Wie viel ist {{left}} mal {{right}}?",
  },
  answer: "Deine Antwort: {{answer}}",
  emptyAnswer: "Noch keine Antwort",
  deleteDigit: "Letzte Ziffer löschen",
  submit: "Antwort prüfen",
  lockout: {
    title: "Zeit für eine kurze Pause",
    remainingSeconds_one: "In {{count}} Sekunde geht es weiter.",
    remainingSeconds_other: "In {{count}} Sekunden geht es weiter.",
  },
};
