import type { BranchData, BranchTopic } from '@/src/lib/model/branchData';
import { buildDocument } from '@/src/lib/model/commands/populateMap';

/** Builds BranchData from lines indented by two spaces a level. `fieldsByText` adds fields to named topics. */
export function createBranchData(
  lines: string[],
  fieldsByText: Record<string, Partial<BranchTopic>> = {},
): BranchData {
  const topics = lines.map((line) => {
    const text = line.trimStart();
    return { text, depth: (line.length - text.length) / 2, ...fieldsByText[text] };
  });
  return { topics, connections: [] };
}

/** A document in which every topic but the root has its text as its id. */
export function createTestDocument(lines: string[], fieldsByText: Record<string, Partial<BranchTopic>> = {}) {
  const data = createBranchData(lines, fieldsByText);
  let index = 0;
  return buildDocument(data, () => data.topics[(index += 1)].text);
}

/** The inverse of createBranchData. */
export function getOutlineLines(document) {
  const lines = [];
  document.walkBranch('root', (topic, depth) => void lines.push('  '.repeat(depth) + topic.text));
  return lines;
}
