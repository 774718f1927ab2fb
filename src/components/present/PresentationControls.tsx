import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, effects, radii, sizes, spacing } from '@/constants/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** The height that the controls take at the top and at the bottom of the safe area. */
export const CONTROLS_HEIGHT = sizes.touchTarget + spacing.lg;

interface PresentationControlsProps {
  slideIndex: number;
  slideCount: number;
  slideText: string;
  onStep: (offset: number) => void;
  onExit: () => void;
}

export function PresentationControls({
  slideIndex,
  slideCount,
  slideText,
  onStep,
  onExit,
}: PresentationControlsProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const counter = [slideIndex + 1, slideCount].map((count) => count.toLocaleString('en-US')).join(' of ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${slideText}, slide ${counter}`);
  }, [slideText, counter]);
  return (
    <View style={[styles.overlay, safeArea]}>
      <IconButton
        icon="close"
        label="Exit presentation"
        variant="filled"
        onPress={onExit}
        style={styles.exit}
      />
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label="Previous slide"
          iconSize={20}
          disabled={slideIndex === 0}
          onPress={() => onStep(-1)}
        />
        <AppText variant="label" style={styles.counter}>
          {counter}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next slide"
          iconSize={20}
          tone="accent"
          disabled={slideIndex === slideCount - 1}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  exit: { alignSelf: 'flex-end' },
  pager: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
    boxShadow: effects.floatingShadow,
  },
  counter: { minWidth: 64, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
