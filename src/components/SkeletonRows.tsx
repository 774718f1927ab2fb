import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/tokens';

export function SkeletonRows({ label, rowCount = 4 }: { label: string; rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={[styles.line, styles.captionLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tile: { width: 56, height: 56, borderRadius: radii.small, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  line: { borderRadius: radii.pill, backgroundColor: colors.border },
  titleLine: { width: '60%', height: 14 },
  captionLine: { width: '35%', height: 10 },
});
