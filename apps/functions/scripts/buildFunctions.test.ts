import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { buildFunctions } from "./buildFunctions";

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), "two-skies-functions-"));
  await writeFile(path.join(outputDirectory, ".secret.local"), "HMAC_SECRET=stale");
  await buildFunctions(outputDirectory);
});

afterAll(() => rm(outputDirectory, { recursive: true }));

it("leaves only the bundle and its package.json in the output directory", async () => {
  expect(await readdir(outputDirectory)).toEqual(["index.js", "package.json"]);
});

it("lists no workspace package as a dependency", async () => {
  const { dependencies } = JSON.parse(await readFile(path.join(outputDirectory, "package.json"), "utf8"));

  expect(Object.keys(dependencies)).toEqual(["firebase-admin", "firebase-functions", "nodemailer"]);
});

it("bundles no dev setting or emulator branch", async () => {
  const bundle = await readFile(path.join(outputDirectory, "index.js"), "utf8");

  expect(bundle.match(/emulator|demo-two-skies|dev-smtp|dev-hmac|127\.0\.0\.1/gi)).toBeNull();
});
