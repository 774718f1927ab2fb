import type { ReactElement } from 'react';

import { Card } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { formatFullDueDate, isTaskOverdue } from '@/src/lib/model/dueDates';
import type { Task } from '@/src/lib/model/records';
import { PRIORITY_LABELS } from '@/src/lib/model/taskPriority';
import { getAssigneeLabel, useAssignees } from '@/src/lib/tasks/useAssignees';
import { useToday } from '@/src/lib/tasks/useToday';

/** A task as a viewer sees it. */
export function TaskSummary({ task }: { task: Task }): ReactElement {
  const today = useToday();
  const assignees = useAssignees();
  const isOverdue = isTaskOverdue(task, today);
  return (
    <Card>
      <ListRow
        icon={task.done ? 'checkmark-circle' : 'hourglass-outline'}
        title={task.done ? 'Done' : 'Not done yet'}
        caption="Status"
        tone={task.done ? 'accent' : 'primary'}
      />
      <ListRow
        icon="calendar-outline"
        title={task.dueDate === null ? 'No date' : formatFullDueDate(task.dueDate, today)}
        caption={isOverdue ? 'Overdue' : 'Due'}
        tone={isOverdue ? 'danger' : 'primary'}
      />
      <ListRow icon="flag-outline" title={PRIORITY_LABELS[task.priority]} caption="Priority" />
      <ListRow
        icon="person-outline"
        title={getAssigneeLabel(assignees, task.assigneeId)}
        caption="Assignee"
      />
    </Card>
  );
}
