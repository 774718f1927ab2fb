import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

const BENEFITS = ['Unlimited maps', 'Export as PNG, PDF or outline', 'Priority support'];

/** What Personal and Pro both add to Basic. */
export function PlanBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.item}>
          <Icon name="checkmark" size={18} tone="accent" />
          <AppText tone="secondary" style={styles.label}>
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
