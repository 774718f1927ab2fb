import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/tokens';

import { AppText, COMPACT_MAX_FONT_SCALE } from '../AppText';

/** A slide's number, counted from 1. Without one, an empty ring. */
export function SlideNumber({ value }: { value: number | undefined }): ReactElement {
  return (
    <View style={[styles.ring, value !== undefined && styles.filled]}>
      <AppText variant="badge" tone="onAccent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.inactiveIcon,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
});
