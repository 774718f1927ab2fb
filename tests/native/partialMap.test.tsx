import * as Clipboard from 'expo-clipboard';

import { BranchClipboard } from '@/src/lib/editor/clipboard/branchClipboard';
import { deleteTopic } from '@/src/lib/editor/deleteTopic';
import { DEFAULT_MAP_TITLE } from '@/src/lib/model/mapInfo';
import { useToastStore } from '@/src/lib/overlays/toasts';
import { createTestDocument, getOutlineLines } from '@/tests/support/branchData';

import { renderInEditor } from './support/renderInEditor';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

function openPartialMap(lines: string[]) {
  const document = createTestDocument(lines);
  document.setPartial(true);
  const openMap = renderInEditor(<></>, document);
  return { ...openMap, clipboard: new BranchClipboard(openMap.editor) };
}

test.each([
  ['Delete', ({ editor }) => deleteTopic(editor, 'A')],
  ['Duplicate', ({ clipboard }) => clipboard.duplicateBranch('A')],
  ['Copy', ({ clipboard }) => clipboard.copyBranch('A', 'copy')],
  ['Copy as text', ({ clipboard }) => clipboard.copyAsText('A')],
])('%s is refused until every topic has loaded', async (_name, runAction) => {
  const openMap = openPartialMap(['Plan', '  A']);
  await runAction(openMap);
  expect(openMap.submittedPatches).toEqual([]);
  expect(Clipboard.setStringAsync).not.toHaveBeenCalled();
  expect(useToastStore.getState().toast.message).toContain("hasn't finished loading");
});

test('a pasted outline does not replace the root of a map whose other topics have not loaded', async () => {
  const { clipboard, document } = openPartialMap([DEFAULT_MAP_TITLE]);
  Clipboard.getStringAsync.mockResolvedValue('A\n  B');
  await clipboard.pasteInto('root');
  expect(getOutlineLines(document)).toEqual([DEFAULT_MAP_TITLE, '  A', '    B']);
});
