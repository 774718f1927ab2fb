import type { BranchData } from '../branchData';
import { canEditContent, type Role } from '../mapInfo';

/**
 * Adapts a copied branch to the map it is pasted into: its top topic returns to automatic layout,
 * no topic becomes a slide, and assignees who cannot edit that map are cleared.
 */
export function prepareCopy(data: BranchData, targetRoles: Record<string, Role>): BranchData {
  const topics = data.topics.map(({ slideOrder, side, task, ...topic }) => ({
    ...topic,
    ...(topic.depth === 0 && { x: 0, y: 0 }),
    task:
      task?.assigneeId && !canEditContent(targetRoles[task.assigneeId])
        ? { ...task, assigneeId: null }
        : task,
  }));
  return { topics, connections: data.connections };
}
