import { request, type FullConfig } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Has Metro build the bundle before the first test, so that a cold cache does not count against its timeout. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const client = await request.newContext({ baseURL: config.projects[0]?.use.baseURL });
  const html = await (await client.get('/')).text();
  const [, bundleUrl] = /<script src="([^"]+\.bundle[^"]*)"/.exec(html) ?? [];
  if (bundleUrl === undefined) {
    throw new Error(`The preview's page has no bundle script: ${html}`);
  }
  const response = await client.get(bundleUrl, { timeout: BUNDLE_TIMEOUT_MS });
  if (!response.ok()) {
    throw new Error(`Metro failed to build the bundle: ${JSON.parse(await response.text()).message}`);
  }
  await client.dispose();
}
