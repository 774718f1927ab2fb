import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/tokens';

import { EDITOR_MARGIN } from './editorMetrics';

/** The surface that replaces the toolbar while typing, searching or connecting. */
export function DockedPanel({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return <View style={[styles.panel, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth * 1.3,
    alignSelf: 'center',
    // One row where the width allows, as in landscape, and otherwise two.
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    padding: EDITOR_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.toolbar,
  },
});
