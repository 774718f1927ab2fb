import { formatDueDate, isTaskOverdue } from '../dueDates';
import type { MapDocument } from '../mapDocument';
import type { Topic } from '../records';
import { formatCount } from '../text';

export type BadgeKind = 'dueDate' | 'overdue' | 'progress' | 'note' | 'links' | 'files' | 'recovered';

export interface BadgeContent {
  kind: BadgeKind;
  /** Drawn after the icon. May be empty. */
  label: string;
  /** Read by screen readers. */
  description: string;
}

function createCountBadge(kind: BadgeKind, count: number, noun: string): BadgeContent {
  return { kind, label: count > 1 ? String(count) : '', description: formatCount(count, noun) };
}

/** `today` is a calendar date, "YYYY-MM-DD". */
export function listTopicBadges(document: MapDocument, topic: Topic, today: string): BadgeContent[] {
  const badges: BadgeContent[] = [];
  const task = document.getTask(topic.id);
  if (task?.dueDate && !task.done) {
    const label = formatDueDate(task.dueDate, today);
    badges.push(
      isTaskOverdue(task, today)
        ? { kind: 'overdue', label, description: `overdue, due ${label}` }
        : { kind: 'dueDate', label, description: `due ${label}` },
    );
  }
  // Branch totals cost a walk of the whole tree, which a map without tasks can skip.
  if (document.countRecords('tasks') > 0 && document.getChildIds(topic.id).length > 0) {
    const stats = document.getBranchStats(topic.id);
    const taskCount = stats.taskCount - (task ? 1 : 0);
    const doneCount = stats.doneTaskCount - (task?.done ? 1 : 0);
    if (taskCount > 0) {
      const description = `${doneCount} of ${taskCount} done`;
      badges.push({ kind: 'progress', label: `${doneCount}/${taskCount}`, description });
    }
  }
  if (topic.note !== '') badges.push({ kind: 'note', label: '', description: 'has a note' });
  if (topic.links.length > 0) badges.push(createCountBadge('links', topic.links.length, 'link'));
  const fileCount = topic.attachmentIds.length > 0 ? document.getAttachments(topic.id).length : 0;
  if (fileCount > 0) badges.push(createCountBadge('files', fileCount, 'file'));
  if (document.countRecords('recovered') > 0 && document.getRecoveredTexts(topic.id).length > 0) {
    badges.push({ kind: 'recovered', label: '2 versions', description: 'has two versions' });
  }
  return badges;
}
