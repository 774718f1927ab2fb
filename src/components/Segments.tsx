import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/tokens';

import { AppText, COMPACT_MAX_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.row}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Fragment key={option.value}>
              {index > 0 && <View style={styles.separator} />}
              <Touchable
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={styles.tab}
              >
                <AppText
                  variant={isSelected ? 'rowTitle' : 'body'}
                  tone={isSelected ? 'accent' : 'secondary'}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tab: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  label: { fontSize: 17 },
  separator: { width: 1, height: 16, backgroundColor: colors.borderEmphasis },
});
