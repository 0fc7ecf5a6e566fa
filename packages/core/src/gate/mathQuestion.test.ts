import { expect, it } from "vitest";
import { createMathQuestion, getCorrectAnswer } from "./mathQuestion";

const createFractionSource =
  (...fractions: number[]) =>
  () =>
    fractions.shift() ?? 0;

it("multiplies factors from 2 to 9", () => {
  expect(createMathQuestion(createFractionSource(0, 0, 0.999))).toEqual({
    operation: "multiplication",
    left: 2,
    right: 9,
  });
});

it("adds two-digit numbers", () => {
  expect(createMathQuestion(createFractionSource(0.5, 0, 0.999))).toEqual({
    operation: "addition",
    left: 11,
    right: 89,
  });
});

it("does not repeat the previous question", () => {
  const question = createMathQuestion(() => 0, { operation: "multiplication", left: 2, right: 2 });

  expect(question).toEqual({ operation: "multiplication", left: 2, right: 3 });
});

it("does not repeat the previous answer with swapped operands", () => {
  const question = createMathQuestion(createFractionSource(0, 0, 0.999), {
    operation: "multiplication",
    left: 9,
    right: 2,
  });

  expect(question).toEqual({ operation: "multiplication", left: 2, right: 2 });
});

it("computes a product", () => {
  expect(getCorrectAnswer({ operation: "multiplication", left: 7, right: 8 })).toBe(56);
});

it("computes a sum", () => {
  expect(getCorrectAnswer({ operation: "addition", left: 89, right: 89 })).toBe(178);
});
