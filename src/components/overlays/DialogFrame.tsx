import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { colors, radii, spacing } from '@/constants/tokens';
import { useBackHandler } from '@/src/lib/device/backHandler';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Entrance } from '../Entrance';

interface DialogFrameProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string | null;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The scrim ignores taps, so that an accidental one cannot discard typed text. */
export function DialogFrame({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
  children,
}: DialogFrameProps): ReactElement {
  useBackHandler(onCancel);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
        <Entrance
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <AppText variant="title" role="heading" numberOfLines={4}>
            {title}
          </AppText>
          {children}
          <View style={styles.buttons}>
            {cancelLabel !== null && (
              <Button
                label={cancelLabel}
                variant="secondary"
                size="compact"
                onPress={onCancel}
                style={styles.button}
              />
            )}
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              size="compact"
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </Entrance>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.dialogScrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.menu,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
