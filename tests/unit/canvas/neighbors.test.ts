import { findNeighborId } from '@/src/lib/canvas/neighbors';
import { createTestDocument } from '@/tests/support/branchData';
import { createTestLayout } from '@/tests/support/layout';

const layout = createTestLayout(
  createTestDocument(['Root', '  A', '    A1', '    A2', '  B', '    B1', '  C', '    C1'], {
    A: { side: 'right' },
    B: { side: 'right' },
    C: { side: 'left' },
  }),
);

test.each([
  ['root', 'left', 'C'],
  ['C', 'left', 'C1'],
  ['C', 'right', 'root'],
  ['A', 'right', 'A1'],
  ['A1', 'down', 'A2'],
  ['A2', 'down', 'B1'],
  ['A1', 'up', null],
  ['A1', 'right', null],
])('from %s, %s selects %s', (topicId, direction, expectedId) => {
  expect(findNeighborId(layout, topicId, direction)).toBe(expectedId);
});
