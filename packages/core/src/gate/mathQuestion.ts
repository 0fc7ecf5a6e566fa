const OPERAND_RANGES = {
  multiplication: { min: 2, max: 9 },
  addition: { min: 11, max: 89 },
} as const;

export type MathQuestion = { operation: keyof typeof OPERAND_RANGES; left: number; right: number };

/** The largest answer is 89 + 89. */
export const MAX_ANSWER_LENGTH = 3;

export function getCorrectAnswer({ operation, left, right }: MathQuestion): number {
  return operation === "addition" ? left + right : left * right;
}

/** `getFraction` returns a random number in [0, 1). The result never has the answer of `previousQuestion`. */
export function createMathQuestion(getFraction: () => number, previousQuestion?: MathQuestion): MathQuestion {
  const operation = getFraction() < 0.5 ? "multiplication" : "addition";
  const { min, max } = OPERAND_RANGES[operation];
  const pickOperand = (): number => min + Math.floor(getFraction() * (max - min + 1));
  const question: MathQuestion = { operation, left: pickOperand(), right: pickOperand() };

  if (!previousQuestion || getCorrectAnswer(question) !== getCorrectAnswer(previousQuestion)) return question;
  return { ...question, right: question.right === max ? min : question.right + 1 };
}
