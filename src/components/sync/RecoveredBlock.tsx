import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { truncateText } from '@/src/lib/model/text';

const PREVIEW_LENGTH = 280;

/** One padded part of a Recovered card. */
export function RecoveredBlock({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.block}>{children}</View>;
}

export function RecoveredActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

/** Selectable text that is cut short until the user asks for all of it. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.trim() === '') return <AppText tone="tertiary">Empty</AppText>;
  if (isExpanded || text.length <= PREVIEW_LENGTH) return <AppText selectable>{text}</AppText>;
  return (
    <View>
      <AppText selectable>{`${truncateText(text, PREVIEW_LENGTH).trimEnd()}…`}</AppText>
      <Button
        label="Show all"
        variant="link"
        size="pill"
        onPress={() => setIsExpanded(true)}
        style={styles.showAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md, padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  showAll: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
