import { createThumbnail, MAX_THUMBNAIL_LENGTH, parseThumbnail } from '@/src/lib/model/thumbnail';
import { layoutThumbnail, THUMBNAIL_SIZE } from '@/src/lib/model/thumbnailLayout';
import { createTestDocument } from '@/tests/support/branchData';

function createWideDocument() {
  const branches = Array.from({ length: 40 }, (_, branchIndex) => [
    `  ${branchIndex}`,
    ...Array.from({ length: 9 }, (_, childIndex) => `    ${branchIndex}.${childIndex}`),
  ]);
  return createTestDocument(['Root', ...branches.flat()]);
}

test("records each main branch's side, colour index and child count", () => {
  const document = createTestDocument(['Root', '  A', '    A1', '    A2', '  B'], {
    A: { side: 'left' },
    B: { side: 'right' },
  });
  expect(parseThumbnail(createThumbnail(document))).toMatchObject({
    left: [{ colorIndex: 0, childCount: 2 }],
    right: [{ colorIndex: 1, childCount: 0 }],
  });
});

test('the thumbnail of a wide map is within the length that touchMap accepts', () => {
  expect(createThumbnail(createWideDocument()).length).toBeLessThan(MAX_THUMBNAIL_LENGTH);
});

test('the drawing of a wide map stays inside its bounds', () => {
  const paths = layoutThumbnail(parseThumbnail(createThumbnail(createWideDocument())));
  const lineEnds = paths.flatMap(({ linePath }) => [...linePath.matchAll(/ ([-\d.]+)H([-\d.]+)/g)]);
  expect(lineEnds.length).toBeGreaterThan(0);
  for (const [, y, x] of lineEnds) {
    expect(Math.abs(Number(x))).toBeLessThan(THUMBNAIL_SIZE.width / 2);
    expect(Math.abs(Number(y))).toBeLessThan(THUMBNAIL_SIZE.height / 2);
  }
});

test.each([
  '',
  '<svg>',
  '{"formatVersion":2,"left":[],"right":[{"colorIndex":0,"childCount":1}]}',
  '{"formatVersion":1,"left":[],"right":[{"colorIndex":0,"childCount":1e9}]}',
])('parses %j as a thumbnail with only the root', (serialized) => {
  expect(layoutThumbnail(parseThumbnail(serialized))).toEqual([]);
});
