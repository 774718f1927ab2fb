import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { typography } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { formatDueDate } from '@/src/lib/model/dueDates';
import { getTaskGroupName } from '@/src/lib/model/myTasks';
import type { Task } from '@/src/lib/model/records';

const GROUP_TONES = { Overdue: 'danger', Today: 'accent', Upcoming: 'secondary', Done: 'secondary' } as const;

interface DueDateLabelProps {
  task: Pick<Task, 'done' | 'dueDate'>;
  today: string;
}

export function DueDateLabel({ task, today }: DueDateLabelProps): ReactElement {
  return (
    <AppText variant="label" tone={GROUP_TONES[getTaskGroupName(task, today)]} style={styles.label}>
      {formatDueDate(task.dueDate, today)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: typography.caption.fontSize },
});
