import { defineConfig } from '@playwright/test';

import { APP_URL } from '@/dev/addresses';
import { getChromiumLaunchOptions } from '@/dev/scripts/lib/chromium';

export default defineConfig({
  outputDir: '../../test-results',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '50%',
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
