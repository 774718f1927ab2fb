import { seedAccount } from '@/dev/seed/seedAccount';
import { seedMap } from '@/dev/seed/seedMap';
import { buildWriteStamp } from '@/functions/src/shared/maps';
import { createBranchData } from '@/tests/support/branchData';

import { tapTopic } from './support/canvas';
import { expect, test } from './support/fixtures';
import {
  closeSheet,
  getNoteInput,
  openDetailsTab,
  openTopic,
  selectDetailsTab,
} from './support/topicDetails';

/** Opens the Note tab of the topic "Venue", which has a sibling "Budget". */
async function openNote({ admin, openApp }, note = '') {
  const owner = await seedAccount(admin);
  const content = createBranchData(['Offsite', '  Venue', '  Budget'], { Venue: { note } });
  const { mapId, topicIdsByText } = await seedMap(admin.db, { owner, content });
  const page = await openTopic(openApp, owner, `/map/${mapId}?topic=${topicIdsByText.Venue}`);
  await openDetailsTab(page, 'Note');
  const getTopicRef = (text = 'Venue') => admin.db.doc(`maps/${mapId}/topics/${topicIdsByText[text]}`);
  return {
    page,
    input: getNoteInput(page),
    taskRef: admin.db.doc(`maps/${mapId}/tasks/${topicIdsByText.Venue}`),
    readNote: async (text) => (await getTopicRef(text).get()).get('note'),
    writeTeammateNote: (html) => getTopicRef().update({ note: html, ...buildWriteStamp('teammate') }),
  };
}

async function tapFormatControl(page, name, role = 'switch') {
  await page.getByRole(role, { name, exact: true }).tap();
  await expect(getNoteInput(page)).toBeFocused();
}

test('inline formats are saved while typing', async ({ admin, openApp }) => {
  const { page, input, readNote } = await openNote({ admin, openApp });
  await input.tap();
  for (const name of ['Bold', 'Italic', 'Underline', 'Strikethrough']) {
    await tapFormatControl(page, name);
    await page.keyboard.type(name[0]);
    await tapFormatControl(page, name);
  }
  await expect.poll(readNote).toBe('<p><b>B</b><i>I</i><u>U</u><s>S</s></p>');
});

test('a heading and the three kinds of list are saved', async ({ admin, openApp }) => {
  const { page, input, readNote } = await openNote({ admin, openApp });
  await input.tap();
  await tapFormatControl(page, 'Heading');
  await page.keyboard.type('a\n');
  await tapFormatControl(page, 'List');
  await page.keyboard.type('b\n');
  await tapFormatControl(page, 'Numbers', 'radio');
  await page.keyboard.type('c\n');
  await tapFormatControl(page, 'Checklist');
  await page.keyboard.type('d');
  await expect
    .poll(readNote)
    .toBe('<h2>a</h2><ul><li>b</li></ul><ol><li>c</li></ol><ul data-type="checkbox"><li>d</li></ul>');
});

test('the selected text becomes a link', async ({ admin, openApp }) => {
  const { page, input, readNote } = await openNote({ admin, openApp }, '<p>Rooms</p>');
  await input.tap();
  await page.keyboard.press('ControlOrMeta+a');
  await page.getByRole('switch', { name: 'Link' }).tap();
  await page.getByLabel('Address').fill('example.com/?a=1&b=2#c');
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await expect.poll(readNote).toBe('<p><a href="https://example.com/?a=1&b=2#c">Rooms</a></p>');
});

test('Unlink removes the link at the cursor', async ({ admin, openApp }) => {
  const { page, input, readNote } = await openNote(
    { admin, openApp },
    '<p><a href="https://example.com">Rooms</a></p>',
  );
  await input.getByText('Rooms').tap();
  await tapFormatControl(page, 'Unlink', 'button');
  await expect.poll(readNote).toBe('<p>Rooms</p>');
});

test('pasted text loses its colour, and typing continues after it', async ({ admin, openApp }) => {
  const { page, input, readNote } = await openNote({ admin, openApp }, '<p>End</p>');
  await input.tap();
  await page.keyboard.press('Home');
  await page.evaluate(() => {
    const html = new Blob(['<span style="color:#000">Black</span>'], { type: 'text/html' });
    return navigator.clipboard.write([new ClipboardItem({ 'text/html': html })]);
  });
  await page.keyboard.press('ControlOrMeta+v');
  await expect(input).toHaveJSProperty('innerHTML', '<p>BlackEnd</p>');
  await page.keyboard.type('!');
  await expect.poll(readNote).toBe('<p>Black!End</p>');
});

test('ticking a checklist item without typing is saved', async ({ admin, openApp }) => {
  const { input, readNote } = await openNote(
    { admin, openApp },
    '<ul data-type="checkbox"><li>Call</li></ul>',
  );
  await input.getByRole('checkbox').tap();
  await expect.poll(readNote).toBe('<ul data-type="checkbox"><li checked>Call</li></ul>');
});

test('changing topic right after a keystroke saves to the first topic only', async ({ admin, openApp }) => {
  const { page, input, readNote } = await openNote({ admin, openApp });
  await input.tap();
  await page.keyboard.type('First');
  await closeSheet(page);
  await tapTopic(page, 'Offsite');
  await openDetailsTab(page, 'Note');
  await input.tap();
  await page.keyboard.type('Second');
  await selectDetailsTab(page, 'Links');
  await expect.poll(() => readNote('Offsite')).toBe('<p>Second</p>');
  expect(await readNote('Venue')).toBe('<p>First</p>');
});

test('opening and focusing a note writes nothing', async ({ admin, openApp }) => {
  const foreignNote = '<div><strong>See</strong> https://example.com <mark>soon</mark></div>';
  const { page, input, readNote, taskRef } = await openNote({ admin, openApp }, foreignNote);
  await expect(input).toContainText('soon');
  await input.tap();
  // Ops are sent in order, so the task's arrival shows that no note write is still queued.
  await selectDetailsTab(page, 'Task');
  await page.getByRole('button', { name: 'Add task' }).tap();
  await expect.poll(async () => (await taskRef.get()).exists).toBe(true);
  expect(await readNote()).toBe(foreignNote);
});

test('stored markup renders without script, remote resource or unsafe link', async ({ admin, openApp }) => {
  const { input } = await openNote(
    { admin, openApp },
    '<p style="background:url(/a.png)">Safe <a href="javascript:void 0">text</a></p>' +
      '<img src="/b.png" onerror="console.error(1)"><script>console.error(2)</script>',
  );
  await expect(input).toHaveJSProperty('innerHTML', '<p>Safe text</p>');
});

test("a teammate's change shows live while the user is not typing", async ({ admin, openApp }) => {
  const { input, writeTeammateNote } = await openNote({ admin, openApp }, '<p>Old</p>');
  await expect(input).toHaveText('Old');
  await writeTeammateNote('<p>New</p>');
  await expect(input).toHaveText('New');
});

test("a teammate's change leaves the text being typed alone", async ({ admin, openApp }) => {
  const { page, input, readNote, writeTeammateNote } = await openNote({ admin, openApp });
  await input.tap();
  await page.keyboard.type('Mine');
  await expect.poll(readNote).toBe('<p>Mine</p>');
  await writeTeammateNote('<p>Theirs</p>');
  await expect(page.getByRole('button', { name: "Show teammate's edit" })).toBeVisible();
  await page.keyboard.type(' too');
  await expect.poll(readNote).toBe('<p>Mine too</p>');
});
