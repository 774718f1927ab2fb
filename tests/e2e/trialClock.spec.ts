import { millisecondsInDay } from 'date-fns/constants';

import { seedAccount } from '@/dev/seed/seedAccount';

import { callBackend } from './support/backend';
import { expect, test } from './support/fixtures';

// The backend has one clock, so a test tagged @clock must not run beside other tests.
test(
  'Acceptance 11: a trial shows 14 days, and Basic once the clock passes its end',
  { tag: '@clock' },
  async ({ admin, openApp }) => {
    const account = await seedAccount(admin);
    const page = await openApp(account, '/account');
    const planCard = page.getByTestId('current-plan');

    await page.getByRole('button', { name: 'Try Personal free for 14 days' }).tap();
    await expect(planCard).toContainText('14 days left');

    await page.getByRole('tab', { name: 'My Maps' }).tap();
    await expect(page.getByText('No maps yet')).toBeVisible();
    try {
      await callBackend(admin, account, 'setClockOffset', { offsetMs: 14 * millisecondsInDay });
      await page.getByRole('tab', { name: 'Account' }).tap();
      await expect(planCard).toContainText('Basic');
    } finally {
      await callBackend(admin, account, 'setClockOffset', { offsetMs: 0 });
    }
    await expect(planCard).not.toContainText('Try Personal');
  },
);
