import { refuseCommand, type CommandResult } from '../commandResult';
import type { MapDocument } from '../mapDocument';
import { ROOT_TOPIC_ID } from '../records';
import { moveTopic } from './moveTopic';
import { getPlacementAfter } from './placement';

type VerticalDirection = 'up' | 'down';

export function getAdjacentSiblingId(
  document: MapDocument,
  topicId: string,
  direction: VerticalDirection,
): string | undefined {
  const parentId = document.getParentId(topicId);
  if (parentId === null) return undefined;
  const siblingIds = document.getChildIds(parentId);
  return siblingIds[document.getSiblingIndex(topicId) + (direction === 'up' ? -1 : 1)];
}

/** Moves a topic past its adjacent sibling. */
export function shiftTopic(
  document: MapDocument,
  topicId: string,
  direction: VerticalDirection,
): CommandResult {
  const parentId = document.getParentId(topicId);
  const siblingId = getAdjacentSiblingId(document, topicId, direction);
  if (parentId === null || siblingId === undefined)
    return refuseCommand(`This topic can't move further ${direction}.`);
  return moveTopic(document, topicId, { parentId, index: document.getSiblingIndex(siblingId) });
}

/** Makes a topic the last child of the sibling above it. */
export function indentTopic(document: MapDocument, topicId: string): CommandResult {
  const parentId = getAdjacentSiblingId(document, topicId, 'up');
  if (parentId === undefined) return refuseCommand('There is no topic above this one to move under.');
  return moveTopic(document, topicId, { parentId });
}

/** Makes a topic the next sibling of its parent. */
export function outdentTopic(document: MapDocument, topicId: string): CommandResult {
  const placement = getPlacementAfter(document, document.getParentId(topicId) ?? ROOT_TOPIC_ID);
  return placement
    ? moveTopic(document, topicId, placement)
    : refuseCommand('This topic is already a main branch.');
}

/** Moves a main branch to the other side of the root. */
export function switchBranchSide(document: MapDocument, topicId: string): CommandResult {
  const side = document.getBranchSide(topicId) === 'left' ? 'right' : 'left';
  const index = document.getChildIds(ROOT_TOPIC_ID).indexOf(topicId);
  if (index < 0) return refuseCommand('Only a main branch can change sides.');
  return moveTopic(document, topicId, { parentId: ROOT_TOPIC_ID, index, side });
}
