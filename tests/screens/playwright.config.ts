import { defineConfig } from '@playwright/test';

import browserTestConfig from '../e2e/playwright.config';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  desktop: { viewport: { width: 1280, height: 800 }, isMobile: false },
  'large-text': { viewport: { width: 390, height: 844 } },
};

const deviceNames =
  process.env.DEVICES === 'all' ? Object.keys(DEVICES) : (process.env.DEVICES ?? 'phone').split(',');

export default defineConfig(browserTestConfig, {
  projects: deviceNames.map((name) => ({ name, use: DEVICES[name] })),
});
