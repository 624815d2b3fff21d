import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, ports, PREVIEW_URL } from './e2e/support/addresses';

const outputDirectory = `${__dirname}/build/e2e-${ports.api}`;
// Runs on different ports share no output directory, so Vite's per-project lock is not needed.
const previewOptions = `--outDir "${outputDirectory}/preview" --logLevel warn --bypass-lock`;

export default defineConfig({
  outputDir: `${outputDirectory}/results`,
  globalSetup: './e2e/support/waitForWorkers.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 180_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: `poetry -C server run python -m dev.e2e ${ports.api}`,
      url: `${API_URL}/health`,
      stdout: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      name: 'preview',
      command: `vite build ${previewOptions} && vite preview ${previewOptions} --host 127.0.0.1 --port ${ports.preview} --strictPort`,
      url: PREVIEW_URL,
      env: { VITE_API_URL: API_URL },
      timeout: 120_000,
    },
  ],
});
