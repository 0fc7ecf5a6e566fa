export const parentalGate = {
  title: "For grown-ups",
  deleteDigit: "Delete the last digit",
  submit: "Check the answer",
} as const;
