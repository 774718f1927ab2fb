import type { BranchData } from '../branchData';
import type { Role } from '../mapInfo';
import { restrictAssignees } from './restrictAssignees';

/**
 * Adapts a copied branch to the map it is pasted into: its top topic returns to automatic layout,
 * no topic becomes a slide, and assignees who cannot edit that map are cleared.
 */
export function prepareCopy(data: BranchData, targetRoles: Record<string, Role>): BranchData {
  const topics = data.topics.map(({ slideOrder, side, ...topic }) => ({
    ...topic,
    ...(topic.depth === 0 && { x: 0, y: 0 }),
  }));
  return restrictAssignees({ ...data, topics }, targetRoles);
}
