import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { useBackHandler } from '@/src/lib/device/backHandler';
import { getEntryKeyProps, KEEP_FOCUS_PROPS } from '@/src/lib/device/continuousEntry';
import type { KeyPress } from '@/src/lib/device/keyPress';
import { useIsWindowNarrow } from '@/src/lib/device/windowSize';
import { handleEntryChange } from '@/src/lib/editor/clipboard/pasteOutline';
import { useEditor, useEditorState } from '@/src/lib/editor/editorContext';
import { useIsDialogOpen } from '@/src/lib/overlays/dialogs';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { BareTextInput } from '../TextField';
import { DockedPanel } from './DockedPanel';

const ENTRY_ACTIONS = [
  { label: 'Child', icon: 'git-branch-outline', continuation: 'child' },
  { label: 'Sibling', icon: 'add', continuation: 'sibling' },
  { label: 'Outdent', icon: 'return-up-back-outline', continuation: 'outdent' },
] as const;

const EntryActions = memo(function EntryActions(): ReactElement {
  const { textEntry } = useEditor();
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <View {...KEEP_FOCUS_PROPS} style={styles.actions}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {ENTRY_ACTIONS.map(({ label, icon, continuation }) => (
          <Chip
            key={label}
            label={label}
            icon={isWindowNarrow ? undefined : icon}
            onPress={() => textEntry.continueEntry(continuation)}
          />
        ))}
      </ScrollView>
      <Button
        label="Done"
        variant="link"
        size="compact"
        onPress={textEntry.finishEntry}
        style={styles.done}
      />
    </View>
  );
});

/** One field serves a whole run of topics, so the keyboard never closes between them. */
export function EntryBar(): ReactElement {
  const editor = useEditor();
  const text = useEditorState((state) => state.draft?.text ?? '');
  const isDialogOpen = useIsDialogOpen();
  const inputRef = useRef<TextInput>(null);
  useBackHandler(editor.textEntry.finishEntry);
  useEffect(() => {
    if (!isDialogOpen) inputRef.current?.focus();
  }, [isDialogOpen]);

  function handleKey({ key, isShiftDown }: KeyPress): boolean {
    if (key === 'Enter' && !isShiftDown) editor.textEntry.submitEntry();
    else if (key === 'Tab') editor.textEntry.continueEntry(isShiftDown ? 'outdent' : 'child');
    else return false;
    return true;
  }

  return (
    <DockedPanel>
      <BareTextInput
        ref={inputRef}
        aria-label="Topic text"
        placeholder="Type an idea, or paste a list"
        multiline
        // Android applies selectTextOnFocus in the first layout after the focus. With focus() alone, that
        // can be the layout that wraps the line, and the next keystroke would replace all the typed text.
        autoFocus
        selectTextOnFocus
        disableFullscreenUI
        enterKeyHint="next"
        value={text}
        onChangeText={(nextText) => handleEntryChange(editor, nextText)}
        {...getEntryKeyProps(handleKey)}
        style={styles.input}
      />
      <EntryActions />
    </DockedPanel>
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 10,
    flexBasis: 260,
    minHeight: sizes.compactControl,
    maxHeight: 112,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 350, flexDirection: 'row', alignItems: 'center' },
  chips: { alignItems: 'center', gap: spacing.sm },
  done: { paddingHorizontal: spacing.sm },
});
