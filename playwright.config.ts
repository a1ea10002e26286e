import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/browser/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run export:preview && expo serve dev/preview/dist --port ${port}`,
    cwd: __dirname,
    url: baseURL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
