import { FREEMIND_SAMPLE } from '@/tests/support/importSamples';

import { importMap } from './importHelpers';

function importChildren(markup) {
  return importMap('map.mm', `\n<map><node TEXT="Root" ID="root">${markup}</node></map>`);
}

test('keeps order, notes, links, folding, sides, tasks and connections', async () => {
  const { topics, connections } = await importMap('map.mm', FREEMIND_SAMPLE);
  expect(topics.slice(0, 7)).toEqual([
    { text: 'Garden plan', depth: 0 },
    { text: 'Vegetables', depth: 1, side: 'right', note: '<p>Sow <b>early</b></p>' },
    { text: 'Tomatoes', depth: 2, links: ['https://example.com/tomatoes'], task: { done: true } },
    { text: 'Jalapeños', depth: 2 },
    { text: 'Flowers', depth: 1, side: 'right', collapsed: true },
    { text: 'Roses', depth: 2 },
    { text: 'Tools', depth: 1, side: 'left' },
  ]);
  expect(connections).toEqual([{ fromIndex: 9, toIndex: 8, label: '' }]);
});

test('reports clouds, pictures, attributes and free nodes', async () => {
  const { changes } = await importMap('map.mm', FREEMIND_SAMPLE);
  expect(changes).toEqual({ boundary: 1, image: 1, label: 1, floatingTopic: 1 });
});

test.each([
  ['an undeclared entity', '<node TEXT="a&nbsp;b"/>', 'a\u00a0b'],
  ['an escaped entity', '<node TEXT="&amp;nbsp;"/>', '&nbsp;'],
  ['a line break', '<node TEXT="a&#xa;b"/>', 'a\nb'],
  ['markup that is not a page', '<node TEXT="&lt;b&gt;a&lt;/b&gt;"/>', '<b>a</b>'],
  [
    'an escaped HTML page',
    '<node TEXT="&lt;html&gt;&lt;p&gt;a &amp;amp;&#xa; b&lt;/p&gt;&lt;p&gt;c"/>',
    'a & b\nc',
  ],
  [
    'rich content',
    '<node><richcontent TYPE="NODE"><html><head><style>p {}</style></head><body><p>\n a <b>b</b>\n</p></body></html></richcontent></node>',
    'a b',
  ],
])('reads the text of %s', async (title, markup, expectedText) => {
  expect((await importChildren(markup)).topics[1].text).toBe(expectedText);
});

test.each([
  [
    'a FreeMind 0.8 hook',
    '<hook NAME="accessories/plugins/NodeNote.properties"><text>a &lt; b</text></hook>',
  ],
  [
    'plain rich content',
    '<richcontent TYPE="NOTE" CONTENT-TYPE="plain/"><text>a &lt; b</text></richcontent>',
  ],
  [
    'a page with a self-closing head',
    '<richcontent TYPE="NOTE"><html><head><title/></head><body><p>a &lt; b</p></body></html></richcontent>',
  ],
  ['details', '<richcontent TYPE="DETAILS"><html><body><p>a &lt; b</p></body></html></richcontent>'],
])('reads a note from %s', async (title, markup) => {
  expect((await importChildren(markup)).topics[0].note).toBe('<p>a &lt; b</p>');
});

test('keeps colours', async () => {
  const { topics } = await importChildren('<node COLOR="#0000cc" BACKGROUND_COLOR="#ffcc33"/>');
  expect(topics[1]).toMatchObject({ textColor: '#0000CC', fillColor: '#FFCC33' });
});

test('gives dark text without a fill a white one', async () => {
  const { topics, changes } = await importChildren('<node COLOR="#000000"/>');
  expect(topics[1]).toMatchObject({ textColor: '#000000', fillColor: '#FFFFFF' });
  expect(changes).toEqual({ darkText: 1 });
});

test('keeps one known icon and reports the others', async () => {
  const { topics, changes } = await importChildren('<icon BUILTIN="penguin"/><icon BUILTIN="idea"/>');
  expect(topics[0].icon).toBe('bulb');
  expect(changes).toEqual({ icon: 1 });
});

test('ignores arrows in style definitions', async () => {
  const map = await importChildren(
    '<hook NAME="MapStyle"><map_styles><stylenode><arrowlink DESTINATION="a"/></stylenode></map_styles></hook><node ID="a"/>',
  );
  expect(map.connections).toEqual([]);
});

test('reads an arrow that is stored at both ends once', async () => {
  const map = await importChildren(
    '<arrowlink DESTINATION="a"/><node ID="a"><linktarget SOURCE="root" DESTINATION="a"/></node>',
  );
  expect(map.connections).toEqual([{ fromIndex: 0, toIndex: 1, label: '' }]);
});

test('merges opposite arrows and keeps both labels', async () => {
  const map = await importChildren(
    '<arrowlink DESTINATION="a" MIDDLE_LABEL="asks"/><node ID="a"><arrowlink DESTINATION="root" MIDDLE_LABEL="answers"/></node>',
  );
  expect(map).toMatchObject({
    connections: [{ label: 'asks / answers' }],
    changes: { duplicateConnection: 1 },
  });
});

test("replaces a summary's helper nodes with the summary itself", async () => {
  const { lines } = await importChildren(
    '<node><hook NAME="FirstGroupNode"/></node><node TEXT="A"/><node TEXT=""><hook NAME="SummaryNode"/><node TEXT="Sum"/></node>',
  );
  expect(lines).toEqual(['Root', '  A', '  Sum']);
});

test('gives a clone the text of its original', async () => {
  const { lines } = await importChildren('<node TEXT="A" ID="a"/><node ID="b" TREE_ID="a"/>');
  expect(lines).toEqual(['Root', '  A', '  A']);
});

test('turns a link to a node into a connection', async () => {
  const map = await importChildren('<node LINK="#root"/>');
  expect(map).toMatchObject({ connections: [{ fromIndex: 1, toIndex: 0 }], changes: { internalLink: 1 } });
});

test('keeps a link to a local file as text in the note', async () => {
  const { topics } = await importChildren('<node TEXT="A" LINK="other.mm"/>');
  expect(topics[1]).toEqual({ text: 'A', depth: 1, note: '<p>other.mm</p>' });
});

test('names a map with an empty root after its file', async () => {
  expect(await importMap('My plan.mm', '<map><node TEXT=""/></map>')).toMatchObject({
    title: 'My plan',
    lines: [''],
  });
});
