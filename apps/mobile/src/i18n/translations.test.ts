import { expect, it } from "vitest";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { i18n } from "./i18n";

/** Replaces each text with the set of its placeholders. A singular may spell out `count`, so that one is left out. */
function extractPlaceholders(resource) {
  if (typeof resource === "string") return new Set(resource.match(/{{(?!count}})\w+}}/g));
  return Object.fromEntries(Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]));
}

it.each(Object.entries({ es, fr, de }))("%s has the placeholders of the English texts", (_language, resource) => {
  expect(extractPlaceholders(resource)).toEqual(extractPlaceholders(en));
});

it.each(["<b>Mum & Co</b>", "$t(common.back)", "{{count}}", "$& $1"])("inserts the home name %s as typed", (home) => {
  expect(i18n.t("today.countdown", { count: 2, home })).toBe(`2 sleeps until ${home}`);
});
