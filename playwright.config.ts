import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, PREVIEW_PORT } from './e2e/ports';

/** Set PREVIEW_URL to test a running `npm run dev` instead of a static export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    locale: 'en-IE',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: previewUrl
    ? []
    : [
        {
          command: `npm run build:preview && serve --single --no-clipboard --listen ${PREVIEW_PORT} build/preview`,
          port: Number(PREVIEW_PORT),
          timeout: 900_000,
          env: { NO_UPDATE_CHECK: '1' },
        },
        {
          command: 'npm run dev:server',
          url: `http://127.0.0.1:${API_PORT}/ready`,
          env: { API_PORT },
        },
      ],
});
