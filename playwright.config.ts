import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

const env: NodeJS.Dict<string> = process.env;
const port = env.PREVIEW_PORT ?? '8090';

const chromiumPath =
  env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'dist/e2e',
  reporter: 'list',
  // A worker and its browser occupy about two cores.
  workers: availableParallelism() >= 4 ? 2 : 1,
  // The first test waits for Metro to bundle the preview.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  forbidOnly: !!env.CI,
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 900, height: 900 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  // Both projects run the same flows. At each screen, one runs axe and the other saves pictures.
  projects: [{ name: 'e2e' }, { name: 'screenshots' }],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}`,
    env: { BROWSER: 'none', CI: '1' },
    timeout: 180_000,
  },
});
