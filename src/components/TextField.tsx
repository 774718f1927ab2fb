import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/tokens';

import { AppText, MAX_FONT_SCALE } from './AppText';

interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput with the app's font and colours and no frame. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      selectionColor={colors.textSelection}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.text, style]}
    />
  );
}

export interface TextFieldProps extends BareTextInputProps {
  label: string;
  /** Leaves the label to screen readers, for a field that its heading or placeholder already explains. */
  hideLabel?: boolean;
  error?: string;
}

export function TextField({
  label,
  hideLabel,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label" tone="secondary" aria-hidden>
          {label}
        </AppText>
      )}
      <BareTextInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
      />
      {error ? (
        <AppText variant="caption" tone="danger" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  field: { gap: spacing.sm },
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
