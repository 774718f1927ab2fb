import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { sizes, spacing } from '@/constants/tokens';
import { useEditor } from '@/src/lib/editor/editorContext';
import { useDocumentScan } from '@/src/lib/editor/useDocumentScan';
import { getOutlineRows, type OutlineRow } from '@/src/lib/model/outlineRows';
import type { Topic } from '@/src/lib/model/records';
import { getTopicLabel, normalizeForSearch, SEARCH_DEBOUNCE_MS } from '@/src/lib/model/text';

import { AppText } from '../AppText';
import { SearchField } from '../SearchField';
import { Touchable } from '../Touchable';
import { getOutlineIndent } from './outline/outlineIndent';

interface TopicPickerProps {
  onPick: (topic: Topic) => void;
  isDisabled?: (topic: Topic) => boolean;
  /** Gives the rows the checkbox role. */
  isChecked?: (topic: Topic) => boolean;
  renderTrailing?: (topic: Topic) => ReactNode;
}

function filterRows(rows: OutlineRow[], query: string): OutlineRow[] {
  const normalizedQuery = normalizeForSearch(query.trim());
  if (normalizedQuery === '') return rows;
  return rows
    .filter(({ topic }) => normalizeForSearch(topic.text).includes(normalizedQuery))
    .map((row) => ({ ...row, depth: 0 }));
}

/** A searchable, virtualised list of every topic of the open map. It fills its parent. */
export function TopicPicker({
  onPick,
  isDisabled,
  isChecked,
  renderTrailing,
}: TopicPickerProps): ReactElement {
  const allRows = useDocumentScan(useEditor().document, getOutlineRows);
  const [query, setQuery] = useState('');
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  const rows = useMemo(() => filterRows(allRows, debouncedQuery), [allRows, debouncedQuery]);
  return (
    <View style={styles.container}>
      <SearchField label="Search topics" value={query} onChangeText={setQuery} style={styles.search} />
      <FlashList
        data={rows}
        keyExtractor={({ topic }) => topic.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText tone="secondary" style={styles.empty}>
            No topic matches that. Try fewer letters.
          </AppText>
        }
        renderItem={({ item: { topic, depth } }) => (
          <Touchable
            role={isChecked ? 'checkbox' : 'button'}
            aria-checked={isChecked?.(topic)}
            aria-label={getTopicLabel(topic.text)}
            disabled={isDisabled?.(topic)}
            onPress={() => onPick(topic)}
            style={[styles.row, { paddingLeft: spacing.gutter + getOutlineIndent(depth) }]}
          >
            <AppText variant={depth <= 1 ? 'rowTitle' : 'body'} numberOfLines={2} style={styles.text}>
              {getTopicLabel(topic.text)}
            </AppText>
            {renderTrailing?.(topic)}
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  row: {
    minHeight: sizes.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  empty: { padding: spacing.gutter },
});
