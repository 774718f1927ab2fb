import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/tokens';
import { CODE_RULES } from '@/src/lib/model/api/account';
import { parseCodeInput } from '@/src/lib/model/codeInput';

import { AppText, COMPACT_MAX_FONT_SCALE } from '../AppText';
import { BareTextInput } from '../TextField';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
}

/** One box per digit, under one invisible input that receives typing, paste and autofill. */
export function CodeInput({ code, onChange }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeBoxCount = isFocused ? code.length + 1 : code.length;
  return (
    <View style={styles.row}>
      {Array.from({ length: CODE_RULES.length }, (_, index) => (
        <View key={index} aria-hidden style={[styles.box, index < activeBoxCount && styles.activeBox]}>
          <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {code[index]}
          </AppText>
        </View>
      ))}
      <BareTextInput
        aria-label="Six-digit code"
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={(text) => onChange(parseCodeInput(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent },
  // The opacity also hides the caret. caretHidden would remove Paste from Android's long-press menu.
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.transparent },
});
