import {
  createArchive,
  FREEMIND_SAMPLE,
  MARKDOWN_SAMPLE,
  OPML_SAMPLE,
  XMIND_JSON_SAMPLE,
} from '@/tests/support/importSamples';

let importMapFile;

// Hermes has no Buffer. Loading the decoders without it selects the implementations that a phone runs.
beforeAll(() => {
  const { Buffer: NodeBuffer } = globalThis;
  globalThis.Buffer = undefined;
  ({ importMapFile } = jest.requireActual('@/src/lib/model/import/importMapFile'));
  globalThis.Buffer = NodeBuffer;
});

// The phone's Babel preset rewrites the parsers' classes and regular expressions, and Expo replaces TextDecoder.
test.each([
  ['map.md', () => Buffer.from(`\uFEFF${MARKDOWN_SAMPLE}`, 'utf16le'), '<p>Sow <b>early</b></p>'],
  [
    'map.opml',
    () => Buffer.from(OPML_SAMPLE.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
    '<p>Sow <b>early</b></p>',
  ],
  ['map.mm', () => Buffer.from(FREEMIND_SAMPLE), '<p>Sow <b>early</b></p>'],
  ['map.xmind', () => createArchive({ 'content.json': XMIND_JSON_SAMPLE }), '<p>Sow early</p>'],
])('imports %s as compiled for a phone', async (fileName, createBytes, expectedNote) => {
  const result = await importMapFile(fileName, new Uint8Array(await createBytes()));
  expect(result.map.content.topics[1]).toMatchObject({ text: 'Vegetables', note: expectedNote });
});
