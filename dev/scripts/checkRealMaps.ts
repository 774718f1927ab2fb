import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { populateMap } from '@/src/lib/model/commands/populateMap';
import { createId } from '@/src/lib/model/ids';
import { importMapFile, type ImportedMap } from '@/src/lib/model/import/importMapFile';
import { collapseWhitespace } from '@/src/lib/model/text';

const METRICS = [
  'topics',
  'maxDepth',
  'notes',
  'links',
  'connections',
  'sheets',
  'floating',
  'longestText',
] as const;
type Metric = (typeof METRICS)[number];

/** A null count means that the file can be read in more than one way. */
const countSchema = z.number().nullable();
const manifestSchema = z
  .array(z.looseObject({ file: z.string(), rootText: z.string(), probes: z.array(z.string()) }))
  .nonempty();
type ManifestEntry = z.output<typeof manifestSchema>[number];

const SUMMARY_HELPERS = "a summary's two empty helper nodes are not topics";

/** Where the importer is right to differ from the manifest: our count minus the manifest's, and why. */
const EXPECTED_DIFFERENCES: Record<string, Partial<Record<Metric, [difference: number, reason: string]>>> = {
  'freeplane-functions.mm': {
    topics: [-2, SUMMARY_HELPERS],
    notes: [5, 'details, attributes, an equation and a menu link move into notes'],
    links: [
      -1,
      'a menu link moves into the note, a topic link becomes a connection, and a link in rich text is kept',
    ],
    connections: [-6, '7 arrows start and end at the same node, and a topic link becomes a connection'],
  },
  'freeplane-applications-ja.mm': {
    topics: [-2, SUMMARY_HELPERS],
    notes: [12, 'details and links to local files move into notes'],
    links: [9, 'web links inside rich text are kept as links'],
    connections: [-5, '5 arrows start and end at the same node'],
  },
  'freeplane-latex.mm': {
    notes: [4, 'the text of 4 long topics continues in their notes'],
    longestText: [-337, 'text is cut at 500 characters, counted before white space is collapsed'],
  },
  'xmind-2026-sample.xmind': { notes: [1, 'labels move into a note'] },
  'xmind-zen-sample.xmind': {
    notes: [1, 'a label moves into a note'],
    links: [-1, 'one link is an embedded file, reported as left out'],
  },
  'xmind-pro-sample.xmind': {
    notes: [2, 'a label and a link to a local file move into notes'],
    links: [-4, 'one is an embedded file, one is a local file, and 2 topic links become connections'],
    connections: [2, '2 topic links become connections'],
  },
  'xmind-operating-systems-zh.xmind': {
    connections: [-4, '4 relationships have an end that is not in the file'],
  },
  'includes-latin1.opml': {
    topics: [1, 'a central topic is added above the 3 top-level outlines'],
    maxDepth: [1, 'the added central topic is a level'],
    longestText: [21, "the added central topic holds the document's title"],
  },
};

function measureMap({ content: { topics, connections }, changes }: ImportedMap): Record<Metric, number> {
  return {
    topics: topics.length,
    maxDepth: Math.max(...topics.map(({ depth }) => depth)),
    notes: topics.filter(({ note }) => note).length,
    links: topics.flatMap(({ links = [] }) => links).length,
    connections: connections.length,
    sheets: 1 + (changes.sheet ?? 0),
    floating: changes.floatingTopic ?? 0,
    longestText: Math.max(...topics.map(({ text }) => [...collapseWhitespace(text)].length)),
  };
}

function findMismatches(entry: ManifestEntry, map: ImportedMap): string[] {
  const mismatches: string[] = [];
  const counts = measureMap(map);
  for (const metric of METRICS) {
    const manifestCount = countSchema.parse(entry[metric]);
    if (manifestCount === null) continue;
    const expected = manifestCount + (EXPECTED_DIFFERENCES[entry.file]?.[metric]?.[0] ?? 0);
    if (counts[metric] !== expected) mismatches.push(`${metric}=${counts[metric]}, expected ${expected}`);
  }
  const texts = map.content.topics.map(({ text }) => collapseWhitespace(text));
  const rootText = texts[map.changes.addedRoot ? 1 : 0];
  if (rootText !== entry.rootText) mismatches.push(`rootText="${rootText}", expected "${entry.rootText}"`);
  for (const probe of entry.probes) {
    if (!texts.includes(probe)) mismatches.push(`no topic has the text "${probe}"`);
  }
  const creation = populateMap(map.content, createId);
  if (!creation.ok) mismatches.push(creation.message);
  return mismatches;
}

/** Prints the file's result and returns whether it passed. */
async function checkFile(directory: string, entry: ManifestEntry): Promise<boolean> {
  const result = await importMapFile(entry.file, await readFile(path.join(directory, entry.file)));
  const mismatches = result.ok ? findMismatches(entry, result.map) : [result.message];
  console.log(`${mismatches.length === 0 ? 'PASS' : 'FAIL'} ${entry.file}`);
  for (const [metric, [difference, reason]] of Object.entries(EXPECTED_DIFFERENCES[entry.file] ?? {})) {
    console.log(`     ${metric} ${difference > 0 ? '+' : ''}${difference}: ${reason}`);
  }
  mismatches.forEach((mismatch) => console.log(`     MISMATCH ${mismatch}`));
  return mismatches.length === 0;
}

/** Imports every file that DIRECTORY/manifest.json lists, and compares its counts and probe texts. */
async function checkDirectory(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('Usage: tsx dev/scripts/checkRealMaps.ts DIRECTORY');
  const manifest = manifestSchema.parse(
    JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8')),
  );
  let passCount = 0;
  for (const entry of manifest) passCount += Number(await checkFile(directory, entry));
  console.log(`${passCount} of ${manifest.length} files match the manifest`);
  if (passCount < manifest.length) process.exitCode = 1;
}

checkDirectory(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
