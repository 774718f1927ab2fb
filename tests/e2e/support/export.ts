import { expect, type Page } from '@playwright/test';
import { addMonths } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';

import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';

import { tapButtons } from './editor';

const EXPORT_TIMEOUT_MS = 120_000;

export async function seedProMap(admin, content, mapFields = {}) {
  const owner = await seedAccount(admin, {
    plan: 'pro',
    periodEnd: Timestamp.fromDate(addMonths(Date.now(), 1)),
  });
  return { owner, ...(await seedMap(admin.db, { owner, content, mapFields })) };
}

export async function tapExport(page: Page) {
  await page.getByTestId('topic-root').waitFor();
  await tapButtons(page, 'Map menu', 'Export');
}

export async function waitForExport(page: Page) {
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeEnabled({
    timeout: EXPORT_TIMEOUT_MS,
  });
}

export async function selectFormat(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).tap();
  await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
  await waitForExport(page);
}
