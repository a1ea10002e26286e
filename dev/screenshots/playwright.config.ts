import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config';
import type { SceneOptions } from './sceneTest';

const PHONE_OPTIONS = { deviceScaleFactor: 2, safeAreaInsets: { top: 47, bottom: 34 } };

export default defineConfig<SceneOptions>({
  ...e2eConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  projects: [
    { name: 'light', use: { ...PHONE_OPTIONS, colorScheme: 'light' } },
    { name: 'dark', use: { ...PHONE_OPTIONS, colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } } },
    {
      name: 'landscape',
      use: { viewport: { width: 844, height: 390 }, safeAreaInsets: { right: 47, bottom: 21, left: 47 } },
    },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } } },
  ],
});
