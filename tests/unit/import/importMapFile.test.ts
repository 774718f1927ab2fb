import { LIMITS } from '@/constants/limits';
import { summarizeChanges } from '@/src/lib/model/import/importChanges';
import { IMPORT_FAILURE_MESSAGES } from '@/src/lib/model/import/importError';
import {
  createArchive,
  FREEMIND_SAMPLE,
  MARKDOWN_SAMPLE,
  OPML_SAMPLE,
  TEXT_SAMPLE,
  XMIND_JSON_SAMPLE,
} from '@/tests/support/importSamples';

import { importContent, importMap } from './importHelpers';

const createChain = (topicCount) =>
  Array.from({ length: topicCount }, (_, depth) => `${' '.repeat(depth)}A`).join('\n');

describe.each([
  ['map.txt', TEXT_SAMPLE],
  ['map.md', MARKDOWN_SAMPLE],
  ['map.opml', OPML_SAMPLE],
  ['map.mm', FREEMIND_SAMPLE],
])('%s gives the same map', (fileName, sample) => {
  test.each([
    ['with CRLF', sample.replaceAll('\n', '\r\n')],
    ['with CR', sample.replaceAll('\n', '\r')],
    ['with a byte-order mark', `\uFEFF${sample}`],
    ['in UTF-16LE', Buffer.from(`\uFEFF${sample}`, 'utf16le')],
    ['in UTF-16BE', Buffer.from(`\uFEFF${sample}`, 'utf16le').swap16()],
    ['with blank lines', `\n${sample.replaceAll('\n', '\n\n \t\n')}`],
    ['with trailing spaces', sample.replaceAll('\n', '  \n')],
  ])('%s', async (title, content) => {
    expect(await importMap(fileName, content)).toEqual(await importMap(fileName, sample));
  });
});

test('follows the encoding that an XML file declares', async () => {
  const bytes = Buffer.from(OPML_SAMPLE.replace('UTF-8', 'ISO-8859-1'), 'latin1');
  expect((await importMap('map.opml', bytes)).lines).toContain('    Jalapeños');
});

test.each(['MAP.OPML', 'map.opml.txt', 'map.xml', 'map'])(
  'recognises OPML in a file named %s',
  async (fileName) => {
    expect((await importMap(fileName, OPML_SAMPLE)).topics).toHaveLength(5);
  },
);

describe('content that does not fit', () => {
  test('text past the limit continues in the note without splitting an emoji', async () => {
    const map = await importMap('map.txt', `Root\n\t${'a'.repeat(499)}🌱 end`);
    expect(map.topics[1]).toMatchObject({ text: 'a'.repeat(499), note: '<p>🌱 end</p>' });
    expect(map.changes).toEqual({ longText: 1 });
  });

  test('a long title is cut and the central topic keeps its text', async () => {
    const text = 'a'.repeat(200);
    expect(await importMap('map.txt', text)).toMatchObject({
      title: 'a'.repeat(120),
      lines: [text],
      changes: { longTitle: 1 },
    });
  });

  test('the eleventh link moves into the note', async () => {
    const links = Array.from({ length: 11 }, (_, index) => `https://example.com/${index}`);
    const { topics } = await importMap('map.md', `# A\n${links.map((link) => `<${link}>\n`).join('')}`);
    expect(topics[0]).toMatchObject({ links: links.slice(0, 10), note: '<p>https://example.com/10</p>' });
  });

  test('a long connection label is cut and kept whole in the note', async () => {
    const label = 'a'.repeat(61);
    const map = await importMap(
      'map.mm',
      `<map><node><arrowlink DESTINATION="a" MIDDLE_LABEL="${label}"/><node ID="a"/></node></map>`,
    );
    expect(map.connections[0].label).toHaveLength(60);
    expect(map.topics[0].note).toBe(`<p>${label}</p>`);
  });

  test('the summary names each change with its count', () => {
    expect(summarizeChanges({ image: 2, sheet: 1 })).toMatchObject([
      { title: '1 further sheet', outcome: 'changed' },
      { title: '2 pictures', outcome: 'omitted' },
    ]);
  });
});

test('a map at the topic limit is imported', async () => {
  const { topics } = await importMap('map.txt', `Root${'\n\tA'.repeat(LIMITS.topicsPerMap - 1)}`);
  expect(topics).toHaveLength(LIMITS.topicsPerMap);
});

test('a map at the depth limit is imported', async () => {
  const { topics } = await importMap('map.txt', createChain(LIMITS.topicDepth + 1));
  expect(topics.at(-1).depth).toBe(LIMITS.topicDepth);
});

