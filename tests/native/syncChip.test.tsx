import { render, screen } from '@testing-library/react-native';

import { SyncChip } from '@/src/components/sync/SyncChip';
import { Editor } from '@/src/lib/editor/editor';
import { EditorContext } from '@/src/lib/editor/editorContext';
import { createTestDocument } from '@/tests/support/branchData';
import { createTestSession } from '@/tests/support/testSession';

jest.mock('@/src/lib/mapSync/syncContext', () => ({
  useSyncSummary: (select) => select({ overLimitMaps: [] }),
}));

function renderSyncChip(statusFields) {
  const { session } = createTestSession(createTestDocument(['Plan']), statusFields);
  render(
    <EditorContext value={new Editor(session, 'sam')}>
      <SyncChip />
    </EditorContext>,
  );
}

test('a partly loaded map says that topics are loading', async () => {
  renderSyncChip({ isComplete: false });
  expect(await screen.findByText('Loading topics')).toBeOnTheScreen();
});

test('a loaded and saved map shows no chip', () => {
  renderSyncChip({ isComplete: true });
  expect(screen.toJSON()).toBeNull();
});
