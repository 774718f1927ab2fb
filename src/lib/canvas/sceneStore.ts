import { shallow } from 'zustand/shallow';

import { ChangeEmitter } from '@/src/lib/model/changeEmitter';
import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { containsRect, inflateRect, sortByDistance, type Rect } from '@/src/lib/model/layout/geometry';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';

import { getUncoveredRect, getVisibleRect, isSameCamera } from './camera';
import { getInitialCamera } from './cameraTargets';
import type { CameraState } from './canvasTypes';
import { LiveLayout } from './liveLayout';
import { deferMounts, deferOffScreenWork, MOUNT_BUDGETS } from './mountBudget';
import { buildScene, getRenderScale, type Scene } from './scene';
import { requiresLayout, requiresRedraw, type SceneSettings } from './sceneSettings';

/** Screen points that are drawn beyond each edge of the viewport. */
export const SCENE_MARGIN = 160;
/** The scene is rebuilt when less of its margin than this is left, or when it is enlarged by this ratio. */
const MIN_REMAINING_MARGIN = 60;
const MAX_ENLARGEMENT = 1.4;
/** Below this scale text is unreadable in motion, so new topics stay boxes until the camera settles. */
const MIN_MOVING_MOUNT_SCALE = 0.5;
const SETTLE_DELAY_MS = 120;

interface SceneSnapshot {
  scene: Scene;
  /** Follows the camera's scale only once the camera has settled. */
  renderScale: number;
  settings: SceneSettings;
}

/**
 * Keeps the scene around the camera up to date with the document, spreading mounts over frames.
 * Changes are applied when the layout or the snapshot is next read, so those of one event share one layout.
 */
export class SceneStore {
  /** The JavaScript thread's copy of the camera. */
  camera: CameraState;
  /** Emitted by the view once it has rendered a new snapshot. */
  readonly commits = new ChangeEmitter();
  private readonly liveLayout: LiveLayout;
  /** Relative to the layout's origin. */
  private reportedCamera: CameraState;
  /** The snapshot's scene before any of its topics were deferred. */
  private completeScene: Scene;
  private snapshot: SceneSnapshot;
  private revision = 0;
  /** Topics off screen may still be drawn as they were before the last edit. */
  private hasOutdatedTopics = false;
  private isMoving = false;
  private isPinching = false;
  private preferredAnchor: PlacedTopic | undefined;
  private frameRequest: number | undefined;
  private settleTimer: ReturnType<typeof setTimeout> | undefined;
  private onCameraSettle: ((camera: CameraState) => void) | undefined;
  private readonly changes = new ChangeEmitter();

  constructor(
    document: MapDocument,
    public settings: SceneSettings,
    savedCamera?: CameraState,
  ) {
    this.liveLayout = new LiveLayout(document, settings);
    this.camera = getInitialCamera(this.liveLayout.layout, settings.viewport, savedCamera);
    this.reportedCamera = this.camera;
    this.completeScene = this.buildCompleteScene();
    this.snapshot = this.createSnapshot(deferOffScreenWork(this.completeScene, [], this.getRegion(0)));
  }

  get layout(): MapLayout {
    this.applyPendingChanges();
    return this.liveLayout.layout;
  }

  getSnapshot(): SceneSnapshot {
    this.applyPendingChanges();
    return this.snapshot;
  }

  /** Increases whenever `getSnapshot` would return a new snapshot, without computing it. */
  getRevision = (): number => this.revision;

  subscribe = this.changes.subscribe;

  /** Follows the document until the returned function is called. */
  connect(onCameraSettle: (camera: CameraState) => void): () => void {
    this.onCameraSettle = onCameraSettle;
    this.scheduleSettle();
    const unsubscribe = this.liveLayout.followDocument(() => this.handlePendingChange());
    return () => {
      unsubscribe();
      clearTimeout(this.settleTimer);
      if (this.frameRequest !== undefined) cancelAnimationFrame(this.frameRequest);
      this.frameRequest = undefined;
    };
  }

  updateSettings(changes: Partial<SceneSettings>): void {
    const settings = { ...this.settings, ...changes };
    if (shallow(settings, this.settings)) return;
    this.settings = settings;
    this.handlePendingChange();
  }

  setCamera = (camera: CameraState): void => {
    if (isSameCamera(camera, this.camera)) return;
    this.camera = camera;
    this.isMoving = true;
    this.scheduleSettle();
    if (this.hasOutdatedTopics || this.isSceneStale()) this.requestFrame();
  };

  setPinching = (isPinching: boolean): void => {
    this.isPinching = isPinching;
    this.scheduleSettle();
  };

  /** Keeps `topicId`, in preference to the selection, at its screen position through the edit that follows. */
  anchorTopic(topicId: string): void {
    this.preferredAnchor = this.layout.getPlacedTopic(topicId);
    this.scheduleSettle();
  }

  getContentBounds(): Rect {
    return getContentBounds(this.layout, this.liveLayout.curves);
  }

