// Checks the bundles that `expo export --source-maps` wrote to dist/.
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const EXPORT_DIRECTORY = "dist";
const MAX_BUNDLE_BYTES = 6_500_000;
const UNSHIPPED_SOURCE_PATTERN = /(apps|packages)\/[^/]+\/(dev|test|e2e)\//;

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

const metadata: ExportMetadata = JSON.parse(readFileSync(join(EXPORT_DIRECTORY, "metadata.json"), "utf8"));

for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  const bundlePath = join(EXPORT_DIRECTORY, bundle);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));

  if (unshippedSources.length > 0) {
    throw new Error(
      `the ${platform} bundle must hold nothing from dev/, test/ or e2e/, found ${unshippedSources.join(", ")}`,
    );
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new RangeError(`the ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, found ${size}`);
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} source files`);
}
