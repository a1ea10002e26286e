import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/browser/chromium';
import { PREVIEW_URL } from './dev/browser/previewServer';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./dev/browser/globalSetup'),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
  },
});
