import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Divider } from '@/src/components/Card';
import { Chip } from '@/src/components/Chip';
import { EmptyState } from '@/src/components/EmptyState';
import { SearchField } from '@/src/components/SearchField';
import { Sheet } from '@/src/components/Sheet';
import { useEditor } from '@/src/lib/editor/editorContext';
import { useDocumentScan } from '@/src/lib/editor/useDocumentScan';
import { listAttachedItems, searchAttachedItems, type AttachedItem } from '@/src/lib/model/attachedItems';
import { SEARCH_DEBOUNCE_MS } from '@/src/lib/model/text';
import { useAssignees } from '@/src/lib/tasks/useAssignees';
import { useToday } from '@/src/lib/tasks/useToday';

import { AttachedItemRow } from './AttachedItemRow';
import { TabScrollView } from './TabScrollView';

const FILTERS = [
  { kind: null, label: 'All' },
  { kind: 'note', label: 'Notes' },
  { kind: 'links', label: 'Links' },
  { kind: 'task', label: 'Tasks' },
  { kind: 'files', label: 'Files' },
] as const;

function AttachedItemList({ items }: { items: AttachedItem[] }): ReactElement {
  const editor = useEditor();
  const assignees = useAssignees();
  const today = useToday();
  const [selectedKind, setSelectedKind] = useState<AttachedItem['kind'] | null>(null);
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const visibleItems = useMemo(
    () =>
      searchAttachedItems(
        items.filter(({ kind }) => selectedKind === null || kind === selectedKind),
        debouncedQuery,
      ),
    [items, selectedKind, debouncedQuery],
  );

  function openItem({ topic, kind }: AttachedItem): void {
    editor.goToTopic(topic.id);
    editor.openSheet({ kind: 'details', topicId: topic.id, tab: kind });
  }

  return (
    <>
      <SearchField
        label="Search everything attached"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.filters}
        >
          {FILTERS.map(({ kind, label }) => (
            <Chip
              key={label}
              label={label}
              selected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        // A new filter starts at the top of the list.
        key={`${selectedKind}/${debouncedQuery}`}
        data={visibleItems}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <AttachedItemRow item={item} assignees={assignees} today={today} onPress={() => openItem(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText tone="secondary" style={styles.noMatches}>
            Nothing matches. Try another word or filter.
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

export function AttachedItemsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const items = useDocumentScan(useEditor().document, listAttachedItems);
  return (
    <Sheet title="Everything attached" size="full" onClose={onClose}>
      {items.length > 0 ? (
        <AttachedItemList items={items} />
      ) : (
        <TabScrollView>
          <EmptyState
            headline="Nothing attached yet"
            accentSuffix="yet"
            message="Every note, link, task and file on this map shows up here."
            action={{ label: 'Back to the map', onPress: onClose }}
          />
        </TabScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xl },
  noMatches: { padding: spacing.lg },
});
