import type { MapTheme } from '@/constants/mapThemes';
import { getConnectionCurves, type ConnectionCurve } from '@/src/lib/model/layout/connectionCurve';
import { getContentBounds } from '@/src/lib/model/layout/contentBounds';
import { getDistance, inflateRect, type Point, type Rect } from '@/src/lib/model/layout/geometry';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import { MapLayout, type LayoutOptions } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';

import { clampScale, getVisibleRect, type Viewport } from './camera';
import { getDefaultCamera } from './cameraTargets';
import type { CameraState } from './canvasTypes';
import { anchorLayout } from './layoutAnchor';
import { buildScene, getRenderScale, type Scene } from './scene';

/** Screen points that are drawn beyond each edge of the viewport. */
export const SCENE_MARGIN = 160;
/** The most topics that one frame mounts. */
export const MOUNT_BUDGETS = { zooming: 0, panning: 4, resting: 12, editing: 60 } as const;
const REBUILD_DISTANCE = SCENE_MARGIN / 2;
const REBUILD_SCALE_RATIO = 1.2;
/** Below this scale text is unreadable in motion, so a pan draws new topics as boxes. */
const MIN_PANNING_MOUNT_SCALE = 0.5;
const SETTLE_DELAY_MS = 120;

export interface SceneSettings {
  layoutOptions: LayoutOptions;
  viewport: Viewport;
  theme: MapTheme;
  selectedTopicId: string | null;
  spotlightTopicId: string | null;
}

export interface SceneSnapshot {
  scene: Scene;
  /** Follows the camera's scale only once the camera has settled. */
  renderScale: number;
}

function sortByDistance(topics: readonly PlacedTopic[], point: Point): PlacedTopic[] {
  return topics
    .map((placed) => ({ placed, distance: getDistance(placed, point) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ placed }) => placed);
}

