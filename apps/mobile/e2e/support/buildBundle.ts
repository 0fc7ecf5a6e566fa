import type { FullConfig } from "@playwright/test";

/** Metro builds on the first request, which would otherwise count against the timeout of the first tests. */
export default async function buildBundle(config: FullConfig) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundlePath, baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`the web bundle failed with status ${response.status}: ${body}`);
}
