import { createStore } from 'zustand/vanilla';

import { getDistance, type Point } from '@/src/lib/model/layout/geometry';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';

import { convertMapToScreen, convertScreenToMap } from './camera';
import type { CameraState, CanvasTarget, MapCanvasProps } from './canvasTypes';
import { findDropTarget, type DropTarget } from './dropTarget';
import { findTargetAt, findTopicAt } from './hitTest';
import type { SceneStore } from './sceneStore';

const DOUBLE_TAP_INTERVAL_MS = 320;
/** Screen points that a held finger may drift before the press counts as a drag. */
const DRAG_THRESHOLD = 8;

export interface DragState {
  placed: PlacedTopic;
  pickUpPoint: Point;
  /** From the finger to the topic's centre, in screen points. */
  grabOffset: Point;
  scale: number;
  hasMoved: boolean;
  /** Set on release: the screen point to which the dragged copy animates before it disappears. */
  landingPoint: Point | null;
}

interface DragStoreState {
  drag: DragState | null;
  /** Separate from `drag`, so that a new target does not re-render the dragged copy. */
  target: DropTarget | null;
}

export type TouchHandlers = Pick<MapCanvasProps, 'onTap' | 'onLongPress' | 'onDrop'>;

interface TouchEffects {
  playHaptic: (kind: 'tap' | 'drag') => void;
  /** While true, the finger moves the dragged topic instead of the camera. */
  setDragging: (isDragging: boolean) => void;
}

/** Turns taps and long presses, given as screen points with the camera of that moment, into canvas events. */
export class TouchController {
  readonly dragStore = createStore<DragStoreState>(() => ({ drag: null, target: null }));
  private handlers: TouchHandlers = {};
  private lastTap: { targetKey: string; time: number } | undefined;
  private press: { topicId: string; pointer: Point } | undefined;

  constructor(
    private readonly store: SceneStore,
    private readonly effects: TouchEffects,
  ) {}

  setHandlers(handlers: TouchHandlers): void {
    this.handlers = handlers;
  }

  handleTap = (pointer: Point, camera: CameraState): void => {
    const { viewport, selectedTopicId } = this.store.settings;
    const point = convertScreenToMap(pointer, camera, viewport);
    const target = findTargetAt(this.store.getSnapshot().scene, point, camera.scale, selectedTopicId);
    const tap = { targetKey: JSON.stringify(target), time: Date.now() };
    const isRepeat =
      this.lastTap?.targetKey === tap.targetKey && tap.time - this.lastTap.time < DOUBLE_TAP_INTERVAL_MS;
    this.lastTap = isRepeat ? undefined : tap;
    this.activateTarget(target, isRepeat);
  };

  /** Performs a screen reader's action on a topic. */
  handleAccessibilityAction = (topicId: string, actionName: string): void => {
    if (actionName === 'longpress') this.handlers.onLongPress?.(topicId);
    else this.activateTarget({ kind: actionName === 'toggleFold' ? 'foldToggle' : 'topic', topicId }, false);
  };

  startPress = (pointer: Point, camera: CameraState): void => {
    const { viewport } = this.store.settings;
    const point = convertScreenToMap(pointer, camera, viewport);
    const placed = findTopicAt(this.store.getSnapshot().scene, point, camera.scale);
    this.press = placed && { topicId: placed.id, pointer };
    if (!placed || !(this.handlers.onDrop || this.handlers.onLongPress)) return;
    this.effects.playHaptic('drag');
    if (!this.handlers.onDrop || !placed.parent) return;
    const center = convertMapToScreen(placed, camera, viewport);
    const grabOffset = { x: center.x - pointer.x, y: center.y - pointer.y };
    this.effects.setDragging(true);
    this.setDrag({
      placed,
      pickUpPoint: pointer,
      grabOffset,
      scale: camera.scale,
      hasMoved: false,
      landingPoint: null,
    });
  };

  movePress = (pointer: Point, camera: CameraState): void => {
    const drag = this.getActiveDrag();
    if (!drag || !this.hasPressMoved(pointer)) return;
    const target = this.findTarget(drag, pointer, camera);
    const previousTarget = this.dragStore.getState().target;
    const isSameTarget =
      target?.kind === previousTarget?.kind && target?.reference.id === previousTarget?.reference.id;
    if (drag.hasMoved && isSameTarget) return;
    if (target && target.kind !== 'position') this.effects.playHaptic('tap');
    this.dragStore.setState({ drag: drag.hasMoved ? drag : { ...drag, hasMoved: true }, target });
  };

  /** `isCancelled` is true when a second finger or the system interrupted the press. */
  endPress = (pointer: Point, camera: CameraState, isCancelled: boolean): void => {
    const { press } = this;
    if (!press) return;
    const drag = this.getActiveDrag();
    const hasMoved = this.hasPressMoved(pointer);
    this.press = undefined;
    this.effects.setDragging(false);
    if (drag && hasMoved && !isCancelled) {
      this.dropTopic(drag, pointer, camera);
      return;
    }
    this.setDrag(null);
    if (!hasMoved && !isCancelled) this.handlers.onLongPress?.(press.topicId);
  };

  finishLanding = (): void => {
    if (!this.getActiveDrag()) this.setDrag(null);
  };

  private activateTarget(target: CanvasTarget, isRepeat: boolean): void {
    if (!this.handlers.onTap) return;
    if (target.kind !== 'background') this.effects.playHaptic('tap');
    if (target.kind === 'foldToggle' || target.kind === 'taskCheckbox')
      this.store.anchorTopic(target.topicId);
    this.handlers.onTap(target, isRepeat);
  }

  /** The dragged copy lands where the topic is afterwards, which after a rejected drop is where it was. */
  private dropTopic(drag: DragState, pointer: Point, camera: CameraState): void {
    const target = this.findTarget(drag, pointer, camera);
    if (target) {
      this.store.anchorTopic(target.reference.id);
      if (this.handlers.onDrop?.(drag.placed.id, target.action)) this.effects.playHaptic('drag');
    }
    const placed = this.store.layout.getPlacedTopic(drag.placed.id);
    const landingPoint = placed && convertMapToScreen(placed, camera, this.store.settings.viewport);
    this.setDrag(landingPoint ? { ...drag, landingPoint } : null);
  }

  private findTarget(
    { placed, grabOffset }: DragState,
    pointer: Point,
    camera: CameraState,
  ): DropTarget | null {
    const point = convertScreenToMap(pointer, camera, this.store.settings.viewport);
    const center = { x: point.x + grabOffset.x / camera.scale, y: point.y + grabOffset.y / camera.scale };
    return findDropTarget(this.store.layout, placed.id, point, center);
  }

  private hasPressMoved(pointer: Point): boolean {
    if (this.getActiveDrag()?.hasMoved) return true;
    return this.press !== undefined && getDistance(this.press.pointer, pointer) > DRAG_THRESHOLD;
  }

  private getActiveDrag(): DragState | null {
    const { drag } = this.dragStore.getState();
    return drag?.landingPoint ? null : drag;
  }

  private setDrag(drag: DragState | null): void {
    this.dragStore.setState({ drag, target: null });
  }
}
