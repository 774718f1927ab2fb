import { getTopic, tapTopic } from './support/canvas';
import { expectServerOutline, getButton, getEntryField, openSeededMap, tapButtons } from './support/editor';
import { expect, test } from './support/fixtures';
import { getSettledCenter, swipeFinger } from './support/touch';

const OUTLINE = ['Plan', '  A', '    Budget', '      Travel budget', '  B'];

test('folding hides a branch and shows its count', async ({ admin, openApp }) => {
  const { page, topicIdsByText } = await openSeededMap({ admin, openApp }, OUTLINE);
  await tapTopic(page, 'A');
  await tapButtons(page, 'Topic menu', 'Fold');
  await expect(getTopic(page, 'Budget')).toBeHidden();
  await expect(page.getByTestId(`fold-toggle-${topicIdsByText.A}`)).toHaveText('2');
});

test('search steps through folded matches without storing the unfolding', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, OUTLINE, {
    fieldsByText: { A: { collapsed: true } },
  });
  await tapButtons(page, 'Search this map');
  await page.getByRole('textbox', { name: 'Find in this map' }).fill('BUDGET');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await tapButtons(page, 'Next match');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(getTopic(page, 'Travel budget')).toBeInViewport({ ratio: 0.9 });
  await tapButtons(page, 'Done');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('focus shows one branch until the breadcrumb leads back', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, OUTLINE);
  await tapTopic(page, 'A');
  await tapButtons(page, 'Topic menu', 'Focus on branch');
  await expect(getTopic(page, 'B')).toBeHidden();
  await page.getByRole('navigation').getByRole('button', { name: 'Plan' }).tap();
  await expect(getTopic(page, 'B')).toBeAttached();
});

test('a map reopens where it was left', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, OUTLINE);
  await swipeFinger(page, { x: 200, y: 600 }, { x: 130, y: 420 }, { holdMs: 300 });
  const expectedCenter = await getSettledCenter(getTopic(page, 'Plan'));
  await page.reload();
  const center = await getSettledCenter(getTopic(page, 'Plan'));
  expect(Math.hypot(center.x - expectedCenter.x, center.y - expectedCenter.y)).toBeLessThan(2);
});

test('the outline edits and moves topics with labelled controls alone', async ({ admin, openApp }) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, OUTLINE);
  await tapButtons(page, 'Outline view', 'Budget, level 3', 'Edit');
  await getEntryField(page).fill('Costs');
  await tapButtons(page, 'Done', 'Topic menu', 'Move', 'Move to…');
  await expect(getButton(page, 'Travel budget')).toBeDisabled();
  await tapButtons(page, 'B');
  await expectServerOutline(admin, mapId, ['Plan', '  A', '  B', '    Costs', '      Travel budget']);
});

test('the outline mounts only the rows near the screen', async ({ admin, openApp }) => {
  const lines = ['Plan', ...Array.from({ length: 400 }, (_, index) => `  Row ${index}`)];
  const { page } = await openSeededMap({ admin, openApp }, lines);
  await tapButtons(page, 'Outline view', 'Search this map');
  await page.getByRole('textbox', { name: 'Find in this map' }).fill('Row 350');
  await expect(getButton(page, 'Row 350, level 2, selected')).toBeInViewport();
  expect(await page.getByTestId('outline-view').getByRole('button').count()).toBeLessThan(100);
});
