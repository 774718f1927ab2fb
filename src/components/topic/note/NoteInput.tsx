import { memo, type ReactElement, type RefObject } from 'react';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeSelectionEvent,
  type OnChangeStateEvent,
  type OnLinkDetected,
  type TextShortcut,
} from 'react-native-enriched-html';

import { colors, spacing } from '@/constants/tokens';

import { NoteFrame } from './NoteFrame';
import { NOTE_HTML_STYLE, NOTE_INPUT_LABEL, NOTE_TEXT_STYLE, wrapNoteHtml } from './noteStyles';

/** The library's default also links words such as "node.js". */
const AUTOLINK_PATTERN = /(https?:\/\/|www\.)[^\s"<>]*[^\s"<>.,;:!?)]/i;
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
  sanitizedHtml: string;
  onChangeHtml: (html: string) => void;
  onChangeFocus: (isFocused: boolean) => void;
  onChangeFormats: (formats: OnChangeStateEvent) => void;
  onChangeSelection: (selection: OnChangeSelectionEvent) => void;
  onLinkDetected: (link: OnLinkDetected) => void;
}

/** Memoised, because the browser implementation parses the whole note again on every render. */
export const NoteInput = memo(function NoteInput({
  inputRef,
  sanitizedHtml,
  onChangeHtml,
  onChangeFocus,
  onChangeFormats,
  onChangeSelection,
  onLinkDetected,
}: NoteInputProps): ReactElement {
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
        onChangeHtml={({ nativeEvent }) => onChangeHtml(nativeEvent.value)}
        onChangeState={({ nativeEvent }) => onChangeFormats(nativeEvent)}
        onChangeSelection={({ nativeEvent }) => onChangeSelection(nativeEvent)}
        onLinkDetected={onLinkDetected}
      />
    </NoteFrame>
  );
});
