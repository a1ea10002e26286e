import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  projects: [
    { name: 'light', use: { colorScheme: 'light', deviceScaleFactor: 2 } },
    { name: 'dark', use: { colorScheme: 'dark', deviceScaleFactor: 2 } },
    { name: 'narrow', use: { viewport: { width: 320, height: 568 } } },
    { name: 'landscape', use: { viewport: { width: 844, height: 390 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
});
