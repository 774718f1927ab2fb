import { createStore } from 'zustand/vanilla';

import type { CameraState } from '@/src/lib/canvas/canvasTypes';
import type { StoredValue } from '@/src/lib/device/storedValue';
import type { CommandResult } from '@/src/lib/model/commandResult';
import { setTopicCollapsed } from '@/src/lib/model/commands/editTopic';
import { REFUSALS } from '@/src/lib/model/commands/refusals';
import { getAdjacentSiblingId } from '@/src/lib/model/commands/stepTopic';
import { isTopicFolded, toggleFoldOverride, unfoldAncestors } from '@/src/lib/model/folding';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { canEditContent, DEFAULT_MAP_TITLE } from '@/src/lib/model/mapInfo';
import { deriveMapTitle } from '@/src/lib/model/mapTitle';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import type { StepInverse } from '@/src/lib/model/undo/invertStep';
import { UndoHistory } from '@/src/lib/model/undo/undoHistory';
import { dismissToast, showToast, useToastStore, type Toast } from '@/src/lib/overlays/toasts';
import type { MapSession } from '@/src/lib/sync/mapSessionTypes';

import {
  INITIAL_EDITOR_STATE,
  type EditorSheet,
  type EditorState,
  type RevealAlignment,
} from './editorState';
import type { SavedView } from './savedView';
import { TextEntry } from './textEntry';

/** One open map: runs commands through undo and sync, and holds the view state. */
export class Editor {
  readonly store = createStore<EditorState>(() => INITIAL_EDITOR_STATE);
  readonly textEntry = new TextEntry(this);
  readonly mapId: string;
  readonly document: MapDocument;
  /** Where the camera last settled. Outside the store, because nothing re-renders when it moves. */
  camera: CameraState | undefined;
  private readonly history: UndoHistory;
  private undoToast: Toast | null = null;

  constructor(
    readonly session: MapSession,
    readonly userId: string,
    private readonly savedViewStorage: StoredValue<SavedView>,
  ) {
    this.mapId = session.mapId;
    this.document = session.document;
    this.history = new UndoHistory(session.document, (patches) => session.submit(patches));
  }

  get state(): EditorState {
    return this.store.getState();
  }

  get canEdit(): boolean {
    return canEditContent(this.session.getStatus().role);
  }

  /**
   * Applies a command's patches as one undo step, or shows its refusal. Returns whether it was accepted.
   * Consecutive commands with the same `groupKey` form one step.
   */
  execute(result: CommandResult, groupKey?: string): boolean {
    if (!result.ok) {
      showToast(result.message, { tone: 'error' });
      return false;
    }
    if (result.patches.length > 0) {
      this.history.commit(result.patches, groupKey);
      this.handleHistoryChange();
    }
    return true;
  }

  /** For actions on a whole branch. Shows a refusal and returns false while some topics may not have loaded. */
  checkTopicsLoaded(): boolean {
    if (this.document.isPartial) this.execute(REFUSALS.mapPartial);
    return !this.document.isPartial;
  }

  /** Offers to undo the last command, until the undo stack changes. */
  showUndoToast(message: string): void {
    showToast(message, { action: { label: 'Undo', onPress: this.undo } });
    this.undoToast = useToastStore.getState().toast;
  }

  dismissUndoToast(): void {
    if (this.undoToast && useToastStore.getState().toast === this.undoToast) dismissToast();
  }

  undo = (): void => this.handleHistoryChange(this.history.undo());

  redo = (): void => this.handleHistoryChange(this.history.redo());

  /** Resolves when the last command is undone, which may never happen. */
  waitForUndo(): Promise<void> {
    return this.history.waitForUndo();
  }

  selectTopic(topicId: string | null): void {
    this.store.setState({ selectedTopicId: topicId, selectedConnectionId: null });
  }

  /** Moves the selection off a topic that is about to be deleted. */
  selectNeighbor(topicId: string): void {
    this.selectTopic(
      getAdjacentSiblingId(this.document, topicId, 'up') ?? this.document.getParentId(topicId),
    );
  }

  /** Selects a topic and scrolls to it. Unfolds its ancestors locally and leaves a focus that excludes it. */
  revealTopic(topicId: string, alignment: RevealAlignment = 'nearest'): void {
    const { focusTopicId, foldOverrides } = this.state;
    const pathIds = [topicId, ...this.document.getAncestorIds(topicId)];
    this.store.setState({
      selectedTopicId: topicId,
      selectedConnectionId: null,
      focusTopicId: focusTopicId !== null && pathIds.includes(focusTopicId) ? focusTopicId : null,
      foldOverrides: unfoldAncestors(this.document, topicId, foldOverrides),
      revealRequest: { topicId, alignment },
    });
  }

  /** Reveals a topic and centres it. */
  goToTopic(topicId: string, { fitChildren = false } = {}): void {
    if (!this.document.getTopic(topicId)) return;
    this.revealTopic(topicId, fitChildren ? 'fitChildren' : 'center');
  }

  /** Owners and editors fold for everyone. Viewers fold on their own device. */
  toggleFold(topicId: string): void {
    const topic = this.document.getTopic(topicId);
    if (!topic) return;
    if (!this.canEdit) {
      this.store.setState({ foldOverrides: toggleFoldOverride(topic, this.state.foldOverrides) });
      return;
    }
    const foldOverrides = new Map(this.state.foldOverrides);
    this.execute(setTopicCollapsed(this.document, topicId, !isTopicFolded(topic, foldOverrides)));
    if (foldOverrides.delete(topicId)) this.store.setState({ foldOverrides });
  }

  /** Shows only the branch of `topicId`. The root ends the focus. */
  focusBranch(topicId: string): void {
    const isRoot = topicId === ROOT_TOPIC_ID;
    const previousFocusId = this.state.focusTopicId;
    const foldOverrides = new Map(this.state.foldOverrides).set(topicId, false);
    this.store.setState({ focusTopicId: isRoot ? null : topicId, foldOverrides });
    this.goToTopic(isRoot && previousFocusId !== null ? previousFocusId : topicId, { fitChildren: !isRoot });
  }

  /** Gives a map that still has the default title the text of its root. */
  nameUntitledMap(): void {
    const { map, role } = this.session.getStatus();
    const title = deriveMapTitle(this.document.getTopic(ROOT_TOPIC_ID)?.text ?? '');
    const isUntitled = map?.title === DEFAULT_MAP_TITLE;
    if (role === 'owner' && isUntitled && title !== '' && title !== DEFAULT_MAP_TITLE)
      this.session.updateMap({ title });
  }

  openSheet(sheet: EditorSheet): void {
    this.textEntry.finishEntry();
    this.store.setState({ sheet, isSearching: false, connect: null });
  }

  closeSheet = (): void => this.store.setState({ sheet: null });

  async restoreView(): Promise<void> {
    const { camera, ...viewState } = (await this.savedViewStorage.read()) ?? {};
    this.camera = camera;
    this.store.setState(viewState);
  }

  saveView = (camera = this.camera): void => {
    if (this.session.getStatus().phase !== 'ready') return;
    this.camera = camera;
    const { view, selectedTopicId, focusTopicId } = this.state;
    void this.savedViewStorage.write({ camera, view, selectedTopicId, focusTopicId });
  };

  private handleHistoryChange(inverse?: StepInverse): void {
    this.dismissUndoToast();
    this.store.setState({ canUndo: this.history.canUndo, canRedo: this.history.canRedo });
    if (inverse?.hasConflicts) showToast('A teammate changed this since, so their work was kept.');
  }
}
