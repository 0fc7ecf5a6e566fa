export const MATH_QUESTION_PATTERN = /^(\d+) ([+×]) (\d+)$/;
export const SUBMIT_LABEL_PATTERN = /^(Check the answer|Comprobar la respuesta|Vérifier la réponse|Antwort prüfen)$/;

/** Returns the answer to a question as the gate shows it, such as "7 × 8". */
export function solveMathQuestion(questionText: string) {
  const [, left, operator, right] = MATH_QUESTION_PATTERN.exec(questionText);
  return String(operator === "+" ? Number(left) + Number(right) : Number(left) * Number(right));
}
