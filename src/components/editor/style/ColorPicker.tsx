import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { TOPIC_COLORS } from '@/constants/topicStyles';

import { Icon } from '../../Icon';
import { Section } from '../../Section';
import { Touchable } from '../../Touchable';

const COLOR_OPTIONS = [{ name: 'From theme', value: null }, ...TOPIC_COLORS];

interface ColorPickerProps {
  title: string;
  value: string | null;
  onChange: (value: string | null) => void;
}

export function ColorPicker({ title, value, onChange }: ColorPickerProps): ReactElement {
  return (
    <Section title={title}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.options}
      >
        {COLOR_OPTIONS.map((option) => {
          const isSelected = option.value === (value?.toUpperCase() ?? null);
          return (
            <Touchable
              key={option.name}
              role="radio"
              aria-label={`${title}: ${option.name}`}
              aria-checked={isSelected}
              feedback="shrink"
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <View style={[styles.swatch, { backgroundColor: option.value ?? colors.surface }]}>
                {option.value === null && <Icon name="color-wand-outline" size={18} tone="secondary" />}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  options: { paddingHorizontal: spacing.gutter },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
  },
});
