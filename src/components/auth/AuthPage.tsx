import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';

import { AppText } from '../AppText';
import { Headline } from '../EmptyState';
import { LogoMark } from '../LogoMark';
import { Screen } from '../Screen';

const WATERMARK_SIZE = 500;
/** On a shorter window the form needs the space above the keyboard. */
const TALL_WINDOW_HEIGHT = 760;

export function Watermark(): ReactElement {
  return (
    <View style={styles.watermark}>
      <LogoMark size={WATERMARK_SIZE} color={colors.inactiveIcon} />
    </View>
  );
}

interface AuthPageProps {
  headline: string;
  accentSuffix?: string;
  message: ReactNode;
  /** Without it the page has no back button. */
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every step of signing in: a headline and a sentence above the step's controls. */
export function AuthPage({ headline, accentSuffix, message, onBack, children }: AuthPageProps): ReactElement {
  const isWindowTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <Screen kind={onBack ? 'stack' : 'plain'} onBack={onBack} background={<Watermark />}>
      <View style={[styles.introduction, isWindowTall && styles.lowered, !onBack && styles.withoutHeader]}>
        <Headline text={headline} accentSuffix={accentSuffix} />
        <AppText tone="secondary">{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  watermark: {
    position: 'absolute',
    right: -130,
    bottom: -20,
    opacity: 0.07,
    transform: [{ rotate: '-8deg' }],
    pointerEvents: 'none',
  },
  introduction: { gap: spacing.lg, marginBottom: spacing.xs },
  lowered: { paddingTop: 48 },
  withoutHeader: { marginTop: 60 },
});
