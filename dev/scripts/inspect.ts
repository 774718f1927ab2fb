import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { summarizeChanges } from '@/src/lib/model/import/importChanges';
import { importMapFile, type ImportedMap } from '@/src/lib/model/import/importMapFile';

/** `from` and `to` are indexes into `topics`. */
function describeMap({ title, content, changes }: ImportedMap): object {
  return {
    title,
    topics: content.topics.map(({ text, depth, note = '', links = [], ...otherFields }) => ({
      text,
      depth,
      note,
      links,
      ...otherFields,
    })),
    connections: content.connections.map(({ fromIndex, toIndex, label }) => ({
      from: fromIndex,
      to: toIndex,
      label,
    })),
    summary: summarizeChanges(changes),
  };
}

async function inspectFile(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error('Usage: npm run -s inspect -- FILE');
  // npm runs scripts in the package's root, and sets INIT_CWD to the caller's directory.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath));
  const result = await importMapFile(path.basename(filePath), bytes);
  if (!result.ok) throw new Error(`${filePath}: ${result.message}`);
  console.log(JSON.stringify(describeMap(result.map), null, 2));
}

inspectFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
