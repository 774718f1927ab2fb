import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  EnrichedTextInputInstance,
  OnChangeSelectionEvent,
  OnChangeStateEvent,
  OnLinkDetected,
} from 'react-native-enriched-html';

import { spacing } from '@/constants/tokens';
import { Chip, ChipRow } from '@/src/components/Chip';
import { IconButton } from '@/src/components/IconButton';
import { Notice } from '@/src/components/Notice';
import { REFUSALS } from '@/src/lib/model/commands/refusals';
import { normalizeLink } from '@/src/lib/model/links';
import { useIsDialogOpen } from '@/src/lib/overlays/dialogs';
import { promptLink } from '@/src/lib/topic/linkActions';
import { openLink } from '@/src/lib/topic/openLink';
import { useNoteDraft } from '@/src/lib/topic/useNoteDraft';

import { FORMAT_TOGGLES, type NoteFormat } from './noteFormats';
import { NoteInput } from './NoteInput';
import { NoteSaveStatus } from './NoteSaveStatus';
import { FormatVariantChips, NoteToolbar } from './NoteToolbar';

const EMPTY_SELECTION: OnChangeSelectionEvent = { start: 0, end: 0, text: '' };

export interface NoteEditorHandle {
  /** Await it before unmounting the editor: iOS reports no change while an IME composition is open. */
  finishEditing(): Promise<void>;
}

export interface NoteEditorProps {
  ref?: Ref<NoteEditorHandle>;
  topicId: string;
}

export function NoteEditor({ ref, topicId }: NoteEditorProps): ReactElement {
  const inputRef = useRef<EnrichedTextInputInstance>(null);
  const selectionRef = useRef(EMPTY_SELECTION);
  const [isFocused, setIsFocused] = useState(false);
  const [reportedFormats, setReportedFormats] = useState<OnChangeStateEvent | null>(null);
  const [detectedLink, setDetectedLink] = useState<OnLinkDetected | null>(null);
  const isDialogOpen = useIsDialogOpen();
  const { draft, editingRun, status, isOutdated, handleInputChange } = useNoteDraft(
    topicId,
    isFocused || isDialogOpen,
  );
  const formats = isFocused ? reportedFormats : null;
  const selectedLink = formats?.link.isActive && detectedLink?.url ? detectedLink : null;

  // A range from the previous input can be out of bounds in the new one.
  useEffect(() => {
    selectionRef.current = EMPTY_SELECTION;
  }, [editingRun]);

  useImperativeHandle(ref, () => ({
    async finishEditing() {
      const input = inputRef.current;
      if (!input || !isFocused) return;
      input.blur();
      draft.setInputHtml(await input.getHTML());
    },
  }));

  const handleFocusChange = useCallback(
    (hasFocus: boolean): void => {
      if (hasFocus) draft.markInteraction();
      setIsFocused(hasFocus);
    },
    [draft],
  );

  // A checkbox or a toolbar button can change the note before the input has the focus.
  function handleTouchStart(): boolean {
    draft.markInteraction();
    return false;
  }

  function toggleFormat(format: NoteFormat): void {
    if (!isFocused) inputRef.current?.focus();
    // Only the checklist reads the argument: its items start unticked.
    inputRef.current?.[FORMAT_TOGGLES[format]](false);
  }

  async function editLink(): Promise<void> {
    const { start, end, text } = selectedLink ?? selectionRef.current;
    const link = await promptLink(selectedLink?.url);
    inputRef.current?.focus();
    if (link !== null) inputRef.current?.setLink(start, end, text || link, link);
  }

  function showStoredNote(): void {
    inputRef.current?.blur();
    setIsFocused(false);
    draft.loadStoredNote();
  }

  function renderContextChips(): ReactElement {
    if (isOutdated && isFocused) return <Chip label="Show teammate's edit" onPress={showStoredNote} />;
    if (!selectedLink) return <FormatVariantChips formats={formats} onToggleFormat={toggleFormat} />;
    const { url, start, end } = selectedLink;
    return (
      <>
        <Chip label="Open" onPress={() => openLink(normalizeLink(url) ?? url)} />
        <Chip label="Unlink" onPress={() => inputRef.current?.removeLink(start, end)} />
      </>
    );
  }

  return (
    <View style={styles.editor} onStartShouldSetResponderCapture={handleTouchStart}>
      <NoteInput
        key={editingRun.id}
        inputRef={inputRef}
        selectionRef={selectionRef}
        sanitizedHtml={editingRun.html}
        onChangeHtml={handleInputChange}
        onChangeFocus={handleFocusChange}
        onChangeFormats={setReportedFormats}
        onLinkDetected={setDetectedLink}
      />
      {/* A browser would move the focus to a pressed button, which closes its keyboard. */}
      <View onPointerDown={(event) => event.preventDefault()}>
        <View style={styles.footer}>
          {status === 'tooLong' && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              title={REFUSALS.noteTooLong.message}
              message="Formatting counts too. Shorten it to save your changes."
            />
          )}
          <ChipRow>
            <NoteSaveStatus status={status} />
            {renderContextChips()}
            {isFocused && (
              <IconButton
                icon="chevron-down"
                label="Hide keyboard"
                tone="secondary"
                onPress={() => inputRef.current?.blur()}
              />
            )}
          </ChipRow>
        </View>
        <NoteToolbar formats={formats} onToggleFormat={toggleFormat} onEditLink={() => void editLink()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
