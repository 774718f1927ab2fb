import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { PLAN_NAMES, type Plan } from '@/src/lib/model/plans';

import { AppText, COMPACT_MAX_FONT_SCALE } from '../AppText';
import { Card } from '../Card';

interface PlanFrameProps {
  plan: Plan;
  /** Shown opposite the plan's name. */
  detail: ReactNode;
  testID?: string;
  children: ReactNode;
}

export function PlanFrame({ plan, detail, testID, children }: PlanFrameProps): ReactElement {
  return (
    <Card>
      <View testID={testID} style={styles.content}>
        <View style={styles.header}>
          <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {PLAN_NAMES[plan]}
          </AppText>
          {detail}
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
