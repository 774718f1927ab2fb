import { importMapFile } from '@/src/lib/model/import/importMapFile';

export function importContent(fileName: string, content: string | Uint8Array) {
  return importMapFile(fileName, new Uint8Array(Buffer.from(content)));
}

/** Throws when the file is refused. */
export async function importMap(fileName: string, content: string | Uint8Array) {
  const result = await importContent(fileName, content);
  if (!result.ok) throw new Error(result.message);
  const { title, changes, content: data } = result.map;
  return { title, changes, ...data, lines: formatLines(data.topics) };
}

export function formatLines(topics) {
  return topics.map(({ text, depth }) => '  '.repeat(depth) + text);
}
