import { useProfile } from '@/src/lib/account/useProfile';
import { useCanEdit, useEditor, useSessionStatus } from '@/src/lib/editor/editorContext';
import { canEditContent } from '@/src/lib/model/mapInfo';
import { getMemberColor } from '@/src/lib/model/people';
import { useMembers } from '@/src/lib/sharing/useMembers';

export interface Assignee {
  userId: string;
  name: string;
  /** `name`, with "(you)" for the current user. */
  label: string;
  color: string;
}

/** The open map's owner and editors, the current user first. */
export function useAssignees(): Assignee[] {
  const { mapId, userId: currentUserId } = useEditor();
  const canEdit = useCanEdit();
  const memberIds = useSessionStatus(({ map }) => map?.memberIds) ?? [];
  const teammates = useMembers(mapId).filter(
    ({ userId, role }) => userId !== currentUserId && canEditContent(role),
  );
  // From the profile, because a map created offline has no member documents yet.
  const currentUser = { userId: currentUserId, displayName: useProfile()?.displayName ?? '' };
  return (canEdit ? [currentUser, ...teammates] : teammates).map(({ userId, displayName }) => ({
    userId,
    name: displayName,
    label: userId === currentUserId ? `${displayName} (you)` : displayName,
    color: getMemberColor(userId, memberIds, currentUserId),
  }));
}

export function getAssigneeLabel(assignees: Assignee[], assigneeId: string | null): string {
  if (assigneeId === null) return 'Unassigned';
  return assignees.find(({ userId }) => userId === assigneeId)?.label ?? 'Someone else';
}
