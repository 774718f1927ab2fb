import { FlashList } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { spacing } from '@/constants/tokens';
import { useUserId } from '@/src/lib/account/session';
import { useCreateMap } from '@/src/lib/maps/useCreateMap';
import { useMapActions } from '@/src/lib/maps/useMapActions';
import { useMaps, useServerMaps } from '@/src/lib/maps/useMaps';
import { useMapSortOrder } from '@/src/lib/maps/useMapSortOrder';
import { searchMaps, sortMaps } from '@/src/lib/model/mapList';
import { SEARCH_DEBOUNCE_MS } from '@/src/lib/model/text';
import { useServerMinute } from '@/src/lib/plans/serverClock';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen, useTabBarClearance } from '../Screen';
import { SearchField } from '../SearchField';
import { SkeletonRows } from '../SkeletonRows';
import { OfflineBanner } from '../sync/OfflineBanner';
import { EmptyMapList } from './EmptyMapList';
import { MapListControls } from './MapListControls';
import { MyMapRow } from './MyMapRow';
import { RecoveredNotice } from './RecoveredNotice';

export function MyMapsScreen(): ReactElement {
  const userId = useUserId();
  const navigation = useNavigation();
  const maps = useMaps();
  const { data: serverMaps, status } = useServerMaps();
  const createMap = useCreateMap();
  const now = useServerMinute();
  const paddingBottom = useTabBarClearance();
  const [sortOrder, setSortOrder] = useMapSortOrder();
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const sortedMaps = useMemo(() => sortMaps(maps, sortOrder), [maps, sortOrder]);
  const shownMaps = useMemo(() => searchMaps(sortedMaps, query, userId), [sortedMaps, query, userId]);

  const actions = useMapActions();
  const actionsRef = useRef(actions);
  useEffect(() => {
    actionsRef.current = actions;
  });

  function createEmptyMap(): void {
    // The second tap of a double tap can arrive after the editor has been pushed.
    if (navigation.isFocused()) void createMap();
  }

  const isLoading = !serverMaps && status === 'connecting';
  const isEmpty = maps.length === 0;
  const notices = (
    <>
      <OfflineBanner />
      <RecoveredNotice />
    </>
  );
  return (
    <Screen
      kind="tab"
      title="My Maps"
      scrollable={isEmpty}
      headerAction={
        <Button
          label="New map"
          icon="add"
          variant="outline"
          size="pill"
          disabled={isLoading}
          style={styles.newMapButton}
          onPress={createEmptyMap}
        />
      }
    >
      {isEmpty ? (
        <>
          {notices}
          {isLoading ? (
            <SkeletonRows label="Loading your maps" />
          ) : (
            <EmptyMapList isUnreachable={!serverMaps} onCreate={createEmptyMap} />
          )}
        </>
      ) : (
        <FlashList
          data={shownMaps}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <MyMapRow map={item} now={now} actionsRef={actionsRef} />}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {notices}
              <SearchField label="Search maps" value={searchText} onChangeText={setSearchText} />
              <MapListControls sortOrder={sortOrder} onSortOrderChange={setSortOrder} />
            </View>
          }
          ListEmptyComponent={
            <View style={styles.noResults}>
              <EmptyState
                headline="No maps match"
                accentSuffix="match"
                message="Try another word from the title, or the owner's name."
              />
            </View>
          }
          // By default the list would scroll after a row that sorting moves.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text the label wraps, which leaves width for the screen's title.
  newMapButton: { maxWidth: 134 },
  listHeader: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  noResults: { paddingHorizontal: spacing.gutter },
});
