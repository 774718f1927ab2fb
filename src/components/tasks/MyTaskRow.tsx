import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Touchable } from '@/src/components/Touchable';
import { useOpenMap } from '@/src/lib/maps/useOpenMap';
import { RECORD_DEFAULTS } from '@/src/lib/model/records';
import { PRIORITY_LABELS } from '@/src/lib/model/taskPriority';
import { getTopicLabel } from '@/src/lib/model/text';
import type { ListedTask } from '@/src/lib/tasks/useMyTasks';
import { useTaskToggle } from '@/src/lib/tasks/useTaskToggle';

import { DueDateLabel } from './DueDateLabel';
import { TaskCheckmark } from './TaskCheckmark';

interface MyTaskRowProps extends ListedTask {
  today: string;
  /** The list is virtualised, so each row draws its own part of the group's card. */
  isFirst: boolean;
  isLast: boolean;
}

/** Takes the task's fields as props, so that a refreshed list re-renders only the rows that changed. */
export const MyTaskRow = memo(function MyTaskRow({
  today,
  isFirst,
  isLast,
  ...task
}: MyTaskRowProps): ReactElement {
  const openMap = useOpenMap();
  const toggleTask = useTaskToggle();
  const { mapId, mapTitle, topicId, priority, done } = task;
  const title = getTopicLabel(task.topicText);
  const hasDefaultPriority = priority === RECORD_DEFAULTS.tasks.priority;
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        onPress={() => toggleTask(task)}
        style={styles.checkbox}
      >
        <TaskCheckmark done={done} />
      </Touchable>
      <Touchable
        accessibilityHint="Opens the topic on its map"
        onPress={() => void openMap(mapId, topicId)}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {hasDefaultPriority ? mapTitle : `${mapTitle} · ${PRIORITY_LABELS[priority]}`}
          </AppText>
        </View>
        <DueDateLabel task={task} today={today} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.largeCard,
    borderTopRightRadius: radii.largeCard,
  },
  lastRow: { borderBottomLeftRadius: radii.largeCard, borderBottomRightRadius: radii.largeCard },
  checkbox: { width: sizes.control, alignItems: 'center', justifyContent: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  // With large text, the date no longer fits beside this basis and wraps below it.
  texts: { flexGrow: 1, flexBasis: '65%' },
});
