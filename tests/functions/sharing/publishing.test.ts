import { PUBLIC_PAGE_SIZE } from '@/functions/src/sharing/getPublicMap';
import { MapDocument } from '@/src/lib/model/mapDocument';
import { DEFAULT_THEME_ID } from '@/src/lib/model/mapInfo';
import { loadPublicMap, publicMapPageSchema } from '@/src/lib/model/sharing/publicMap';
import { createBranchData } from '@/tests/support/branchData';

import { createTestServer } from '../support/testServer';
import { seedSharedMap } from './sharedMap';

const server = createTestServer();

const readPublicPage = (slug, cursor = {}) => server.callFunction('getPublicMap', null, { slug, ...cursor });

async function seedPublishedMap(options = {}) {
  const map = await seedSharedMap(server, options);
  return { ...map, ...(await map.callAsOwner('publishMap')) };
}

test('publishing records a 10-character slug on the map', async () => {
  const { slug, readMap } = await seedPublishedMap();
  expect(slug).toMatch(/^[A-Za-z0-9]{10}$/);
  expect(await readMap()).toMatchObject({ isPublished: true, publicSlug: slug });
});

test('a repeated publish request keeps the slug', async () => {
  const { slug, callAsOwner } = await seedPublishedMap();
  expect(await callAsOwner('publishMap')).toEqual({ slug });
});

test.each(['unpublishMap', 'deleteMap'])('%s invalidates the link', async (name) => {
  const { slug, callAsOwner } = await seedPublishedMap();
  await callAsOwner(name);
  await expect(readPublicPage(slug)).rejects.toMatchObject({ code: 'not-found' });
});

test('publishing again does not revive the old link', async () => {
  const { slug, callAsOwner } = await seedPublishedMap();
  await callAsOwner('unpublishMap');
  expect(await callAsOwner('publishMap')).not.toEqual({ slug });
  await expect(readPublicPage(slug)).rejects.toMatchObject({ code: 'not-found' });
});

test('a visitor gets the title, theme, text, style, connections and slide order, and nothing else', async () => {
  const publicFields = {
    icon: 'star',
    fillColor: '#112233',
    textColor: '#FFFFFF',
    shape: 'line',
    side: 'left',
    slideOrder: 2,
  };
  const privateFields = {
    note: '<p>Budget</p>',
    links: ['https://example.com'],
    task: { dueDate: '2027-03-01' },
  };
  const content = {
    ...createBranchData(['Launch', '  Research'], { Research: { ...publicFields, ...privateFields } }),
    connections: [{ fromIndex: 0, toIndex: 1, label: 'needs' }],
  };
  const { slug, topicIdsByText } = await seedPublishedMap({ content });
  const id = topicIdsByText.Research;
  expect(await readPublicPage(slug)).toStrictEqual({
    title: 'Launch',
    themeId: DEFAULT_THEME_ID,
    topics: [
      { id, parentId: 'root', order: expect.any(Number), text: 'Research', ...publicFields },
      { id: 'root', text: 'Launch' },
    ],
    connections: [{ id: `${id}_root`, fromTopicId: 'root', toTopicId: id, label: 'needs' }],
    hasMore: false,
  });
});

test('deleted topics are left out', async () => {
  const { slug, mapRef, topicIdsByText } = await seedPublishedMap();
  await mapRef.collection('topics').doc(topicIdsByText.Research).update({ deleted: true });
  expect((await readPublicPage(slug)).topics).toEqual([{ id: 'root', text: 'Launch' }]);
});

test('a connection to a deleted topic does not reveal its label', async () => {
  const content = {
    ...createBranchData(['Launch', '  Research']),
    connections: [{ fromIndex: 0, toIndex: 1, label: 'private' }],
  };
  const { slug, mapRef, topicIdsByText } = await seedPublishedMap({ content });
  await mapRef.collection('topics').doc(topicIdsByText.Research).update({ deleted: true });
  expect((await readPublicPage(slug)).connections).toEqual([{ id: `${topicIdsByText.Research}_root` }]);
});

test("another client's values do not break the response", async () => {
  const { slug, mapRef } = await seedPublishedMap();
  await mapRef
    .collection('topics')
    .doc('root')
    .update({ x: 'far', icon: { set: 'emoji' }, author: 'Sam' });
  const { topics } = publicMapPageSchema.parse(await readPublicPage(slug));
  expect(topics.at(-1)).toEqual({ id: 'root', text: 'Launch' });
});

test('a map larger than one page loads whole', async () => {
  const lines = Array.from({ length: PUBLIC_PAGE_SIZE }, (_, index) => `  Topic ${index}`);
  // The root sorts last, so this connection's ends are on different pages.
  const content = {
    ...createBranchData(['Launch', ...lines]),
    connections: [{ fromIndex: 0, toIndex: 1, label: 'needs' }],
  };
  const { slug } = await seedPublishedMap({ content });
  const fetchPage = jest.fn((cursor) => readPublicPage(slug, cursor));
  const { document } = await loadPublicMap(new MapDocument(), fetchPage);
  expect(fetchPage).toHaveBeenCalledTimes(2);
  expect(document.getChildIds('root')).toHaveLength(PUBLIC_PAGE_SIZE);
  expect(document.getConnections()).toMatchObject([{ label: 'needs' }]);
});
