import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { connectAdmin, type AdminClient } from '@/dev/adminClient';
import type { Identity } from '@/functions/src/shared/maps';

import { createSignedInStorageState } from './authState';
import { setNavigatorOnline } from './network';

/** What the browser and the Firestore SDK log for a failed request, which tests cause on purpose. */
const NETWORK_FAILURE_PATTERN = /Failed to load resource|@firebase\/firestore|navigator\.vibrate/;

const MAX_STACK_LINE_COUNT = 8;

function truncateStack(text: string) {
  return text.split('\n', MAX_STACK_LINE_COUNT).join('\n');
}

interface TestFixtures {
  /** Opens `path` in a new browser profile, signed in as `account` or signed out when it is null. */
  openApp: (account: Identity | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Must be empty when the test ends. A test that expects an error removes it. */
  consoleErrors: string[];
}

export const test = baseTest.extend<TestFixtures, { admin: AdminClient }>({
  admin: [async ({}, provideFixture) => provideFixture(connectAdmin()), { scope: 'worker' }],

  consoleErrors: async ({}, provideFixture) => {
    const errors = [];
    await provideFixture(errors);
    expect(errors, 'browser console errors').toEqual([]);
  },

  openApp: async ({ admin, browser, consoleErrors }, provideFixture) => {
    const contexts = [];
    await provideFixture(async (account, path = '/', options = {}) => {
      const storageState = account ? await createSignedInStorageState(admin, account.userId) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      // Keeps Fast Refresh from reloading the page when the tests run against `npm run dev`.
      await context.routeWebSocket(/\/(hot|message)/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleErrors.push(truncateStack(error.stack ?? error.message)));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_FAILURE_PATTERN.test(message.text()))
          consoleErrors.push(truncateStack(message.text()));
      });
      await setNavigatorOnline(page, true);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
