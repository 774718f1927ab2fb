import { showToast } from '@/src/lib/overlays/toasts';

import type { Editor } from './editor';
import type { EditorSheet, EditorState } from './editorState';

const EDITING_SHEETS: EditorSheet['kind'][] = ['style', 'moveTo', 'slides', 'theme'];

function findStaleState(editor: Editor): Partial<EditorState> {
  const { document, canEdit } = editor;
  const { selectedTopicId, selectedConnectionId, focusTopicId, connect, sheet } = editor.state;
  const isDeleted = (topicId: string | null | undefined): boolean =>
    Boolean(topicId && !document.getTopic(topicId));

  const changes: Partial<EditorState> = {};
  if (isDeleted(selectedTopicId)) changes.selectedTopicId = null;
  if (isDeleted(focusTopicId)) changes.focusTopicId = null;
  if (selectedConnectionId && !document.getConnection(selectedConnectionId))
    changes.selectedConnectionId = null;
  if (connect && (!canEdit || isDeleted(connect.sourceTopicId))) changes.connect = null;
  if (sheet && 'topicId' in sheet && isDeleted(sheet.topicId)) changes.sheet = null;
  if (sheet && !canEdit && EDITING_SHEETS.includes(sheet.kind)) changes.sheet = null;
  return changes;
}

function reconcileState(editor: Editor): void {
  const { phase, isComplete } = editor.session.getStatus();
  if (phase === 'denied') editor.textEntry.finishEntry();
  if (phase !== 'ready' || !isComplete) return;

  const { draft } = editor.state;
  const isDraftDeleted = draft !== null && !editor.document.getTopic(draft.topicId);
  if (isDraftDeleted || !editor.canEdit) editor.textEntry.finishEntry();
  if (isDraftDeleted) showToast('That topic was deleted. Anything you typed is under Recovered.');

  const changes = findStaleState(editor);
  if (Object.keys(changes).length > 0) editor.store.setState(changes);
}

/** Clears view state that refers to a deleted record, or that needs a role the user has lost. */
export function subscribeToStaleState(editor: Editor): () => void {
  // Deferred, because ending a text entry submits patches, which must not happen inside a change notification.
  const scheduleReconciliation = (): void => queueMicrotask(() => reconcileState(editor));
  const unsubscribeFromDocument = editor.document.subscribe(scheduleReconciliation);
  const unsubscribeFromSession = editor.session.subscribe(scheduleReconciliation);
  return () => {
    unsubscribeFromDocument();
    unsubscribeFromSession();
  };
}
