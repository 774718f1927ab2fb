import type { Ref } from 'react';

import type { Placement } from '@/src/lib/model/commands/placement';
import type { MapDocument } from '@/src/lib/model/mapDocument';

import type { CanvasViewStore } from './canvasView';

/** (x, y) is the map point at the centre of the viewport. The root's centre is the map's origin. */
export interface CameraState {
  x: number;
  y: number;
  scale: number;
}

export type TopicBadge = 'note' | 'links' | 'task' | 'files' | 'recovered';

export type CanvasTarget =
  | { kind: 'background' }
  | { kind: 'topic'; topicId: string }
  | { kind: 'badge'; topicId: string; badge: TopicBadge }
  | { kind: 'taskCheckbox'; topicId: string }
  /** The hidden count of a folded topic, or the fold button of the selected one. */
  | { kind: 'foldToggle'; topicId: string }
  | { kind: 'connection'; connectionId: string };

export type DropAction =
  | { kind: 'move'; placement: Placement }
  /** `offset` is measured from the centre of the topic's parent. */
  | { kind: 'position'; offset: { x: number; y: number } };

export type Direction = 'up' | 'down' | 'left' | 'right';

export interface MapCanvasHandle {
  fitToContent(): void;
  /** Animates the topic to the centre. With `fitChildren`, also zooms so that its children are in view. */
  centerTopic(topicId: string, options?: { fitChildren?: boolean }): void;
  /** Moves the camera as little as possible to bring the topic inside the insets. */
  revealTopic(topicId: string): void;
  /** The visible topic that an arrow key selects. */
  getNeighborId(topicId: string, direction: Direction): string | null;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  /** The canvas subscribes to it. */
  document: MapDocument;
  viewStore: CanvasViewStore;
  themeId: string;
  /** Parts of the viewport that the header, the toolbar or the keyboard cover. */
  insets: { top: number; bottom: number };
  /** Dims everything except this topic and its children. */
  spotlightTopicId?: string | null;
  /** Defaults to true. A presentation handles its own gestures. */
  isInteractive?: boolean;
  /** Defaults to the root in the centre, at a legible scale. */
  initialCamera?: CameraState;
  onCameraSettle?: (camera: CameraState) => void;
  /** Fires at once for every tap. `isRepeat` marks the second tap of a double tap. */
  onTap?: (target: CanvasTarget, isRepeat: boolean) => void;
  /** A long press that ends without dragging. */
  onLongPress?: (topicId: string) => void;
  /** Enables dragging. Returning false rejects the drop, and the topic snaps back. */
  onDrop?: (topicId: string, action: DropAction) => boolean;
}
