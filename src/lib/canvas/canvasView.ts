import { NO_FOLD_OVERRIDES, type FoldOverrides } from '@/src/lib/model/folding';

export interface PeerSelection {
  userId: string;
  name: string;
  color: string;
  topicId: string | null;
}

/** The canvas's inputs that change with every tap and keystroke. */
export interface CanvasView {
  foldOverrides: FoldOverrides;
  /** Draws only this topic's branch. */
  focusTopicId: string | null;
  /** Kept at its screen position when the layout changes, and panned into view when the selection changes. */
  selectedTopicId: string | null;
  selectedConnectionId: string | null;
  /** Text being typed. It is drawn in place of the stored text, and its topic is kept inside the insets. */
  draft: { topicId: string; text: string } | null;
  /** The other members who have the map open. */
  peers: readonly PeerSelection[];
}

/** A store rather than props, so that a change renders only the scene, and only once. */
export interface CanvasViewStore {
  getState(): CanvasView;
  subscribe(listener: () => void): () => void;
}

export const DEFAULT_CANVAS_VIEW: CanvasView = {
  foldOverrides: NO_FOLD_OVERRIDES,
  focusTopicId: null,
  selectedTopicId: null,
  selectedConnectionId: null,
  draft: null,
  peers: [],
};

/** Leaves out any other state that `store` holds. */
export function readCanvasView(store: CanvasViewStore): CanvasView {
  const { foldOverrides, focusTopicId, selectedTopicId, selectedConnectionId, draft, peers } =
    store.getState();
  return { foldOverrides, focusTopicId, selectedTopicId, selectedConnectionId, draft, peers };
}
