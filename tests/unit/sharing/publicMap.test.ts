import { MapDocument } from '@/src/lib/model/mapDocument';
import { foldLargeBranches, loadPublicMap } from '@/src/lib/model/sharing/publicMap';
import { createTestDocument, getOutlineLines } from '@/tests/support/branchData';

const ROOT = { id: 'root', text: 'Launch' };

const createPage = (fields) => ({
  title: 'Launch',
  themeId: 'neon',
  topics: [],
  connections: [],
  hasMore: false,
  ...fields,
});

test('a finished collection keeps its cursor while the other one is paged', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(createPage({ topics: [ROOT], connections: [{ id: 'a_b' }], hasMore: true }))
    .mockResolvedValueOnce(createPage({ connections: [{ id: 'a_c' }], hasMore: true }))
    .mockResolvedValueOnce(createPage({}));
  await loadPublicMap(new MapDocument(), fetchPage);
  expect(fetchPage).toHaveBeenLastCalledWith({ afterTopicId: 'root', afterConnectionId: 'a_c' });
});

test('a reload replaces the previous content', async () => {
  const document = createTestDocument(['Draft', '  Removed']);
  await loadPublicMap(document, async () =>
    createPage({ topics: [{ id: 'a', parentId: 'root', text: 'Added' }, ROOT] }),
  );
  expect(getOutlineLines(document)).toEqual(['Launch', '  Added']);
});

test('a reload that fails halfway leaves the previous content', async () => {
  const document = createTestDocument(['Draft', '  Kept']);
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(createPage({ topics: [ROOT], hasMore: true }))
    .mockRejectedValueOnce(new Error('offline'));
  await expect(loadPublicMap(document, fetchPage)).rejects.toThrow('offline');
  expect(getOutlineLines(document)).toEqual(['Draft', '  Kept']);
});

test.each([
  [100, []],
  [600, ['Large']],
])('a map with a branch of %d topics opens with %j folded', (leafCount, expectedIds) => {
  const leaves = Array.from({ length: leafCount }, (_, index) => `    Leaf${index}`);
  const document = createTestDocument(['Launch', '  Small', '    Detail', '  Large', ...leaves]);
  expect([...foldLargeBranches(document).keys()]).toEqual(expectedIds);
});
