import { defineConfig } from '@playwright/test';

import { APP_URL } from '@/dev/addresses';
import { getChromiumLaunchOptions } from '@/dev/scripts/lib/chromium';

const ACCEPTANCE_TITLE = /Acceptance \d+:/;

export default defineConfig({
  outputDir: '../../test-results',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '50%',
  projects: [
    { name: 'acceptance', grep: ACCEPTANCE_TITLE, retries: 0 },
    // The Firestore emulator can drop a write that commits while a listener attaches. A retried test is listed as flaky.
    { name: 'features', grepInvert: ACCEPTANCE_TITLE, retries: 1 },
  ],
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // Playwright can take a sliding sheet for a stable one and tap beside its target.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
