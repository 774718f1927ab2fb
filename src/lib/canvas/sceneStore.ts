import type { MapTheme } from '@/constants/mapThemes';
import { ChangeEmitter } from '@/src/lib/model/changeEmitter';
import { getConnectionCurves, type ConnectionCurve } from '@/src/lib/model/layout/connectionCurve';
import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { containsRect, inflateRect, sortByDistance, type Rect } from '@/src/lib/model/layout/geometry';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import { MapLayout, type LayoutOptions } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';

import { getVisibleRect, isSameCamera, type Viewport } from './camera';
import { getInitialCamera } from './cameraTargets';
import type { CameraState } from './canvasTypes';
import { anchorLayout } from './layoutAnchor';
import { deferMounts, deferOffScreenWork, MOUNT_BUDGETS } from './mountBudget';
import { buildScene, getRenderScale, type Scene } from './scene';

/** Screen points that are drawn beyond each edge of the viewport. */
export const SCENE_MARGIN = 160;
/** The scene is rebuilt when less of its margin than this is left, or when it is enlarged by this ratio. */
const MIN_REMAINING_MARGIN = 60;
const MAX_ENLARGEMENT = 1.4;
/** Below this scale text is unreadable in motion, so new topics stay boxes until the camera settles. */
const MIN_MOVING_MOUNT_SCALE = 0.5;
const SETTLE_DELAY_MS = 120;

export interface SceneSettings {
  layoutOptions: LayoutOptions;
  viewport: Viewport;
  theme: MapTheme;
  selectedTopicId: string | null;
  spotlightTopicId: string | null;
}

interface SceneSnapshot {
  scene: Scene;
  /** Follows the camera's scale only once the camera has settled. */
  renderScale: number;
}

/** Keeps the scene around the camera up to date with the document, spreading mounts over frames. */
export class SceneStore {
  readonly layout: MapLayout;
  /** The JavaScript thread's copy of the camera. */
  camera: CameraState;
  /** Relative to the layout's origin. */
  private reportedCamera: CameraState;
  private curves: ConnectionCurve[];
  /** The snapshot's scene before any of its topics were deferred. */
  private completeScene: Scene;
  private snapshot: SceneSnapshot;
  private revision: number;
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
    this.layout = new MapLayout(document, settings.layoutOptions);
    this.revision = document.revision;
    this.curves = getConnectionCurves(this.layout);
    this.camera = getInitialCamera(this.layout, settings.viewport, savedCamera);
    this.reportedCamera = this.camera;
    this.completeScene = this.buildCompleteScene();
    this.snapshot = {
      scene: deferOffScreenWork(this.completeScene, [], this.getRegion(0)),
      renderScale: getRenderScale(this.camera.scale),
    };
  }

  getSnapshot = (): SceneSnapshot => this.snapshot;

  subscribe = this.changes.subscribe;

  /** Follows the document until the returned function is called. */
  connect(onCameraSettle: (camera: CameraState) => void): () => void {
    const { document } = this.layout;
    this.onCameraSettle = onCameraSettle;
    if (this.revision !== document.revision) {
      this.layout.invalidateAll();
      this.handleLayoutChange();
    }
    this.scheduleSettle();
    const unsubscribe = document.subscribe(({ topicIds, parentIds }) => {
      this.layout.invalidateTopics([...topicIds, ...parentIds]);
      this.handleLayoutChange();
    });
    return () => {
      unsubscribe();
      clearTimeout(this.settleTimer);
      if (this.frameRequest !== undefined) cancelAnimationFrame(this.frameRequest);
      this.frameRequest = undefined;
    };
  }

  setSettings(settings: SceneSettings): void {
    const previous = this.settings;
    this.settings = settings;
    if (previous.layoutOptions !== settings.layoutOptions) {
      this.layout.setOptions(settings.layoutOptions);
      // The next selection may not have been visible before this change, so it cannot be the anchor.
      this.handleLayoutChange(previous.selectedTopicId);
    } else if (
      previous.viewport.width !== settings.viewport.width ||
      previous.viewport.height !== settings.viewport.height ||
      previous.theme !== settings.theme ||
      previous.spotlightTopicId !== settings.spotlightTopicId
    ) {
      this.redrawScene();
    }
  }

  setCamera = (camera: CameraState): void => {
    if (isSameCamera(camera, this.camera)) return;
    this.camera = camera;
    this.isMoving = true;
    this.scheduleSettle();
    if (this.isSceneStale()) this.requestFrame();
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
    return getContentBounds(this.layout, this.curves);
  }

  private handleLayoutChange(selectedTopicId = this.settings.selectedTopicId): void {
    const { topics } = this.completeScene;
    anchorLayout(this.layout, [
      ...(this.preferredAnchor ? [this.preferredAnchor] : []),
      ...topics.filter(({ id }) => id === selectedTopicId),
      ...sortByDistance(topics, this.camera),
    ]);
    this.revision = this.layout.document.revision;
    this.curves = getConnectionCurves(this.layout);
    this.redrawScene();
  }

  private getRegion(margin: number): Rect {
    return inflateRect(getVisibleRect(this.camera, this.settings.viewport), margin / this.camera.scale);
  }

  private buildCompleteScene(): Scene {
    const { theme, spotlightTopicId } = this.settings;
    const region = this.getRegion(SCENE_MARGIN);
    return buildScene(this.layout, {
      region,
      scale: this.camera.scale,
      theme,
      spotlightTopicId,
      curves: this.curves,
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
    this.settleTimer = undefined;
    this.isMoving = false;
    this.preferredAnchor = undefined;
    this.requestFrame();
    const { origin } = this.layout;
    const camera = { ...this.camera, x: this.camera.x - origin.x, y: this.camera.y - origin.y };
    if (!isSameCamera(camera, this.reportedCamera)) this.onCameraSettle?.(camera);
    this.reportedCamera = camera;
  }

  private requestFrame(): void {
    this.frameRequest ??= requestAnimationFrame(() => {
      this.frameRequest = undefined;
      if (this.isSceneStale()) this.completeScene = this.buildCompleteScene();
      const mountBudget = this.getFrameMountBudget();
      const mountedTopics = this.snapshot.scene.topics;
      const scene = deferMounts(this.completeScene, mountedTopics, mountBudget, this.camera);
      if (scene.deferredTopics.length > 0 && mountBudget > 0) this.requestFrame();
      // A frame that may not mount does not unmount either, which leaves it only the vector layer to update.
      this.publishScene(mountBudget > 0 ? scene : { ...scene, topics: mountedTopics });
    });
  }

  private redrawScene(): void {
    this.completeScene = this.buildCompleteScene();
    // A running timer is not restarted, so that a stream of edits cannot postpone the deferred work for ever.
    if (this.settleTimer === undefined) this.scheduleSettle();
    this.publishScene(deferOffScreenWork(this.completeScene, this.snapshot.scene.topics, this.getRegion(0)));
  }

  private publishScene(scene: Scene): void {
    const renderScale = this.isMoving ? this.snapshot.renderScale : getRenderScale(this.camera.scale);
    this.snapshot = { scene, renderScale };
    this.changes.emit();
  }
}
