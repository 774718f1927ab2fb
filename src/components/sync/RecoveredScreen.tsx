import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { EmptyState } from '@/src/components/EmptyState';
import { Screen } from '@/src/components/Screen';
import { useRecoveredEdits, useSyncSummary } from '@/src/lib/mapSync/syncContext';

import { OverLimitMapCard } from './OverLimitMapCard';
import { RecoveredEditCard } from './RecoveredEditCard';

export function RecoveredScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const edits = useRecoveredEdits();
  const overLimitMaps = useSyncSummary((summary) => summary.overLimitMaps);
  const recoveredCount = useSyncSummary((summary) => summary.recoveredCount);
  if (recoveredCount === 0) {
    return (
      <Screen kind="stack" title="Recovered">
        <EmptyState
          headline="Nothing to recover"
          accentSuffix="recover"
          message="A change that can't be saved is kept here. Text that a teammate's edit replaced is under Recovered in that map's menu."
        />
      </Screen>
    );
  }
  return (
    <Screen kind="stack" title="Recovered" scrollable={false}>
      <FlashList
        data={[...overLimitMaps, ...edits]}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <AppText tone="secondary">Work that could not be saved is kept on this device.</AppText>
        }
        renderItem={({ item }) => (
          // The key resets a card's state when its cell is recycled.
          <View key={item.id} style={styles.item}>
            {'reason' in item ? <RecoveredEditCard edit={item} /> : <OverLimitMapCard map={item} />}
          </View>
        )}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: insets.bottom + spacing.xl,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.lg },
});
