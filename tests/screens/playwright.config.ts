import { defineConfig } from '@playwright/test';

import { getScreenDevices } from '@/dev/scripts/lib/screenDevices';

import browserTestConfig from '../e2e/playwright.config';

export default defineConfig({
  ...browserTestConfig,
  use: { ...browserTestConfig.use, contextOptions: { reducedMotion: 'no-preference' } },
  projects: getScreenDevices(),
});
