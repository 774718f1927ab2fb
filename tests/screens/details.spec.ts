import { LIMITS } from '@/constants/limits';
import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { buildWriteStamp } from '@/functions/src/shared/maps';
import { addCalendarDays, toCalendarDate } from '@/src/lib/model/dueDates';
import { expect, test } from '@/tests/e2e/support/fixtures';
import { setAirplaneMode } from '@/tests/e2e/support/network';
import {
  closeSheet,
  getNoteInput,
  openAttachedItems,
  openDetailsTab,
  openTopic,
  selectDetailsTab,
} from '@/tests/e2e/support/topicDetails';
import { createBranchData } from '@/tests/support/branchData';

import { captureScreen } from './support/captureScreen';

const NOTE =
  '<h2>What we heard</h2><p>Five of eight people plan on the way to work, <b>with one hand</b> and often with no signal.</p>' +
  '<ul><li>Adding a topic must take one tap</li><li>They paste lists from <a href="https://example.com">chat</a></li>' +
  '<li><i>Nobody</i> wants to pick a template first</li></ul><br><h3>Next</h3>' +
  '<ul data-type="checkbox"><li checked>Send thank-you notes</li><li>Book three more calls</li></ul>';
const LINKS = [
  'https://docs.example.com/research/interview-script',
  'mailto:panel@example.org',
  'tel:+12025550142',
];
const LONG_TEXT = 'Agree on the wording of the launch announcement with every regional partner';

async function seedLaunchMap(admin) {
  const [sam, ana, jo, viewer] = await Promise.all(
    ['Sam Reyes', 'Ana Lee', 'Jo Okafor', 'Vic Marsh'].map((displayName) =>
      seedAccount(admin, { displayName }),
    ),
  );
  const createTask = (dayOffset, fields) => ({
    task: {
      assigneeId: sam.userId,
      dueDate: addCalendarDays(toCalendarDate(new Date()), dayOffset),
      ...fields,
    },
  });
  const fieldsByText = {
    'User interviews': { note: NOTE, links: LINKS, ...createTask(7, { priority: 1 }) },
    'Book the venue': createTask(-1, { priority: 1 }),
    'Pricing survey': createTask(0),
    [LONG_TEXT]: createTask(0, { dueDate: null, priority: 3 }),
    'Beta build': createTask(-3, { done: true }),
    Budget: { note: '<p>Waiting for two quotes.</p>' },
  };
  const lines = ['Spring launch', ...Object.keys(fieldsByText).map((text) => `  ${text}`)];
  const content = createBranchData(lines, fieldsByText);
  const { mapId, topicIdsByText } = await seedMap(admin.db, {
    owner: sam,
    editors: [ana, jo],
    viewers: [viewer],
    content,
  });
  return {
    sam,
    viewer,
    demoteJo: () => admin.db.doc(`maps/${mapId}/members/${jo.userId}`).update({ role: 'viewer' }),
    getTopicPath: (text) => `/map/${mapId}?topic=${topicIdsByText[text]}`,
    writeNote: (text, note) =>
      admin.db
        .doc(`maps/${mapId}/topics/${topicIdsByText[text]}`)
        .update({ note, ...buildWriteStamp(ana.userId) }),
  };
}

async function captureTabs(page, tabNames, stateName) {
  for (const tabName of tabNames) {
    await selectDetailsTab(page, tabName);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScreen(page, `details-${tabName.toLowerCase()}-${stateName}`);
  }
}

test('Topic Details, empty and with errors', async ({ admin, openApp }) => {
  const { sam, getTopicPath } = await seedLaunchMap(admin);
  const page = await openTopic(openApp, sam, getTopicPath('Spring launch'));
  await openDetailsTab(page, 'Note');
  await captureTabs(page, ['Note', 'Task', 'Links'], 'empty');

  await page.getByRole('button', { name: 'Add link' }).tap();
  await page.getByLabel('Address').fill('not a link');
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await captureScreen(page, 'details-links-invalid');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await selectDetailsTab(page, 'Note');
  await getNoteInput(page).tap();
  await page.keyboard.insertText(''.padEnd(LIMITS.noteLength, 'A very long transcript. '));
  await expect(page.getByText('Not saved')).toBeVisible();
  await captureScreen(page, 'details-note-too-long');
});

