import { deleteCutSource } from '@/src/lib/editor/clipboard/cutSource';
import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import { createRecordPatch } from '@/src/lib/model/patch';

import { createSyncFixture, MAP_ID } from './syncFixture';

const TEXT_VERSION_PATCH = createRecordPatch('recovered', 'version', {
  topicId: 'A',
  field: 'text',
  value: 'Other',
});

async function cutBranchAfter(patches) {
  const sync = await createSyncFixture();
  const { engine, session, document } = await sync.launchClient('owner');
  session.submit(patches);
  await sync.runUntilIdle(deleteCutSource(engine, MAP_ID, 'A', extractBranch(document, MAP_ID, 'A')));
  return sync.readServerLines();
}

test('a branch that was moved to another map is deleted from its own', async () => {
  expect(await cutBranchAfter([])).toEqual(['Plan', '  B']);
});

test('a moved branch that has a second version of a text is kept', async () => {
  expect(await cutBranchAfter([TEXT_VERSION_PATCH])).toEqual(['Plan', '  A', '  B']);
});
