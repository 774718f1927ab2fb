import fc from 'fast-check';

import { buildDocument } from '@/src/lib/model/commands/populateMap';
import { createId } from '@/src/lib/model/ids';
import { IMPORT_FAILURE_MESSAGES } from '@/src/lib/model/import/importError';
import * as samples from '@/tests/support/importSamples';

import { importContent } from './importHelpers';

const RUN_OPTIONS = { seed: 9, numRuns: 300 };
const INSERTIONS = [
  '',
  '<',
  '>',
  '"',
  '&',
  '\n',
  '\t',
  '[',
  '{',
  'null',
  '</node>',
  '<node>',
  '```',
  '> ',
  '- ',
];

const mutationsArbitrary = fc.array(
  fc.record({
    offset: fc.noBias(fc.nat(10_000)),
    deleteCount: fc.oneof(fc.nat(3), fc.nat(100)),
    insertion: fc.oneof(fc.constantFrom(...INSERTIONS), fc.uint8Array({ maxLength: 3 })),
  }),
  { minLength: 1, maxLength: 3 },
);

function applyMutations(content, mutations) {
  return mutations.reduce((bytes, { offset, deleteCount, insertion }) => {
    const start = offset % (bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, start),
      Buffer.from(insertion),
      bytes.subarray(start + deleteCount),
    ]);
  }, Buffer.from(content));
}

async function expectMapOrRefusal(fileName, content) {
  const result = await importContent(fileName, content);
  if (result.ok)
    expect(buildDocument(result.map.content, createId).topicCount).toBe(result.map.content.topics.length);
  else expect(Object.values(IMPORT_FAILURE_MESSAGES)).toContain(result.message);
}

function checkFiles(fileName, arbitrary, createContent) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (value) => expectMapOrRefusal(fileName, await createContent(value))),
    RUN_OPTIONS,
  );
}

test.each([
  ['map.mm', samples.FREEMIND_SAMPLE],
  ['map.opml', samples.OPML_SAMPLE],
  ['map.md', samples.MARKDOWN_SAMPLE],
  ['map.txt', samples.TEXT_SAMPLE],
])('a mutated %s gives a valid map or a refusal', (fileName, sample) =>
  checkFiles(fileName, mutationsArbitrary, (mutations) => applyMutations(sample, mutations)),
);

const JSON_ENTRIES = [
  ['map.xmind', 'content.json', samples.XMIND_JSON_SAMPLE],
  ['map.mind', 'map.json', samples.MINDMEISTER_SAMPLE],
];

describe.each([...JSON_ENTRIES, ['map.xmind', 'content.xml', samples.XMIND_XML_SAMPLE]])(
  '%s with %s',
  (fileName, entryPath, sample) => {
    test('a mutated entry gives a valid map or a refusal', () =>
      checkFiles(fileName, mutationsArbitrary, (mutations) =>
        samples.createArchive({ [entryPath]: applyMutations(sample, mutations) }, 'STORE'),
      ));

    test('a mutated archive gives a valid map or a refusal', async () => {
      const archive = await samples.createArchive({ [entryPath]: sample });
      await checkFiles(fileName, mutationsArbitrary, (mutations) => applyMutations(archive, mutations));
    });
  },
);

test.each(JSON_ENTRIES)(
  '%s with a value of another type in %s gives a valid map or a refusal',
  (fileName, entryPath, sample) =>
    checkFiles(
      fileName,
      fc.tuple(fc.nat(32), fc.jsonValue({ maxDepth: 2 })),
      ([targetIndex, replacement]) => {
        let valueIndex = -1;
        const mutated = JSON.parse(sample, (key, value) =>
          (valueIndex += 1) === targetIndex ? replacement : value,
        );
        return samples.createArchive({ [entryPath]: JSON.stringify(mutated) }, 'STORE');
      },
    ),
);
