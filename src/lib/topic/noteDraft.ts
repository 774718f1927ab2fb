import { createStore, type StoreApi } from 'zustand/vanilla';

import { LIMITS } from '@/constants/limits';
import type { Editor } from '@/src/lib/editor/editor';
import { setTextField } from '@/src/lib/model/commands/editTopic';
import { createId } from '@/src/lib/model/ids';
import { sanitizeNoteHtml } from '@/src/lib/model/notes/sanitizeNote';

export interface NoteDraftState {
  /** The input is uncontrolled. A new `id` mounts a new input with `html`, and starts a new undo step. */
  editingRun: { id: string; html: string };
  /** The stored note that the input's content derives from. */
  baseValue: string;
  status: 'saved' | 'unsaved' | 'tooLong';
}

function createLoadedState(storedNote: string): NoteDraftState {
  return {
    editingRun: { id: createId(), html: sanitizeNoteHtml(storedNote) },
    baseValue: storedNote,
    status: 'saved',
  };
}

/** The content of the rich-text input for one topic, and its relation to the stored note. */
export class NoteDraft {
  readonly store: StoreApi<NoteDraftState>;
  private inputHtml = '';
  /** The sanitised `inputHtml` that corresponds to `baseValue`. Null until the user interacts with the input. */
  private savedHtml: string | null = null;

  constructor(
    private readonly editor: Editor,
    private readonly topicId: string,
  ) {
    this.store = createStore(() => createLoadedState(this.getStoredNote()));
    this.resetInput();
  }

  /** Must be called when the input gets a touch or the focus. */
  markInteraction(): void {
    this.savedHtml ??= sanitizeNoteHtml(this.inputHtml);
  }

  /** While it loads, the input reports its own normalisation of the note, which is not an edit. */
  setInputHtml(html: string): void {
    if (html === this.inputHtml) return;
    this.inputHtml = html;
    if (this.savedHtml !== null && this.store.getState().status === 'saved') {
      this.store.setState({ status: 'unsaved' });
    }
  }

  saveChanges = (): void => {
    const { editingRun, baseValue, status } = this.store.getState();
    if (status === 'saved') return;
    const note = sanitizeNoteHtml(this.inputHtml);
    if (note === this.savedHtml) {
      this.store.setState({ status: 'saved' });
    } else if (note.length > LIMITS.noteLength) {
      this.store.setState({ status: 'tooLong' });
    } else {
      const command = setTextField(this.editor.document, this.topicId, 'note', note, baseValue);
      if (!this.editor.execute(command, editingRun.id)) return;
      this.savedHtml = note;
      this.store.setState({ baseValue: note, status: 'saved' });
    }
  };

  /** Shows the stored note, unless that would discard unsaved input. */
  loadStoredNote = (): void => {
    if (this.store.getState().status !== 'saved') return;
    this.store.setState(createLoadedState(this.getStoredNote()));
    this.resetInput();
  };

  /** Makes the next input start with the unsaved content of the current one. */
  retainInput(): void {
    this.store.setState({ editingRun: { id: createId(), html: sanitizeNoteHtml(this.inputHtml) } });
  }

  private getStoredNote(): string {
    return this.editor.document.getRecord('topics', this.topicId)?.note ?? '';
  }

  private resetInput(): void {
    this.inputHtml = this.store.getState().editingRun.html;
    this.savedHtml = null;
  }
}
