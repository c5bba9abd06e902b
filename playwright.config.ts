import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'latency', testDir: 'e2e/latency' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { reducedMotion: 'reduce' } },
  ],
  webServer: {
    command: `npm run preview -- --port ${port}`,
    port,
    env: { BROWSER: 'none', EXPO_OFFLINE: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
