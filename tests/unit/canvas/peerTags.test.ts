import { layoutPeerTags } from '@/src/lib/canvas/peerTags';

const createPeers = (...names) => names.map((name) => ({ name, color: '#5AC8FA' }));

test('teammates on one topic are named by their first names', () => {
  expect(layoutPeerTags(createPeers('Ana Lee', ' Jo  Park')).map(({ label }) => label)).toEqual([
    'Ana',
    'Jo',
  ]);
});

test('tags do not overlap', () => {
  const [first, second] = layoutPeerTags(createPeers('Ana', 'Jo'));
  expect(second.left).toBeGreaterThan(first.left + first.width);
});

test('teammates after the third are counted', () => {
  const tags = layoutPeerTags(createPeers('Ana', 'Jo', 'Sam', 'Kim', 'Lou'));
  expect(tags.map(({ label }) => label)).toEqual(['Ana', 'Jo', 'Sam', '+2']);
});
