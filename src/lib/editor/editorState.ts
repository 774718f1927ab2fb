import { DEFAULT_CANVAS_VIEW, type CanvasView } from '@/src/lib/canvas/canvasView';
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
export interface EditorState extends CanvasView {
  view: 'canvas' | 'outline';
  isPresenting: boolean;
  /** Asks the current view to bring a topic on screen. The view clears it. */
  revealRequest: RevealRequest | null;
  /** Set in connect mode. */
  connect: { sourceTopicId: string | null } | null;
  isSearching: boolean;
  sheet: EditorSheet | null;
  canUndo: boolean;
  canRedo: boolean;
}

export const INITIAL_EDITOR_STATE: EditorState = {
  ...DEFAULT_CANVAS_VIEW,
  view: 'canvas',
  isPresenting: false,
  selectedTopicId: ROOT_TOPIC_ID,
  revealRequest: null,
  connect: null,
  isSearching: false,
  sheet: null,
  canUndo: false,
  canRedo: false,
};
