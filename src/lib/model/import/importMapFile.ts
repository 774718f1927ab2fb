import { LIMITS } from '@/constants/limits';

import type { BranchData } from '../branchData';
import type { CommandRefusal } from '../commandResult';
import { DEFAULT_MAP_TITLE } from '../mapInfo';
import { deriveMapTitle } from '../mapTitle';
import { addOutlineTopics } from '../outline/readOutline';
import { collapseWhitespace, truncateText } from '../text';
import { isArchive, openArchive } from './archive';
import { decodeText } from './decodeText';
import type { ChangeCounts } from './importChanges';
import { convertToRefusal, ImportError } from './importError';
import { MapBuilder } from './mapBuilder';
import { readFreeMind } from './readFreeMind';
import { readMindMeister } from './readMindMeister';
import { readOpml } from './readOpml';
import { readXmind } from './readXmind';
import { parseXml } from './xml';

export interface ImportedMap {
  title: string;
  /** Has exactly one topic of depth 0, and is within every limit. */
  content: BranchData;
  changes: ChangeCounts;
}

type ImportResult = { ok: true; map: ImportedMap } | CommandRefusal;

type Container = 'archive' | 'xml' | 'markdown' | 'text';

const CONTAINERS_BY_EXTENSION: Record<string, Container> = {
  '.xmind': 'archive',
  '.mind': 'archive',
  '.mm': 'xml',
  '.opml': 'xml',
  '.xml': 'xml',
  '.md': 'markdown',
  '.markdown': 'markdown',
  '.txt': 'text',
  '': 'text',
};
const FILE_EXTENSION = /\.[a-z\d]+$/i;
const XML_START = /^\s*<(?:\?xml|opml|map)\s+version/;

async function readArchive(bytes: Uint8Array, builder: MapBuilder): Promise<void> {
  const readEntry = await openArchive(bytes);
  const mindMeisterJson = await readEntry('map.json');
  if (mindMeisterJson === undefined) await readXmind(readEntry, builder);
  else readMindMeister(mindMeisterJson, builder);
}

function readXml(text: string, builder: MapBuilder): void {
  const [root, ...otherRoots] = parseXml(text, builder.changes).children;
  if (root?.name !== 'map' && root?.name !== 'opml') throw new ImportError('unknownFormat');
  if (otherRoots.length > 0) throw new ImportError('damaged');
  if (root.name === 'map') readFreeMind(root, builder);
  else readOpml(root, builder);
}

/** The content takes precedence over the extension, because mail and chat apps rename files. */
async function readFile(fileName: string, bytes: Uint8Array, builder: MapBuilder): Promise<void> {
  if (bytes.length > LIMITS.importSizeBytes) throw new ImportError('fileTooLarge');
  if (bytes.length === 0) throw new ImportError('empty');
  if (isArchive(bytes)) return readArchive(bytes, builder);

  const container = CONTAINERS_BY_EXTENSION[FILE_EXTENSION.exec(fileName)?.[0].toLowerCase() ?? ''];
  if (!container) throw new ImportError('unknownFormat');
  if (container === 'archive') throw new ImportError('damaged');
  const text = decodeText(bytes);
  if (text.trim() === '') throw new ImportError('empty');
  if (container === 'xml' || XML_START.test(text)) readXml(text, builder);
  else addOutlineTopics(text, builder, container === 'markdown');
}

function addRootTopic({ topics, connections }: BranchData, text: string): BranchData {
  if (topics.length >= LIMITS.topicsPerMap) throw new ImportError('tooManyTopics');
  if (topics.some(({ depth }) => depth >= LIMITS.topicDepth)) throw new ImportError('tooDeep');
  return {
    topics: [
      { text: truncateText(text, LIMITS.topicTextLength), depth: 0 },
      ...topics.map((topic) => ({ ...topic, depth: topic.depth + 1 })),
    ],
    connections: connections.map(({ fromIndex, toIndex, label }) => ({
      fromIndex: fromIndex + 1,
      toIndex: toIndex + 1,
      label,
    })),
  };
}

function buildMap(fileName: string, builder: MapBuilder): ImportedMap {
  if (builder.isEmpty) throw new ImportError('empty');
  const data = builder.build();
  const topLevelTopics = data.topics.filter(({ depth }) => depth === 0);
  const root = topLevelTopics.length === 1 ? topLevelTopics[0] : undefined;
  const fullTitle =
    [root?.text ?? '', builder.title, fileName.replace(FILE_EXTENSION, '')]
      .map(collapseWhitespace)
      .find(Boolean) ?? DEFAULT_MAP_TITLE;

  if (fullTitle.length > LIMITS.titleLength) builder.changes.record('longTitle');
  // A folded central topic would open as an empty map.
  if (root) delete root.collapsed;
  else builder.changes.record('addedRoot', topLevelTopics.length);
  return {
    title: deriveMapTitle(fullTitle),
    content: root ? data : addRootTopic(data, fullTitle),
    changes: builder.changes.counts,
  };
}

/** Reads a mind map or outline file. It uses only `bytes`: nothing is fetched and nothing is stored. */
export async function importMapFile(fileName: string, bytes: Uint8Array): Promise<ImportResult> {
  const builder = new MapBuilder();
  try {
    await readFile(fileName, bytes, builder);
    return { ok: true, map: buildMap(fileName, builder) };
  } catch (error) {
    return convertToRefusal(error);
  }
}
