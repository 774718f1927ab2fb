import {
  createArchive,
  MINDMEISTER_SAMPLE,
  XMIND_JSON_SAMPLE,
  XMIND_STYLES_SAMPLE,
  XMIND_XML_SAMPLE,
} from '@/tests/support/importSamples';

import { importMap } from './importHelpers';

const importArchive = async (entries) => importMap('map.xmind', await createArchive(entries));

describe('Xmind', () => {
  const DECOY_XML = '<xmap-content><sheet><topic><title>Warning</title></topic></sheet></xmap-content>';
  const importSheets = (...sheets) => importArchive({ 'content.json': JSON.stringify(sheets) });

  test.each([
    ['content.json', { 'content.json': XMIND_JSON_SAMPLE }],
    ['content.xml', { 'content.xml': XMIND_XML_SAMPLE, 'styles.xml': XMIND_STYLES_SAMPLE }],
    ['content.json beside a decoy', { 'content.xml': DECOY_XML, 'content.json': XMIND_JSON_SAMPLE }],
    ['an entry name with a leading slash', { '/content.json': XMIND_JSON_SAMPLE }],
    ['an archive with revisions', { 'Revisions/1/content.json': '[]', 'content.json': XMIND_JSON_SAMPLE }],
  ])('reads the whole map from %s', async (title, entries) => {
    const { topics, connections } = await importArchive(entries);
    expect(topics).toEqual([
      { text: 'Garden plan', depth: 0 },
      { text: 'Vegetables', depth: 1, collapsed: true, note: '<p>Sow early</p>', fillColor: '#FFCC00' },
      { text: 'Tomatoes', depth: 2, links: ['https://example.com/tomatoes'], task: { done: true } },
      { text: 'Tools', depth: 1 },
    ]);
    expect(connections).toEqual([{ fromIndex: 3, toIndex: 1, label: 'for' }]);
  });

  test('places floating, summary and callout topics after the attached ones', async () => {
    const children = {
      detached: [{ title: 'D' }],
      attached: [{ title: 'A' }],
      summary: [{ title: 'S' }],
      callout: [{}],
    };
    const { lines, changes } = await importSheets({ rootTopic: { title: 'Root', children } });
    expect(lines).toEqual(['Root', '  A', '  D', '  S', '  ']);
    expect(changes).toEqual({ floatingTopic: 1, summary: 1, callout: 1 });
  });

  test('makes a further sheet a branch', async () => {
    const map = await importSheets({ rootTopic: { title: 'One' } }, { rootTopic: { title: 'Two' } });
    expect(map).toMatchObject({ lines: ['One', '  Two'], changes: { sheet: 1 } });
  });

  test("keeps a sheet's own name in the note of its central topic", async () => {
    const { topics } = await importSheets(
      { title: 'Sheet 1', rootTopic: {} },
      { title: 'Budget', rootTopic: {} },
    );
    expect(topics.map(({ note }) => note)).toEqual([undefined, '<p>Budget</p>']);
  });

  test('keeps the formatting and links of a note stored as spans', async () => {
    const spans = [
      { text: 'See ', style: { properties: { 'fo:font-weight': 'bold' } } },
      { href: 'https://example.com', spans: [{ text: 'this' }] },
    ];
    const { topics } = await importSheets({
      rootTopic: { notes: { html: { content: { paragraphs: [{ spans }] } } } },
    });
    expect(topics[0].note).toBe('<p><b>See </b><a href="https://example.com">this</a></p>');
  });

  test('reports a relationship whose end is gone', async () => {
    const map = await importSheets({
      rootTopic: { id: 'a' },
      relationships: [{ end1Id: 'a', end2Id: 'gone' }],
    });
    expect(map).toMatchObject({ connections: [], changes: { brokenConnection: 1 } });
  });

  test('reports an embedded file and a picture', async () => {
    const { changes } = await importSheets({
      rootTopic: { href: 'xap:resources/a.pdf', image: { src: 'xap:b.png' } },
    });
    expect(changes).toEqual({ attachment: 1, image: 1 });
  });

  test("reads a task's due date and priority", async () => {
    const extensions = [
      { provider: 'org.xmind.ui.taskInfo', content: [{ name: 'end-date', content: '2030-01-15 17:00:00' }] },
    ];
    const { topics } = await importSheets({
      rootTopic: { extensions, markers: [{ markerId: 'priority-1' }] },
    });
    expect(topics[0].task).toEqual({ done: false, dueDate: '2030-01-15', priority: 1 });
  });
});

describe('MindMeister', () => {
  const importRoot = (root) => importArchive({ 'map.json': JSON.stringify({ root }) });

  test('reads notes, links and connections between numeric ids', async () => {
    const { topics, connections } = await importArchive({ 'map.json': MINDMEISTER_SAMPLE });
    expect(topics).toEqual([
      { text: 'Garden plan', depth: 0 },
      { text: 'Vegetables', depth: 1, note: '<p>Sow early</p>' },
      { text: 'Tools', depth: 1, links: ['https://example.com/tools'] },
    ]);
    expect(connections).toEqual([{ fromIndex: 2, toIndex: 1, label: 'for' }]);
  });

  test('reads a bare carriage return as a line break', async () => {
    expect(await importRoot({ title: 'One\rTwo' })).toMatchObject({ title: 'One Two', lines: ['One\nTwo'] });
  });

  test('reads colours without "#"', async () => {
    const { topics } = await importRoot({ style: { color: 'ffffff', backgroundColor: '00aaff' } });
    expect(topics[0]).toMatchObject({ textColor: '#FFFFFF', fillColor: '#00AAFF' });
  });

  test('orders children by rank', async () => {
    const { lines } = await importRoot({
      title: 'Root',
      children: [
        { title: 'B', rank: 2 },
        { title: 'A', rank: 1 },
      ],
    });
    expect(lines).toEqual(['Root', '  A', '  B']);
  });

  test('makes a task only of a node whose task has a value', async () => {
    const { topics } = await importRoot({
      task: { until: null, notify: 1 },
      children: [{ task: { until: '2030-01-15' } }],
    });
    expect(topics.map(({ task }) => task)).toEqual([undefined, { done: false, dueDate: '2030-01-15' }]);
  });
});
