import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { addCalendarDays, toCalendarDate } from '@/src/lib/model/dueDates';
import { createBranchData } from '@/tests/support/branchData';

import { getTopic } from './support/canvas';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { closeSheet, openDetailsTab, openTopic } from './support/topicDetails';

/** Sam owns the map and Ana edits it. With `task`, the folded-away topic "Venue" has a task assigned to Sam. */
async function seedVenueTask(admin, task) {
  const sam = await seedAccount(admin);
  const ana = await seedAccount(admin, { displayName: 'Ana Lee' });
  const content = createBranchData(['Offsite', '  Logistics', '    Venue'], {
    Logistics: { collapsed: true },
    Venue: task ? { task: { assigneeId: sam.userId, ...task } } : {},
  });
  const { mapId, topicIdsByText } = await seedMap(admin.db, { owner: sam, editors: [ana], content });
  const mapRef = admin.db.doc(`maps/${mapId}`);
  const readTask = async () => (await mapRef.collection('tasks').doc(topicIdsByText.Venue).get()).data();
  return { sam, ana, mapRef, readTask, topicPath: `/map/${mapId}?topic=${topicIdsByText.Venue}` };
}

function getGroupHeading(page, groupName) {
  return page.getByRole('heading', { name: `${groupName}, 1` });
}

test('Acceptance 7: an overdue task is listed under Overdue and opens its selected topic', async ({
  admin,
  openApp,
}) => {
  const { sam } = await seedVenueTask(admin, { dueDate: addCalendarDays(toCalendarDate(new Date()), -1) });
  const page = await openApp(sam);
  await page.getByRole('tab', { name: /My Tasks.*1 overdue/ }).tap();
  await expect(getGroupHeading(page, 'Overdue')).toBeVisible();
  await page.getByRole('button', { name: 'Venue' }).tap();
  await expect(getTopic(page, 'Venue')).toBeInViewport();
  await expect(getTopic(page, 'Venue')).toHaveAttribute('aria-selected', 'true');
});

test('a date set in Auckland turns overdue at midnight in Los Angeles', async ({ admin, openApp }) => {
  const { sam, ana, readTask, topicPath } = await seedVenueTask(admin, {});
  const aucklandPage = await openTopic(openApp, ana, topicPath, { timezoneId: 'Pacific/Auckland' });
  await openDetailsTab(aucklandPage, 'Task');
  await aucklandPage.getByRole('radio', { name: 'Pick date' }).tap();
  await aucklandPage.getByLabel('Due date').fill('2024-01-15');
  await expect.poll(readTask).toMatchObject({ dueDate: '2024-01-15' });

  const losAngelesPage = await openApp(sam, 'about:blank', { timezoneId: 'America/Los_Angeles' });
  await losAngelesPage.clock.install({ time: new Date('2024-01-15T23:50:00-08:00') });
  await losAngelesPage.goto('/tasks');
  await expect(getGroupHeading(losAngelesPage, 'Today')).toBeVisible();
  await losAngelesPage.clock.fastForward('10:00');
  await expect(getGroupHeading(losAngelesPage, 'Overdue')).toBeVisible();
});

test('a tick made offline shows at once and is sent on reconnect', async ({ admin, openApp }) => {
  const { sam, readTask } = await seedVenueTask(admin, {});
  const page = await openApp(sam, '/tasks');
  await expect(getGroupHeading(page, 'Upcoming')).toBeVisible();
  await setAirplaneMode(page, true);
  await page.getByRole('checkbox', { name: 'Venue' }).tap();
  await expect(getGroupHeading(page, 'Done')).toBeVisible();
  await setAirplaneMode(page, false);
  await expect.poll(readTask).toMatchObject({ done: true });
});

test('a task added offline is in My Tasks after a restart', async ({ admin, openApp }) => {
  const { sam, topicPath } = await seedVenueTask(admin);
  const page = await openTopic(openApp, sam, topicPath);
  await openDetailsTab(page, 'Task');
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Add task' }).tap();
  await page.getByRole('radio', { name: 'High' }).tap();
  await closeSheet(page);
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('tab', { name: 'My Tasks' }).tap();
  await expect(page.getByText('Offsite · High')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Offsite · High')).toBeVisible();
});

test('a task that a teammate assigns appears without a refresh', async ({ admin, openApp }) => {
  const { sam, ana, topicPath } = await seedVenueTask(admin, {});
  const anaPage = await openApp(ana, '/tasks');
  await expect(anaPage.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
  const samPage = await openTopic(openApp, sam, topicPath);
  await openDetailsTab(samPage, 'Task');
  await samPage.getByRole('radio', { name: 'Ana Lee' }).tap();
  await expect(anaPage.getByRole('checkbox', { name: 'Venue' })).toBeVisible({ timeout: 40_000 });
});

test('the tasks of a deleted map disappear', async ({ admin, openApp }) => {
  const { sam, mapRef } = await seedVenueTask(admin, {});
  const page = await openApp(sam, '/tasks');
  await expect(getGroupHeading(page, 'Upcoming')).toBeVisible();
  await mapRef.update({ deleted: true, memberIds: [] });
  await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
});
