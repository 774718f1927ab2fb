import type { MapDocument } from './mapDocument';
import type { Topic } from './records';

/** Fold state that applies on this device only, by topic id. It takes precedence over `collapsed`. */
export type FoldOverrides = ReadonlyMap<string, boolean>;

export const NO_FOLD_OVERRIDES: FoldOverrides = new Map();

export function isTopicFolded(topic: Topic, overrides: FoldOverrides): boolean {
  return overrides.get(topic.id) ?? topic.collapsed;
}

export function toggleFoldOverride(topic: Topic, overrides: FoldOverrides): FoldOverrides {
  return new Map(overrides).set(topic.id, !isTopicFolded(topic, overrides));
}

/** Returns overrides under which `topicId` is visible: `overrides` itself when it already is. */
export function unfoldAncestors(
  document: MapDocument,
  topicId: string,
  overrides: FoldOverrides,
): FoldOverrides {
  const foldedIds = document.getAncestorIds(topicId).filter((ancestorId) => {
    const ancestor = document.getTopic(ancestorId);
    return ancestor && isTopicFolded(ancestor, overrides);
  });
  return foldedIds.length === 0
    ? overrides
    : new Map([...overrides, ...foldedIds.map((id) => [id, false] as const)]);
}
