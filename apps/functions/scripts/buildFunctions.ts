import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");

/** Cloud Build installs these. It cannot install workspace packages, so everything else is bundled. */
const EXTERNAL_PACKAGES = ["firebase-admin", "firebase-functions", "nodemailer"];

/** Replaces `outputDirectory` with the bundle of src/ and a package.json that pins the locked versions. */
export async function buildFunctions(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: [path.resolve(__dirname, "../src/index.ts")],
    outfile: path.join(outputDirectory, "index.js"),
    bundle: true,
    platform: "node",
    target: "node20",
    external: EXTERNAL_PACKAGES,
  });

  const { packages } = JSON.parse(await readFile(path.join(REPOSITORY_ROOT, "package-lock.json"), "utf8"));
  const manifest = {
    name: "two-skies-functions",
    private: true,
    main: "index.js",
    engines: { node: "22" },
    dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, packages[`node_modules/${name}`].version])),
  };
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
}
