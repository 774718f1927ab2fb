import { memo, type ReactElement, type RefObject } from 'react';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeSelectionEvent,
  type OnChangeStateEvent,
  type OnLinkDetected,
  type TextShortcut,
} from 'react-native-enriched-html';
import { useDebouncedCallback } from 'use-debounce';

import { colors, spacing } from '@/constants/tokens';
import { sanitizeNoteHtml } from '@/src/lib/model/notes/sanitizeNote';

import { NoteFrame } from './NoteFrame';
import { NOTE_HTML_STYLE, NOTE_INPUT_LABEL, NOTE_TEXT_STYLE, wrapNoteHtml } from './noteStyles';

/** The library's default also links words such as "node.js". */
const AUTOLINK_PATTERN = /(https?:\/\/|www\.)[^\s"<>]*[^\s"<>.,;:!?)]/i;
/** How the input represents pasted colours, fonts and images. */
const UNSUPPORTED_MARKUP_PATTERN = /<(span|img) /;
/** Lets the selection event of a paste arrive first. */
const MARKUP_CLEANUP_DELAY_MS = 50;
const NO_MENTION_INDICATORS: string[] = [];
const TEXT_SHORTCUTS: TextShortcut[] = [
  { trigger: '- ', style: 'unordered_list' },
  { trigger: '1. ', style: 'ordered_list' },
  { trigger: '[] ', style: 'checkbox_list' },
  { trigger: '# ', style: 'h2' },
];
const INPUT_STYLE = {
  ...NOTE_TEXT_STYLE,
  flex: 1,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.sm,
};

interface NoteInputProps {
  inputRef: RefObject<EnrichedTextInputInstance | null>;
  /** Receives the current selection. */
  selectionRef: RefObject<OnChangeSelectionEvent>;
  sanitizedHtml: string;
  onChangeHtml: (html: string) => void;
  onChangeFocus: (isFocused: boolean) => void;
  onChangeFormats: (formats: OnChangeStateEvent) => void;
  onLinkDetected: (link: OnLinkDetected) => void;
}

/** Memoised, because the browser implementation parses the whole note again on every render. */
export const NoteInput = memo(function NoteInput({
  inputRef,
  selectionRef,
  sanitizedHtml,
  onChangeHtml,
  onChangeFocus,
  onChangeFormats,
  onLinkDetected,
}: NoteInputProps): ReactElement {
  // Saving drops such markup anyway, and pasted black text would be invisible until then.
  const scheduleMarkupCleanup = useDebouncedCallback((html: string): void => {
    if (!UNSUPPORTED_MARKUP_PATTERN.test(html)) return;
    const { start, end } = selectionRef.current;
    inputRef.current?.setValue(wrapNoteHtml(sanitizeNoteHtml(html)));
    inputRef.current?.setSelection(start, end);
  }, MARKUP_CLEANUP_DELAY_MS);

  return (
    <NoteFrame>
      <EnrichedTextInput
        ref={inputRef}
        accessibilityLabel={NOTE_INPUT_LABEL}
        defaultValue={wrapNoteHtml(sanitizedHtml)}
        placeholder="Write a note…"
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.accent}
        selectionColor={colors.textSelection}
        style={INPUT_STYLE}
        htmlStyle={NOTE_HTML_STYLE}
        linkRegex={AUTOLINK_PATTERN}
        mentionIndicators={NO_MENTION_INDICATORS}
        textShortcuts={TEXT_SHORTCUTS}
        onFocus={() => onChangeFocus(true)}
        onBlur={() => onChangeFocus(false)}
        onChangeHtml={({ nativeEvent }) => {
          onChangeHtml(nativeEvent.value);
          scheduleMarkupCleanup(nativeEvent.value);
        }}
        onChangeState={({ nativeEvent }) => onChangeFormats(nativeEvent)}
        onChangeSelection={({ nativeEvent }) => {
          selectionRef.current = nativeEvent;
        }}
        onLinkDetected={onLinkDetected}
      />
    </NoteFrame>
  );
});
