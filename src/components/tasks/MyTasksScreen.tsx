import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { EmptyState } from '@/src/components/EmptyState';
import { Notice } from '@/src/components/Notice';
import { RetryButton } from '@/src/components/RetryButton';
import { Screen } from '@/src/components/Screen';
import { SkeletonRows } from '@/src/components/SkeletonRows';
import { OfflineBanner } from '@/src/components/sync/OfflineBanner';
import { useSyncSummary } from '@/src/lib/mapSync/syncContext';
import { useMyTasks } from '@/src/lib/tasks/useMyTasks';

import { MyTaskList } from './MyTaskList';

export function MyTasksScreen(): ReactElement {
  const { tasks, hasFailed, isFetching, refreshTasks } = useMyTasks({ isPolling: useIsFocused() });
  const isOffline = useSyncSummary((summary) => summary.isOffline);
  const hasTasks = tasks !== undefined && tasks.length > 0;

  function renderContent(): ReactElement {
    if (hasTasks) return <MyTaskList tasks={tasks} />;
    if (tasks) {
      return (
        <EmptyState
          headline="No tasks yet"
          accentSuffix="yet"
          message="Tasks assigned to you on any map show up here. To add one, select a topic and tap Attach."
          action={{ label: 'Go to My Maps', onPress: () => router.navigate('/') }}
        />
      );
    }
    if (!hasFailed && !isOffline) return <SkeletonRows label="Loading your tasks" />;
    return (
      <EmptyState
        headline="Couldn't load your tasks"
        accentSuffix="your tasks"
        message="Check your connection. They load as soon as Offshoot can reach them."
        action={{ label: 'Try again', onPress: refreshTasks, busy: isFetching }}
      />
    );
  }

  return (
    <Screen kind="tab" title="My Tasks" scrollable={!hasTasks}>
      <View style={hasTasks && styles.banners}>
        <OfflineBanner />
        {tasks && hasFailed && !isOffline && (
          <Notice
            tone="warning"
            icon="alert-circle-outline"
            title="Couldn't refresh your tasks"
            message="This is the last list we had."
            action={<RetryButton busy={isFetching} onPress={refreshTasks} />}
          />
        )}
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: spacing.gutter },
});
