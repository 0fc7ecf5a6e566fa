export const parentalGate = {
  title: "For grown-ups",
  prompt: "Answer to open the settings.",
  resumePrompt: "Answer to continue. Going back discards unsaved changes.",
  wrongAnswer: "Not quite. Try this one.",
  question: {
    addition: "What is {{left}} plus {{right}}?",
    multiplication: "What is {{left}} times {{right}}?",
  },
  answer: "Your answer: {{answer}}",
  emptyAnswer: "No answer yet",
  deleteDigit: "Delete the last digit",
  submit: "Check the answer",
  lockout: {
    title: "Let’s take a short break",
    remainingSeconds_one: "Try again in {{count}} second.",
    remainingSeconds_other: "Try again in {{count}} seconds.",
  },
} as const;
