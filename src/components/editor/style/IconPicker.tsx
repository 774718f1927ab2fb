import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { getIconLabel, searchIcons } from '@/src/lib/model/topicIcons';

import { AppText } from '../../AppText';
import { Chip } from '../../Chip';
import { ICON_NAMES } from '../../Icon';
import { IconButton } from '../../IconButton';
import { SearchField } from '../../SearchField';

const COLUMN_COUNT = 6;
const VISIBLE_ROW_COUNT = 4.5;

interface IconPickerProps {
  value: string | null;
  onChange: (icon: string | null) => void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const icons = useMemo(() => searchIcons(ICON_NAMES, query), [query]);
  return (
    <View style={styles.picker}>
      <View style={styles.searchRow}>
        <SearchField label="Search icons" value={query} onChangeText={setQuery} style={styles.search} />
        <Chip label="No icon" selected={value === null} onPress={() => onChange(null)} />
      </View>
      <View style={styles.grid}>
        <FlashList
          data={icons}
          numColumns={COLUMN_COUNT}
          keyExtractor={(icon) => icon}
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<AppText tone="secondary">No icon matches that. Try another word.</AppText>}
          renderItem={({ item: icon }) => (
            <IconButton
              role="radio"
              aria-checked={icon === value}
              icon={icon}
              label={getIconLabel(icon)}
              tone={icon === value ? 'accent' : 'primary'}
              onPress={() => onChange(icon)}
              style={[styles.cell, icon === value && styles.selectedCell]}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  grid: { height: sizes.compactControl * VISIBLE_ROW_COUNT },
  cell: { width: '100%', height: sizes.compactControl, borderRadius: radii.small },
  selectedCell: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentTint },
});
