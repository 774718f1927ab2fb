import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { OnChangeStateEvent } from 'react-native-enriched-html';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Chip } from '@/src/components/Chip';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';

import { FORMAT_BUTTONS, type FormatButton, type NoteFormat } from './noteFormats';

interface FormatControlProps {
  /** Null until the input has reported the formats at its selection. */
  formats: OnChangeStateEvent | null;
  onToggleFormat: (format: NoteFormat) => void;
}

function findActiveVariant(button: FormatButton, formats: OnChangeStateEvent | null): NoteFormat | undefined {
  return button.variants?.find(({ format }) => formats?.[format].isActive)?.format;
}

interface ToolbarButtonProps extends Pick<FormatButton, 'label' | 'glyph'> {
  state: OnChangeStateEvent[NoteFormat] | undefined;
  onPress: () => void;
}

function ToolbarButton({ label, glyph, state, onPress }: ToolbarButtonProps): ReactElement {
  const isActive = state?.isActive ?? false;
  const tone = isActive ? 'accent' : 'primary';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isActive}
      disabled={state?.isBlocking}
      onPress={onPress}
      style={styles.button}
    >
      {typeof glyph === 'string' ? (
        <Icon name={glyph} tone={tone} />
      ) : (
        <View aria-hidden>
          <AppText tone={tone} allowFontScaling={false} style={[styles.letter, glyph.style]}>
            {glyph.letter}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function NoteToolbar({
  formats,
  onToggleFormat,
  onEditLink,
}: FormatControlProps & { onEditLink: () => void }): ReactElement {
  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
      >
        {FORMAT_BUTTONS.map((button) => {
          const format = findActiveVariant(button, formats) ?? button.format;
          return (
            <ToolbarButton
              key={button.format}
              label={button.label}
              glyph={button.glyph}
              state={formats?.[format]}
              onPress={() => onToggleFormat(format)}
            />
          );
        })}
        <ToolbarButton label="Link" glyph="link-outline" state={formats?.link} onPress={onEditLink} />
      </ScrollView>
    </View>
  );
}

/** The kinds of heading or list, while the selection is in one. */
export function FormatVariantChips({ formats, onToggleFormat }: FormatControlProps): ReactElement {
  const variants = FORMAT_BUTTONS.find((button) => findActiveVariant(button, formats))?.variants ?? [];
  return (
    <>
      {variants.map(({ format, label }) => (
        <Chip
          key={format}
          label={label}
          selected={formats?.[format].isActive}
          onPress={() => onToggleFormat(format)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    overflow: 'hidden',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
  },
  buttons: { flexGrow: 1, justifyContent: 'space-around', padding: spacing.xs },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letter: { fontSize: 19, lineHeight: 26 },
});
