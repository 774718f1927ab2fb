import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { subscribeToForeground } from '@/src/lib/device/appState';
import type { Editor } from '@/src/lib/editor/editor';
import { useDocumentValue, useEditor } from '@/src/lib/editor/editorContext';
import { showToast } from '@/src/lib/overlays/toasts';

import { NoteDraft, type NoteDraftState } from './noteDraft';

const SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 2_000;
/** Longer than a toolbar press, during which a browser takes the focus from the input. */
const RELOAD_DELAY_MS = 500;

/** Drafts over the length limit cannot be saved, so they stay here, by topic id, while the map is open. */
const oversizedDraftsByEditor = new WeakMap<Editor, Map<string, NoteDraft>>();

function closeDraft(editor: Editor, topicId: string, draft: NoteDraft): void {
  draft.saveChanges();
  const oversizedDrafts = oversizedDraftsByEditor.get(editor) ?? new Map<string, NoteDraft>();
  oversizedDrafts.delete(topicId);
  if (draft.store.getState().status !== 'tooLong') return;
  draft.retainInput();
  oversizedDraftsByEditor.set(editor, oversizedDrafts.set(topicId, draft));
  showToast('That note is too long to save. Shorten it before you leave this map.', { tone: 'error' });
}

interface NoteDraftBinding extends NoteDraftState {
  draft: NoteDraft;
  /** True while the stored note has a change that the input does not show. */
  isOutdated: boolean;
  handleInputChange: (html: string) => void;
}

/**
 * Saves a note while it is typed, on backgrounding and on unmount, and shows teammates' changes unless
 * `isEditing`. `topicId` must not change: key the calling component by it.
 */
export function useNoteDraft(topicId: string, isEditing: boolean): NoteDraftBinding {
  const editor = useEditor();
  const [draft] = useState(
    () => oversizedDraftsByEditor.get(editor)?.get(topicId) ?? new NoteDraft(editor, topicId),
  );
  const state = useStore(draft.store);
  const storedNote = useDocumentValue((document) => document.getTopic(topicId)?.note);
  const isOutdated = state.status === 'saved' && storedNote !== undefined && storedNote !== state.baseValue;

  const scheduleSave = useDebouncedCallback(draft.saveChanges, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  const handleInputChange = useCallback(
    (html: string): void => {
      draft.setInputHtml(html);
      scheduleSave();
    },
    [draft, scheduleSave],
  );

  useEffect(() => subscribeToForeground(draft.saveChanges), [draft]);
  // A layout effect's cleanup runs before the passive one in which the screen releases the map session.
  useLayoutEffect(() => () => closeDraft(editor, topicId, draft), [editor, topicId, draft]);
  useEffect(() => {
    if (!isOutdated || isEditing) return undefined;
    const timer = setTimeout(draft.loadStoredNote, RELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, isOutdated, isEditing]);

  return { ...state, draft, isOutdated, handleInputChange };
}
