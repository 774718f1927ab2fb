import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, effects, radii, sizes, spacing } from '@/constants/tokens';
import { useIsSheetOpen } from '@/src/lib/overlays/sheets';
import { dismissToast, useToastStore } from '@/src/lib/overlays/toasts';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Entrance } from '../Entrance';
import { Icon } from '../Icon';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 6_000;
/** Toasts are positioned below the header, where neither the keyboard nor a toolbar covers them. */
const TOP_OFFSET = 64;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  // A sheet's own header starts at TOP_OFFSET.
  const topOffset = useIsSheetOpen() ? spacing.sm : TOP_OFFSET;
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { message, tone, action } = toast;
  return (
    <View style={[styles.container, { top: insets.top + topOffset }]}>
      <Entrance key={message} role="status" style={styles.toast}>
        <View style={styles.message}>
          {tone === 'success' && <Icon name="checkmark-circle" size={20} tone="accent" />}
          {tone === 'error' && <Icon name="alert-circle" size={20} tone="danger" />}
          <AppText variant="label" style={styles.text}>
            {message}
          </AppText>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="pill"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.raisedCard,
    boxShadow: effects.floatingShadow,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
