import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRASH_RETENTION_DAYS } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { deleteMapPermanently, restoreMap } from '@/src/lib/maps/trashActions';
import { useServerMaps } from '@/src/lib/maps/useMaps';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import { sortMaps } from '@/src/lib/model/mapList';
import { formatCount } from '@/src/lib/model/text';
import { getTrashDaysLeft } from '@/src/lib/model/trash';
import { showMenu } from '@/src/lib/overlays/dialogs';
import { useServerMinute } from '@/src/lib/plans/serverClock';

import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Screen } from '../Screen';
import { SkeletonRows } from '../SkeletonRows';
import { OfflineBanner } from '../sync/OfflineBanner';
import { MapRow } from './MapRow';

function showTrashMenu(map: MapInfo): void {
  showMenu({
    title: map.title,
    items: [
      {
        label: 'Restore',
        caption: 'Comes back with its members, unpublished',
        icon: 'arrow-undo-outline',
        onPress: () => restoreMap(map),
      },
      {
        label: 'Delete for good',
        icon: 'trash-outline',
        destructive: true,
        onPress: () => deleteMapPermanently(map),
      },
    ],
  });
}

export function TrashScreen(): ReactElement {
  const { data: maps } = useServerMaps();
  const now = useServerMinute();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const trashedMaps = maps?.filter((map) => map.deleted && getTrashDaysLeft(map, now) > 0);

  if (!trashedMaps?.length) {
    return (
      <Screen kind="stack" title="Trash">
        <OfflineBanner />
        {trashedMaps ? (
          <EmptyState
            illustration={<Icon name="trash-outline" size={48} tone="accent" />}
            headline="The Trash is empty"
            accentSuffix="empty"
            message={`A map you delete waits here for ${TRASH_RETENTION_DAYS} days, in case you want it back.`}
            action={{ label: 'Go to My Maps', onPress: () => router.dismissTo('/') }}
          />
        ) : (
          <SkeletonRows label="Loading the Trash" />
        )}
      </Screen>
    );
  }
  return (
    <Screen kind="stack" title="Trash" scrollable={false}>
      <FlashList
        data={sortMaps(trashedMaps, 'recent')}
        keyExtractor={({ id }) => id}
        renderItem={({ item: map }) => (
          <MapRow
            map={map}
            caption={`${formatCount(getTrashDaysLeft(map, now), 'day')} left to restore`}
            onPress={() => showTrashMenu(map)}
            onMenu={() => showTrashMenu(map)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <OfflineBanner />
            <AppText tone="secondary">
              Tap a map to restore it. After {TRASH_RETENTION_DAYS} days it is deleted for good.
            </AppText>
          </View>
        }
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
