import { isTopicFolded, type FoldOverrides } from './folding';
import type { MapDocument } from './mapDocument';
import { ROOT_TOPIC_ID, type Topic } from './records';

export interface OutlineRow {
  topic: Topic;
  depth: number;
  /** True when the topic has children and they are hidden. */
  isFolded: boolean;
}

/** A branch in depth-first order. Without `foldOverrides`, folding is ignored and every topic is listed. */
export function getOutlineRows(
  document: MapDocument,
  topTopicId = ROOT_TOPIC_ID,
  foldOverrides?: FoldOverrides,
): OutlineRow[] {
  const rows: OutlineRow[] = [];
  document.walkBranch(topTopicId, (topic, depth) => {
    const hasChildren = document.getChildIds(topic.id).length > 0;
    const isFolded = hasChildren && foldOverrides !== undefined && isTopicFolded(topic, foldOverrides);
    rows.push({ topic, depth, isFolded });
    return !isFolded;
  });
  return rows;
}
