import { getTopic, tapTopic } from './support/canvas';
import {
  expectServerOutline,
  getButton,
  getEntryField,
  openEditor,
  openSeededMap,
  tapButtons,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getCdpSession } from './support/network';

const OUTLINE = ['Plan', '  A', '  B'];

test('20 topics on three levels are entered without the field losing focus', async ({ admin, openApp }) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, ['Plan']);
  const depths = [1, 2, 3, 3, 2, 3, 2, 1, 2, 2, 3, 3, 3, 2, 1, 1, 2, 3, 2, 2];
  await tapButtons(page, 'Child');
  await expect(getEntryField(page)).toBeFocused();
  await getEntryField(page).evaluate((field) =>
    field.addEventListener('blur', () => (field.dataset.blurred = 'true')),
  );

  for (const [index, depth] of depths.entries()) {
    await page.keyboard.type(`T${index}`);
    const nextDepth = depths[index + 1] ?? depth;
    if (nextDepth === depth) await page.keyboard.press('Enter');
    else await tapButtons(page, nextDepth > depth ? 'Child' : 'Outdent');
    await expect(getEntryField(page)).toHaveValue('');
  }
  await expect(getEntryField(page)).not.toHaveAttribute('data-blurred');
  await page.keyboard.press('Enter');

  await expect(getEntryField(page)).toBeHidden();
  await expectServerOutline(admin, mapId, [
    'Plan',
    ...depths.map((depth, index) => `${'  '.repeat(depth)}T${index}`),
  ]);
});

test('typing is saved when the user goes back at once', async ({ admin, openApp }) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, ['Plan']);
  await tapButtons(page, 'Child');
  await getEntryField(page).fill('Unfinished');
  await tapButtons(page, 'Back');
  await expectServerOutline(admin, mapId, ['Plan', '  Unfinished']);
});

test('typing is saved when the page reloads at once', async ({ admin, openApp }) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, ['Plan']);
  await tapButtons(page, 'Child');
  await getEntryField(page).fill('Unfinished');
  await page.reload();
  await expectServerOutline(admin, mapId, ['Plan', '  Unfinished']);
});

test('the topic being typed stays above the keyboard', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, OUTLINE);
  await tapTopic(page, 'A');
  await tapButtons(page, 'Child');
  await page.setViewportSize({ width: 390, height: 480 });
  await getEntryField(page).fill('Visible');
  const isBetweenHeaderAndField = async () => {
    const topicBox = await getTopic(page, 'Visible').boundingBox();
    const headerBox = await getButton(page, 'Back').boundingBox();
    return (
      topicBox.y > headerBox.y + headerBox.height &&
      topicBox.y + topicBox.height < (await getEntryField(page).boundingBox()).y
    );
  };
  await expect.poll(isBetweenHeaderAndField).toBe(true);
});

test('the canvas follows a blank topic that Outdent moves far away', async ({ admin, openApp }) => {
  const lines = ['Plan', '  A', ...Array.from({ length: 40 }, (_, index) => `    A${index}`)];
  const { page, mapId } = await openSeededMap({ admin, openApp }, lines);
  await tapTopic(page, 'A');
  await tapButtons(page, 'Child');
  await expect(getTopic(page, 'New topic')).toBeInViewport({ ratio: 0.9 });

  await tapButtons(page, 'Outdent');
  await expectServerOutline(admin, mapId, [...lines, '  ']);
  await expect(getTopic(page, 'New topic')).toBeInViewport({ ratio: 0.9 });
});

test('an emoji that crosses the length limit is refused whole', async ({ admin, openApp }) => {
  const { page } = await openSeededMap({ admin, openApp }, ['Plan']);
  await tapButtons(page, 'Child');
  await getEntryField(page).fill('x'.repeat(495));
  await page.keyboard.insertText('😀👨‍👩‍👧');
  await expect(page.getByText('A topic holds up to 500 characters.')).toBeVisible();
  await expect(getEntryField(page)).toHaveValue(`${'x'.repeat(495)}😀`);
});

test("IME composition survives Return and a teammate's edit", async ({ admin, openApp }) => {
  const { page, mapId, teammate } = await openSeededMap({ admin, openApp }, OUTLINE);
  const teammatePage = await openEditor(openApp, teammate, mapId);
  const session = await getCdpSession(page);
  await tapButtons(page, 'Child');
  await expect(getEntryField(page)).toBeFocused();
  await session.send('Input.imeSetComposition', { text: 'にほん', selectionStart: 3, selectionEnd: 3 });

  await tapTopic(teammatePage, 'A');
  await tapButtons(teammatePage, 'Edit');
  await getEntryField(teammatePage).fill('Renamed');
  await expect(getTopic(page, 'Renamed')).toBeVisible();
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '日本' });

  await expectServerOutline(admin, mapId, ['Plan', '  Renamed', '  B', '  日本']);
});

test('a pasted Markdown outline is offered as a branch', async ({ admin, openApp }) => {
  const { page, mapId } = await openSeededMap({ admin, openApp }, OUTLINE);
  await tapTopic(page, 'B');
  await tapButtons(page, 'Child');
  await getEntryField(page).fill('# Trip\r\n\r\n## Pack\r\n- Tent\r\n    - Pegs\r\n');
  await tapButtons(page, 'Add as branch');
  await expectServerOutline(admin, mapId, [
    ...OUTLINE,
    '    Trip',
    '      Pack',
    '        Tent',
    '          Pegs',
  ]);
});

test('hardware keys add, select, delete and undo', async ({ admin, openApp }) => {
  const contextOptions = { viewport: { width: 1100, height: 700 }, isMobile: false };
  const { page, mapId } = await openSeededMap({ admin, openApp }, ['Plan'], { contextOptions });
  await page.keyboard.press('Tab');
  await expect(getEntryField(page)).toBeFocused();
  for (const key of ['A', 'Tab', 'B', 'Enter', 'C', 'Enter', 'Enter']) await page.keyboard.press(key);
  await expectServerOutline(admin, mapId, ['Plan', '  A', '    B', '    C']);

  for (const key of ['ArrowUp', 'Delete']) await page.keyboard.press(key);
  await expectServerOutline(admin, mapId, ['Plan', '  A', '    C']);

  await page.keyboard.press('Control+z');
  await expectServerOutline(admin, mapId, ['Plan', '  A', '    B', '    C']);
});
