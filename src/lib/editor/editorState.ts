import { NO_FOLD_OVERRIDES, type FoldOverrides } from '@/src/lib/model/folding';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';

export type DetailsTab = 'note' | 'links' | 'task' | 'files';

export type EditorSheet =
  | { kind: 'details'; topicId: string; tab: DetailsTab }
  | { kind: 'style' | 'moveTo'; topicId: string }
  | { kind: 'recovered'; topicId?: string }
  | { kind: 'theme' | 'share' | 'export' | 'slides' | 'attached' };

/** "nearest" scrolls as little as possible. "fitChildren" centres the topic and zooms to show its children. */
export type RevealAlignment = 'nearest' | 'center' | 'fitChildren';

export interface RevealRequest {
  topicId: string;
  alignment: RevealAlignment;
}

/** State of the open map that stays on this device. The content lives in the MapDocument. */
export interface EditorState {
  view: 'canvas' | 'outline';
  isPresenting: boolean;
  selectedTopicId: string | null;
  selectedConnectionId: string | null;
  focusTopicId: string | null;
  foldOverrides: FoldOverrides;
  /** Asks the current view to bring a topic on screen. The view clears it. */
  revealRequest: RevealRequest | null;
  /** Set while a topic's text is being typed. */
  draft: { topicId: string; text: string } | null;
  /** Set in connect mode. */
  connect: { sourceTopicId: string | null } | null;
  isSearching: boolean;
  sheet: EditorSheet | null;
  canUndo: boolean;
  canRedo: boolean;
}

export const INITIAL_EDITOR_STATE: EditorState = {
  view: 'canvas',
  isPresenting: false,
  selectedTopicId: ROOT_TOPIC_ID,
  selectedConnectionId: null,
  focusTopicId: null,
  foldOverrides: NO_FOLD_OVERRIDES,
  revealRequest: null,
  draft: null,
  connect: null,
  isSearching: false,
  sheet: null,
  canUndo: false,
  canRedo: false,
};