test('Topic Details, full', async ({ admin, openApp }) => {
  const { sam, getTopicPath, writeNote } = await seedLaunchMap(admin);
  const page = await openTopic(openApp, sam, getTopicPath('User interviews'));
  await openDetailsTab(page, 'Note');
  await captureTabs(page, ['Links', 'Task', 'Note'], 'full');

  await page.getByText('Adding a topic must take one tap').tap();
  await writeNote('User interviews', '<p>Rewritten</p>');
  await expect(page.getByRole('button', { name: "Show teammate's edit" })).toBeVisible();
  await captureScreen(page, 'details-note-teammate-change');
});

test('Everything attached, and an overdue task', async ({ admin, openApp }) => {
  const { sam, getTopicPath } = await seedLaunchMap(admin);
  const page = await openTopic(openApp, sam, getTopicPath('Spring launch'));
  await openAttachedItems(page);
  await captureScreen(page, 'attached-all');
  await page.getByLabel('Search everything attached').fill('zebra');
  await captureScreen(page, 'attached-no-matches');

  await page.getByLabel('Search everything attached').fill('venue');
  await page.getByRole('dialog').getByRole('button', { name: 'Book the venue' }).tap();
  await page.getByRole('radio', { name: /\d/ }).tap();
  await captureScreen(page, 'details-task-overdue');
});

test('the note editor fails to load, then loads on retry', async ({ admin, openApp }) => {
  const { sam, getTopicPath } = await seedLaunchMap(admin);
  const page = await openTopic(openApp, sam, getTopicPath('User interviews'));
  await page.route(/NoteTab/, (route) => route.abort());
  await openDetailsTab(page, 'Note');
  await expect(page.getByText("Couldn't load the note editor")).toBeVisible();
  await captureScreen(page, 'details-note-load-failed');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(getNoteInput(page)).toBeVisible();
});

test('a task change that the server refuses', async ({ admin, openApp }) => {
  const { sam, getTopicPath, demoteJo } = await seedLaunchMap(admin);
  const page = await openTopic(openApp, sam, getTopicPath('User interviews'));
  await openDetailsTab(page, 'Task');
  // Jo stops being an editor while the assignment is in flight.
  await page.route(/documents:commit/, (route) => demoteJo().then(() => route.continue()), { times: 1 });
  await page.getByRole('radio', { name: 'Jo Okafor' }).tap();
  await expect(page.getByText('Some changes could not be saved').first()).toBeVisible();
  await captureScreen(page, 'details-task-refused');
});

test('Everything attached, empty', async ({ admin, openApp }) => {
  const owner = await seedAccount(admin);
  const { mapId } = await seedMap(admin.db, { owner, content: createBranchData(['Spring launch']) });
  const page = await openApp(owner, `/map/${mapId}`);
  await openAttachedItems(page);
  await captureScreen(page, 'attached-empty');
});

test('Topic Details, read-only', async ({ admin, openApp }) => {
  const { viewer, getTopicPath } = await seedLaunchMap(admin);
  const page = await openTopic(openApp, viewer, getTopicPath('Spring launch'));
  for (const [itemName, tabNames, stateName] of [
    ['What we heard', ['Note', 'Links', 'Task'], 'read-only'],
    ['Pricing survey', ['Note', 'Links'], 'read-only-empty'],
    ['Waiting for two quotes', ['Task'], 'read-only-empty'],
  ]) {
    await openAttachedItems(page);
    await page.getByLabel('Search everything attached').fill(itemName);
    await page.getByRole('dialog').getByRole('button', { name: itemName }).tap();
    await captureTabs(page, tabNames, stateName);
    await closeSheet(page);
  }
});

test('My Tasks', async ({ admin, openApp }) => {
  const { sam } = await seedLaunchMap(admin);
  const page = await openApp(sam, '/tasks');
  await expect(page.getByText('Book the venue')).toBeVisible();
  await captureScreen(page, 'my-tasks');
  await setAirplaneMode(page, true);
  await page.getByRole('checkbox', { name: 'Book the venue' }).tap();
  await captureScreen(page, 'my-tasks-offline');
});

test('My Tasks, loading, failed and empty', async ({ admin, openApp }) => {
  const page = await openApp(await seedAccount(admin), 'about:blank');
  let failRequests;
  const requestsFailed = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/listMyTasks', (route) => requestsFailed.then(() => route.abort()));
  await page.goto('/tasks');
  await expect(page.getByRole('progressbar', { name: 'Loading your tasks' })).toBeVisible();
  await captureScreen(page, 'my-tasks-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'my-tasks-error');

  await page.unroute('**/listMyTasks');
  await expect(page.getByRole('heading', { name: 'No tasks yet' })).toBeVisible();
  await captureScreen(page, 'my-tasks-empty');
});
