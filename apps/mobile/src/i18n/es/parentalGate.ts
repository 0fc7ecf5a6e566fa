export const parentalGate = {
  title: "Para adultos",
  prompt: "Responde para abrir los ajustes.",
  resumePrompt: "Responde para continuar. Si sales, se pierde lo que no hayas guardado.",
  wrongAnswer: "Casi. Prueba con esta.",
  question: {
    addition: "¿Cuánto es {{left}} más {{right}}?",
    multiplication: "¿Cuánto es {{left}} por {{right}}?",
  },
  answer: "Tu respuesta: {{answer}}",
  emptyAnswer: "Aún sin respuesta",
  deleteDigit: "Borrar la última cifra",
  submit: "Comprobar la respuesta",
  lockout: {
    title: "Hagamos una pequeña pausa",
    remainingSeconds_one: "Prueba de nuevo en {{count}} segundo.",
    remainingSeconds_other: "Prueba de nuevo en {{count}} segundos.",
  },
};
