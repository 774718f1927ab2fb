import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useBackHandler } from '@/src/lib/device/backHandler';
import { KEEP_FOCUS_PROPS } from '@/src/lib/device/continuousEntry';
import { useEditor } from '@/src/lib/editor/editorContext';
import { useMapSearch, type MapSearch } from '@/src/lib/editor/useMapSearch';
import type { MatchSource } from '@/src/lib/model/searchTopics';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { DockedPanel } from './DockedPanel';

const SOURCE_SUFFIXES: Record<MatchSource, string> = {
  text: '',
  note: ' · in the note',
  links: ' · in a link',
  task: ' · in the task',
  files: ' · in a file name',
  connection: ' · in a connection',
};

function describeSearch({ hasQuery, matches, matchIndex }: MapSearch): string {
  const match = matches[matchIndex];
  if (match) return `${matchIndex + 1} of ${matches.length}${SOURCE_SUFFIXES[match.source]}`;
  return hasQuery ? 'No matches' : 'Topics, notes, links, tasks, files';
}

export function SearchBar(): ReactElement {
  const { store } = useEditor();
  const search = useMapSearch();
  const closeSearch = (): void => store.setState({ isSearching: false });
  useBackHandler(closeSearch);
  const hasMatches = search.matches.length > 0;
  return (
    <DockedPanel>
      <SearchField
        label="Find in this map"
        autoFocus
        blurOnSubmit={false}
        value={search.query}
        onChangeText={search.setQuery}
        onSubmitEditing={() => search.stepMatch(1)}
        style={styles.field}
      />
      <View {...KEEP_FOCUS_PROPS} style={styles.actions}>
        <AppText variant="caption" tone="secondary" role="status" aria-live="polite" style={styles.status}>
          {describeSearch(search)}
        </AppText>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          disabled={!hasMatches}
          onPress={() => search.stepMatch(-1)}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          disabled={!hasMatches}
          onPress={() => search.stepMatch(1)}
        />
        <Button label="Done" variant="link" size="compact" onPress={closeSearch} style={styles.done} />
      </View>
    </DockedPanel>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 10, flexBasis: 260 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 320, flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1, paddingLeft: spacing.xs },
  done: { paddingHorizontal: spacing.sm },
});