  private handlePendingChange(): void {
    // A running timer is not restarted, so that a stream of edits cannot postpone the deferred work for ever.
    if (this.settleTimer === undefined) this.scheduleSettle();
    this.emitChange();
  }

  private applyPendingChanges(): void {
    const { scene, settings: drawnSettings } = this.snapshot;
    if (!this.liveLayout.isStale && this.settings === drawnSettings) return;
    const isLayoutStale = this.liveLayout.isStale || requiresLayout(drawnSettings, this.settings);
    // A new selection may not have been visible before this change, so it cannot be the anchor.
    if (isLayoutStale) this.updateLayout(drawnSettings.selectedTopicId);
    const isRedrawRequired = isLayoutStale || requiresRedraw(drawnSettings, this.settings);
    this.snapshot = this.createSnapshot(isRedrawRequired ? this.redrawScene() : scene);
  }

  private updateLayout(selectedTopicId: string | null): void {
    const { topics } = this.completeScene;
    this.liveLayout.applyChanges(this.settings, [
      ...(this.preferredAnchor ? [this.preferredAnchor] : []),
      ...topics.filter(({ id }) => id === selectedTopicId),
      ...sortByDistance(topics, this.camera),
    ]);
  }

  private getRegion(margin: number): Rect {
    return inflateRect(getVisibleRect(this.camera, this.settings.viewport), margin / this.camera.scale);
  }

  private buildCompleteScene(): Scene {
    const { theme, spotlightTopicId } = this.settings;
    const region = this.getRegion(SCENE_MARGIN);
    return buildScene(this.liveLayout.layout, {
      region,
      scale: this.camera.scale,
      theme,
      spotlightTopicId,
      curves: this.liveLayout.curves,
    });
  }

  private isSceneStale(): boolean {
    const enlargement = this.camera.scale / this.completeScene.scale;
    const isScaleStale = this.isMoving ? enlargement > MAX_ENLARGEMENT : enlargement !== 1;
    return isScaleStale || !containsRect(this.completeScene.region, this.getRegion(MIN_REMAINING_MARGIN));
  }

  private getFrameMountBudget(): number {
    if (this.isPinching) return 0;
    if (!this.isMoving) return MOUNT_BUDGETS.resting;
    return this.camera.scale < MIN_MOVING_MOUNT_SCALE ? 0 : MOUNT_BUDGETS.moving;
  }

  private scheduleSettle(): void {
    clearTimeout(this.settleTimer);
    this.settleTimer = this.isPinching ? undefined : setTimeout(() => this.settleScene(), SETTLE_DELAY_MS);
  }

  private settleScene(): void {
    const { origin } = this.layout;
    this.settleTimer = undefined;
    this.isMoving = false;
    this.preferredAnchor = undefined;
    this.requestFrame();
    const camera = { ...this.camera, x: this.camera.x - origin.x, y: this.camera.y - origin.y };
    if (!isSameCamera(camera, this.reportedCamera)) this.onCameraSettle?.(camera);
    this.reportedCamera = camera;
  }

  private requestFrame(): void {
    this.frameRequest ??= requestAnimationFrame(() => {
      this.frameRequest = undefined;
      this.drawFrame();
    });
  }

  private drawFrame(): void {
    const mountedTopics = this.getSnapshot().scene.topics;
    if (this.isSceneStale()) this.completeScene = this.buildCompleteScene();
    const mountBudget = this.getFrameMountBudget();
    const scene = deferMounts(this.completeScene, mountedTopics, mountBudget, this.camera);
    if (scene.deferredTopics.length > 0 && mountBudget > 0) this.requestFrame();
    // A frame that may not mount does not unmount either, which leaves it only the vector layer to update.
    const keepsTopics = mountBudget === 0 && !this.hasOutdatedTopics;
    this.hasOutdatedTopics = false;
    this.publishScene(keepsTopics ? { ...scene, topics: mountedTopics } : scene);
  }

  private redrawScene(): Scene {
    this.completeScene = this.buildCompleteScene();
    this.hasOutdatedTopics = true;
    // While the user types, the insets are opaque: the header, the text field and the keyboard.
    const { draft, viewport } = this.settings;
    const visibleRect = draft ? getUncoveredRect(this.camera, viewport) : this.getRegion(0);
    return deferOffScreenWork(this.completeScene, this.snapshot.scene.topics, visibleRect);
  }

  private createSnapshot(scene: Scene): SceneSnapshot {
    const renderScale = this.isMoving ? this.snapshot.renderScale : getRenderScale(this.camera.scale);
    return { scene, renderScale, settings: this.settings };
  }

  private publishScene(scene: Scene): void {
    const snapshot = this.createSnapshot(scene);
    if (shallow(snapshot, this.snapshot)) return;
    this.snapshot = snapshot;
    this.emitChange();
  }

  private emitChange(): void {
    this.revision += 1;
    this.changes.emit();
  }
}
