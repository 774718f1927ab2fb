import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOwnedMapCount } from '@/src/lib/maps/useMaps';
import { MAP_SORT_ORDERS, type MapSortOrder } from '@/src/lib/model/mapList';
import { formatMapUsage } from '@/src/lib/model/plans';
import { showMenu } from '@/src/lib/overlays/dialogs';
import { usePlanStatus } from '@/src/lib/plans/usePlanStatus';

import { AppText } from '../AppText';
import { Chip, ChipRow } from '../Chip';

const SORT_LABELS: Record<MapSortOrder, string> = { recent: 'Recent', title: 'Title' };

interface MapListControlsProps {
  sortOrder: MapSortOrder;
  onSortOrderChange: (sortOrder: MapSortOrder) => void;
}

export function MapListControls({ sortOrder, onSortOrderChange }: MapListControlsProps): ReactElement {
  const plan = usePlanStatus()?.plan;
  const ownedMapCount = useOwnedMapCount();

  function showSortMenu(): void {
    showMenu({
      title: 'Sort by',
      items: MAP_SORT_ORDERS.map((order) => ({
        label: SORT_LABELS[order],
        selected: order === sortOrder,
        onPress: () => onSortOrderChange(order),
      })),
    });
  }

  return (
    <ChipRow>
      <Chip
        icon="swap-vertical"
        label={SORT_LABELS[sortOrder]}
        aria-label={`Sort by: ${SORT_LABELS[sortOrder]}`}
        onPress={showSortMenu}
      />
      <Chip icon="download-outline" label="Import" onPress={() => router.navigate('/import')} />
      {plan === 'basic' && (
        <AppText variant="caption" tone="secondary" style={styles.usage}>
          {formatMapUsage(plan, ownedMapCount)} on Basic
        </AppText>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  usage: { marginLeft: 'auto' },
});