async function createPasswordProtectedArchive() {
  const archive = await createArchive({ 'content.json': XMIND_JSON_SAMPLE });
  const centralDirectoryFlagsOffset = archive.indexOf('PK\x01\x02') + 8;
  archive[centralDirectoryFlagsOffset] |= 1;
  return archive;
}

async function createZipBomb(declaredSize: number) {
  const archive = await createArchive({ 'content.json': Buffer.alloc(LIMITS.importSizeBytes + 1) });
  const centralDirectorySizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(declaredSize, centralDirectorySizeOffset);
  return archive;
}

const DEEP_XMIND_JSON = `[{"rootTopic":${'{"children":{"attached":['.repeat(50_000)}{}${']}}'.repeat(50_000)}}]`;

test.each([
  ['empty', 'a file of no bytes', 'map.xmind', () => ''],
  ['empty', 'a blank file', 'map.txt', () => ' \r\n'],
  ['empty', 'a map without nodes', 'map.mm', () => '<map/>'],
  ['damaged', 'truncated XML', 'map.mm', () => FREEMIND_SAMPLE.slice(0, 400)],
  ['damaged', 'an unclosed node', 'map.mm', () => FREEMIND_SAMPLE.replace('</node>', '')],
  ['damaged', 'an .xmind that is not an archive', 'map.xmind', () => 'Hello'],
  [
    'damaged',
    'a truncated archive',
    'map.xmind',
    async () => (await createArchive({ 'content.json': XMIND_JSON_SAMPLE })).subarray(0, 99),
  ],
  ['damaged', 'invalid JSON', 'map.mind', () => createArchive({ 'map.json': '{"root":' })],
  ['encrypted', 'a password-protected archive', 'map.xmind', createPasswordProtectedArchive],
  [
    'encrypted',
    'an encrypted Xmind file',
    'map.xmind',
    () =>
      createArchive({
        'manifest.json': '{"file-entries":{"content.json":{"encryption-data":{}}}}',
        'content.json': '?',
      }),
  ],
  ['encrypted', 'an encrypted FreeMind map', 'map.mm', () => '<map><node ENCRYPTED_CONTENT="abc"/></map>'],
  ['unknownFormat', 'a PDF', 'map.pdf', () => '%PDF-1.7'],
  [
    'unknownFormat',
    'another kind of archive',
    'map.xmind',
    () => createArchive({ 'word/document.xml': '<a/>' }),
  ],
  [
    'unknownFormat',
    'an OpenDocument file',
    'map.odt',
    () => createArchive({ 'content.xml': '<office:document-content/>' }),
  ],
  ['unknownFormat', 'another kind of XML', 'map.opml', () => '<html><body/></html>'],
  ['unknownEncoding', 'undeclared Latin-1', 'map.txt', () => Buffer.from(TEXT_SAMPLE, 'latin1')],
  ['fileTooLarge', 'a file past the size limit', 'map.txt', () => Buffer.alloc(LIMITS.importSizeBytes + 1)],
  ['contentTooLarge', 'a ZIP bomb', 'map.xmind', () => createZipBomb(LIMITS.importSizeBytes + 1)],
  ['contentTooLarge', 'a ZIP bomb that understates its size', 'map.xmind', () => createZipBomb(100)],
  [
    'tooManyTopics',
    'a map that the added root takes past the limit',
    'map.txt',
    () => 'A\n'.repeat(LIMITS.topicsPerMap),
  ],
  [
    'tooManyTopics',
    'a million nodes',
    'map.mm',
    () => `<map><node>${'<node/>'.repeat(1_000_000)}</node></map>`,
  ],
  ['tooDeep', 'an outline one level too deep', 'map.txt', () => createChain(LIMITS.topicDepth + 2)],
  ['tooDeep', 'very deep XML', 'map.mm', () => `<map>${'<node>'.repeat(100_000)}`],
  ['tooDeep', 'very deep JSON', 'map.xmind', () => createArchive({ 'content.json': DEEP_XMIND_JSON })],
  ['noteTooLong', 'a note past the limit', 'map.md', () => `# A\n> ${'a'.repeat(LIMITS.noteLength)}`],
])('refuses as %s: %s', async (failure, title, fileName, createContent) => {
  expect(await importContent(fileName, await createContent())).toEqual({
    ok: false,
    message: IMPORT_FAILURE_MESSAGES[failure],
  });
});