/** Keeps the scene around the camera up to date with the document, spreading mounts over frames. */
export class SceneStore {
  readonly layout: MapLayout;
  /** The JavaScript thread's copy of the camera. */
  camera: CameraState;
  private snapshot: SceneSnapshot;
  private curves: ConnectionCurve[];
  private revision: number;
  private motion: 'resting' | 'panning' | 'zooming' = 'resting';
  private isPinching = false;
  private preferredAnchor: PlacedTopic | undefined;
  private frameRequest: number | undefined;
  private settleTimer: ReturnType<typeof setTimeout> | undefined;
  private onCameraSettle: ((camera: CameraState) => void) | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    document: MapDocument,
    public settings: SceneSettings,
    initialCamera?: CameraState,
  ) {
    this.layout = new MapLayout(document, settings.layoutOptions);
    this.revision = document.revision;
    this.curves = getConnectionCurves(this.layout);
    this.camera = this.chooseInitialCamera(initialCamera);
    this.snapshot = {
      scene: this.createScene([], MOUNT_BUDGETS.editing),
      renderScale: getRenderScale(this.camera.scale),
    };
  }

  getSnapshot = (): SceneSnapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Follows the document until the returned function is called. */
  connect(onCameraSettle: (camera: CameraState) => void): () => void {
    const { document } = this.layout;
    this.onCameraSettle = onCameraSettle;
    if (this.revision !== document.revision) {
      this.layout.invalidateAll();
      this.handleLayoutChange();
    }
    this.scheduleDeferredMounts();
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
    if (previous.layoutOptions !== settings.layoutOptions) {
      // The previous selection is the anchor, because the next one may not have been visible.
      this.settings = { ...settings, selectedTopicId: previous.selectedTopicId };
      this.layout.setOptions(settings.layoutOptions);
      this.handleLayoutChange();
    }
    this.settings = settings;
    const { scene } = this.snapshot;
    const isResized =
      previous.viewport.width !== settings.viewport.width ||
      previous.viewport.height !== settings.viewport.height;
    if (isResized || scene.theme !== settings.theme || scene.spotlightTopicId !== settings.spotlightTopicId) {
      this.publishScene(MOUNT_BUDGETS.editing);
    }
  }

  setCamera = (camera: CameraState): void => {
    if (camera.scale !== this.camera.scale) this.motion = 'zooming';
    else if (camera.x !== this.camera.x || camera.y !== this.camera.y) this.motion = 'panning';
    else return;
    this.camera = camera;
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

  /** A saved camera is dropped when the map has changed so much that it would show nothing. */
  private chooseInitialCamera(savedCamera: CameraState | undefined): CameraState {
    const { viewport } = this.settings;
    if (!savedCamera) return getDefaultCamera(this.layout, viewport);
    const camera = { ...savedCamera, scale: clampScale(savedCamera.scale) };
    const isUsable =
      !this.layout.getTopTopic() || this.layout.findTopics(getVisibleRect(camera, viewport)).length > 0;
    return isUsable ? camera : getDefaultCamera(this.layout, viewport);
  }

  private handleLayoutChange(): void {
    const { topics, deferredTopics } = this.snapshot.scene;
    const previousOrigin = this.layout.origin;
    anchorLayout(this.layout, [
      ...(this.preferredAnchor ? [this.preferredAnchor] : []),
      ...topics.filter(({ id }) => id === this.settings.selectedTopicId),
      ...sortByDistance([...topics, ...deferredTopics], this.camera),
    ]);
    this.revision = this.layout.document.revision;
    this.curves = getConnectionCurves(this.layout);
    this.publishScene(this.isPinching ? MOUNT_BUDGETS.zooming : MOUNT_BUDGETS.editing);
    if (getDistance(previousOrigin, this.layout.origin) > 0) this.scheduleSettle();
  }

  private getMountBudget(): number {
    const isTooFarOut = this.motion === 'panning' && this.camera.scale < MIN_PANNING_MOUNT_SCALE;
    return this.isPinching || isTooFarOut ? 0 : MOUNT_BUDGETS[this.motion];
  }

  private isSceneStale(): boolean {
    const { region, scale } = this.snapshot.scene;
    const required = inflateRect(
      getVisibleRect(this.camera, this.settings.viewport),
      (SCENE_MARGIN - REBUILD_DISTANCE) / this.camera.scale,
    );
    return (
      this.camera.scale / scale > REBUILD_SCALE_RATIO ||
      required.left < region.left ||
      required.top < region.top ||
      required.right > region.right ||
      required.bottom > region.bottom
    );
  }

  private scheduleSettle(): void {
    clearTimeout(this.settleTimer);
    if (!this.isPinching) this.settleTimer = setTimeout(() => this.settleCamera(), SETTLE_DELAY_MS);
  }

  private settleCamera(): void {
    const { camera, layout } = this;
    if (this.motion !== 'resting') this.requestFrame();
    this.motion = 'resting';
    this.preferredAnchor = undefined;
    this.scheduleDeferredMounts();
    this.onCameraSettle?.({
      x: camera.x - layout.origin.x,
      y: camera.y - layout.origin.y,
      scale: camera.scale,
    });
  }

  private scheduleDeferredMounts(): void {
    if (this.snapshot.scene.deferredTopics.length > 0 && this.getMountBudget() > 0) this.requestFrame();
  }

  private requestFrame(): void {
    this.frameRequest ??= requestAnimationFrame(() => {
      this.frameRequest = undefined;
      this.publishScene(this.getMountBudget());
    });
  }

  private publishScene(mountBudget: number): void {
    this.snapshot = {
      scene: this.createScene(this.snapshot.scene.topics, mountBudget),
      renderScale: this.motion === 'resting' ? getRenderScale(this.camera.scale) : this.snapshot.renderScale,
    };
    this.scheduleDeferredMounts();
    this.listeners.forEach((listener) => listener());
  }

  /** Mounts at most `mountBudget` topics beyond `mountedTopics`, nearest to the centre first. */
  private createScene(mountedTopics: readonly PlacedTopic[], mountBudget: number): Scene {
    const { camera, curves } = this;
    const { viewport, theme, spotlightTopicId } = this.settings;
    const region = inflateRect(getVisibleRect(camera, viewport), SCENE_MARGIN / camera.scale);
    const scene = buildScene(this.layout, { region, scale: camera.scale, theme, spotlightTopicId, curves });
    const mountedIds = new Set(mountedTopics.map(({ id }) => id));
    const newTopics = scene.topics.filter(({ id }) => !mountedIds.has(id));
    if (newTopics.length <= mountBudget) return scene;
    const deferredTopics = new Set(sortByDistance(newTopics, camera).slice(mountBudget));
    return {
      ...scene,
      topics: scene.topics.filter((placed) => !deferredTopics.has(placed)),
      deferredTopics: [...deferredTopics],
    };
  }
}
