import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Badge } from '@/src/components/Badge';
import { useTabBarClearance } from '@/src/components/Screen';
import { getTaskKey, groupMyTasks, type TaskGroup } from '@/src/lib/model/myTasks';
import type { ListedTask } from '@/src/lib/tasks/useMyTasks';
import { useToday } from '@/src/lib/tasks/useToday';

import { MyTaskRow } from './MyTaskRow';

/** A group's heading has no `task`. */
interface ListEntry {
  group: TaskGroup<ListedTask>;
  task?: ListedTask;
}

function GroupHeading({ group }: { group: TaskGroup<ListedTask> }): ReactElement {
  return (
    <View
      accessible
      role="heading"
      aria-label={`${group.name}, ${group.tasks.length}`}
      style={styles.heading}
    >
      <AppText variant="section" tone={group.name === 'Overdue' ? 'danger' : 'primary'}>
        {group.name}
      </AppText>
      <Badge label={String(group.tasks.length)} />
    </View>
  );
}

export function MyTaskList({ tasks }: { tasks: ListedTask[] }): ReactElement {
  const today = useToday();
  const paddingBottom = useTabBarClearance();
  const entries = useMemo(
    () =>
      groupMyTasks(tasks, today).flatMap((group): ListEntry[] => [
        { group },
        ...group.tasks.map((task) => ({ group, task })),
      ]),
    [tasks, today],
  );
  return (
    <FlashList
      data={entries}
      keyExtractor={({ group, task }) => (task ? getTaskKey(task.mapId, task.topicId) : group.name)}
      getItemType={({ task }) => (task ? 'task' : 'heading')}
      renderItem={({ item: { group, task } }) =>
        task ? (
          <MyTaskRow
            {...task}
            today={today}
            isFirst={task === group.tasks[0]}
            isLast={task === group.tasks.at(-1)}
          />
        ) : (
          <GroupHeading group={group} />
        )
      }
      // Otherwise the list would scroll after a ticked task to the Done group.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
