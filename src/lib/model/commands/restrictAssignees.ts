import type { BranchData } from '../branchData';
import { canEditContent, type Role } from '../mapInfo';

/** Clears the assignees who cannot edit a map with `roles`, whose tasks firestore.rules would refuse. */
export function restrictAssignees(data: BranchData, roles: Record<string, Role>): BranchData {
  const topics = data.topics.map((topic) =>
    topic.task?.assigneeId && !canEditContent(roles[topic.task.assigneeId])
      ? { ...topic, task: { ...topic.task, assigneeId: null } }
      : topic,
  );
  return { ...data, topics };
}
