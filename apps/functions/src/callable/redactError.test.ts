import { expect, it } from "vitest";
import { redactError } from "./redactError";

it("keeps the error's codes", () => {
  const error = Object.assign(new Error("Rejected"), { code: "EENVELOPE", responseCode: 550 });

  expect(redactError(error)).toMatchObject({ name: "Error", code: "EENVELOPE", responseCode: 550 });
});

it.each([
  ["a message line that resembles a stack frame", new Error("No mailbox\n    at parent@example.com")],
  ["another property", Object.assign(new Error("Rejected"), { rejected: ["parent@example.com"] })],
  ["a thrown string", "parent@example.com"],
])("omits an address in %s", (_description, error) => {
  expect(JSON.stringify(redactError(error))).not.toContain("parent@example.com");
});
