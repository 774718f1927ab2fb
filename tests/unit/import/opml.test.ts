import { OPML_SAMPLE } from '@/tests/support/importSamples';

import { importMap } from './importHelpers';

function importBody(body, head = '') {
  return importMap('map.opml', `<opml><head>${head}</head><body>${body}</body></opml>`);
}

test('keeps notes, links and task state', async () => {
  expect((await importMap('map.opml', OPML_SAMPLE)).topics.slice(1, 3)).toEqual([
    { text: 'Vegetables', depth: 1, note: '<p>Sow <b>early</b></p>' },
    { text: 'Tomatoes', depth: 2, links: ['https://example.com/tomatoes'], task: { done: true } },
  ]);
});

test('reads the text and links of escaped HTML', async () => {
  const { topics } = await importBody(
    `<outline text="See &lt;a href='https://example.com'&gt;R&amp;amp;D&lt;/a&gt;"/>`,
  );
  expect(topics).toEqual([{ text: 'See R&D', depth: 0, links: ['https://example.com'] }]);
});

test('keeps angle brackets that are not HTML', async () => {
  expect((await importBody('<outline text="Map&lt;K, V&gt; if a &lt; b"/>')).lines).toEqual([
    'Map<K, V> if a < b',
  ]);
});

test("joins several top-level outlines under the document's title", async () => {
  const map = await importBody('<outline text="A"/><outline title="B"/>', '<title>Lists</title>');
  expect(map).toMatchObject({ title: 'Lists', lines: ['Lists', '  A', '  B'], changes: { addedRoot: 2 } });
});

test('keeps an included outline as a link without fetching it', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  const map = await importBody('<outline text="A" type="include" url="https://example.com/a.opml"/>');
  expect(map).toMatchObject({ topics: [{ links: ['https://example.com/a.opml'] }], changes: { include: 1 } });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('does not expand a declared entity', async () => {
  const doctype = '<!DOCTYPE opml [<!ENTITY a "expanded"><!ENTITY b "&a;&a;">]>';
  const map = await importMap('map.opml', `${doctype}<opml><body><outline text="&b;"/></body></opml>`);
  expect(map).toMatchObject({ lines: ['&b;'], changes: { entity: 2 } });
});

test('folds the outlines that the expansion state omits', async () => {
  const branch = '<outline text="Branch"><outline text="Leaf"/></outline>';
  const { topics } = await importBody(
    `<outline text="Root">${branch}${branch}</outline>`,
    '<expansionState>1,3</expansionState>',
  );
  expect(topics.map(({ collapsed = false }) => collapsed)).toEqual([false, true, false, false, false]);
});

test('moves custom columns into the note', async () => {
  expect((await importBody('<outline text="A" cost="12"/>')).topics[0].note).toBe('<p>cost: 12</p>');
});
