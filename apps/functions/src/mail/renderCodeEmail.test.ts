import { expect, it } from "vitest";
import { renderCodeEmail } from "./renderCodeEmail";
import { TRANSLATIONS } from "./translations";

const OPTIONS = { code: "012345", purpose: "signIn", language: "en" };

it.each([
  ["en", "Your Two Skies sign-in code"],
  ["es", "Tu código de acceso a Two Skies"],
  ["fr", "Votre code de connexion Two Skies"],
  ["de", "Dein Anmeldecode für Two Skies"],
])("writes the subject in language %s", (language, expectedSubject) => {
  expect(renderCodeEmail({ ...OPTIONS, language }).subject).toBe(expectedSubject);
});

it.each(["text", "html"])("puts the code in the %s part", (part) => {
  expect(renderCodeEmail(OPTIONS)[part]).toContain("012345");
});

it.each(["text", "html"])("says in the %s part what a deletion code deletes", (part) => {
  const content = renderCodeEmail({ ...OPTIONS, purpose: "deleteAccount" });

  expect(content[part]).toContain("permanently deletes your account and its backup");
});

it("references no remote resource", () => {
  expect(renderCodeEmail(OPTIONS).html).not.toMatch(/src=|href=|url\(/);
});

it("has no translation that needs HTML escaping", () => {
  expect(JSON.stringify(TRANSLATIONS)).not.toMatch(/[<>&]/);
});
