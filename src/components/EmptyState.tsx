import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';

import { AppText, COMPACT_MAX_FONT_SCALE } from './AppText';
import { Button } from './Button';

interface HeadlineProps {
  text: string;
  /** The end of `text` that is drawn in the accent colour. */
  accentSuffix?: string;
}

/** A display headline above a short hairline. */
export function Headline({ text, accentSuffix = '' }: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <AppText variant="display" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {text.slice(0, text.length - accentSuffix.length)}
        <AppText variant="display" tone="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {accentSuffix}
        </AppText>
      </AppText>
      <View style={styles.hairline} />
    </View>
  );
}

interface EmptyStateProps {
  headline: string;
  accentSuffix: string;
  message: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  illustration?: ReactNode;
  children?: ReactNode;
}

/** Fills its parent. Serves empty, error and not-found states. */
export function EmptyState({
  headline,
  accentSuffix,
  message,
  action,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <Headline text={headline} accentSuffix={accentSuffix} />
      <AppText tone="secondary">{message}</AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  headline: { gap: spacing.lg },
  hairline: { width: '78%', height: 1, backgroundColor: colors.border },
  action: { marginTop: spacing.sm },
});
