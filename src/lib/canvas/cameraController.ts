import { motion } from '@/constants/tokens';
import { getBoundingRect, getFrameRect } from '@/src/lib/model/layout/geometry';

import { getRevealingCamera, isSameCamera, type Viewport } from './camera';
import { getFitCamera, getInitialCamera, getSlideCamera, getTopicCamera } from './cameraTargets';
import type { CameraState, Direction, MapCanvasHandle } from './canvasTypes';
import { findNeighborId } from './neighbors';
import type { SceneSettings } from './sceneSettings';
import type { SceneStore } from './sceneStore';

/** Camera moves that the app starts, as opposed to the user's fingers. */
export class CameraController implements MapCanvasHandle {
  private animation: { target: CameraState; endTime: number } | undefined;

  constructor(
    private readonly store: SceneStore,
    private readonly startAnimation: (target: CameraState) => void,
  ) {}

  /**
   * A first load can show the root before its branches. If several topics then arrive at once and the camera
   * has not moved, this frames them as if they had been there from the start. Returns a function that cancels it.
   */
  frameFirstTopics(): () => void {
    const { layout, camera: startCamera } = this.store;
    let previousTopicCount = layout.document.topicCount;
    return layout.document.subscribe(() => {
      const { topicCount } = layout.document;
      if (previousTopicCount <= 1 && topicCount > 2 && isSameCamera(this.getDestination(), startCamera)) {
        this.animateTo(getInitialCamera(layout, this.store.settings.viewport));
      }
      previousTopicCount = topicCount;
    });
  }

  /** Follows the focus, the selection and the topic being typed, until the returned function is called. */
  followSettings(isCameraRestored: boolean): () => void {
    // A restored camera takes precedence over the selection that was restored with it.
    const selectedTopicId = isCameraRestored ? this.store.settings.selectedTopicId : null;
    let previous: SceneSettings = { ...this.store.settings, selectedTopicId, draft: null };
    const handleCommit = (): void => {
      this.followChanges(previous, this.store.settings);
      previous = this.store.settings;
    };
    handleCommit();
    return this.store.commits.subscribe(handleCommit);
  }

  fitToContent(): void {
    this.animateTo(getFitCamera(this.store.layout, this.store.settings.viewport));
  }

  centerTopic(topicId: string, options?: { fitChildren?: boolean }): void {
    const placed = this.store.layout.getPlacedTopic(topicId);
    if (!placed) return;
    const { viewport } = this.store.settings;
    this.animateTo(
      options?.fitChildren
        ? getSlideCamera(placed, viewport)
        : getTopicCamera(placed, this.getDestination().scale, viewport),
    );
  }

  revealTopic(topicId: string): void {
    const placed = this.store.layout.getPlacedTopic(topicId);
    if (!placed) return;
    const destination = this.getDestination();
    const target = getRevealingCamera(getFrameRect(placed), destination, this.store.settings.viewport);
    if (target !== destination) this.animateTo(target);
  }

  getNeighborId(topicId: string, direction: Direction): string | null {
    return findNeighborId(this.store.layout, topicId, direction);
  }

  private followChanges(previous: SceneSettings, current: SceneSettings): void {
    const { focusTopicId, selectedTopicId, draft, viewport } = current;
    if (focusTopicId !== previous.focusTopicId) {
      if (focusTopicId !== null) this.fitToContent();
      else if (previous.focusTopicId !== null) this.centerTopic(previous.focusTopicId);
    }
    if (selectedTopicId && selectedTopicId !== previous.selectedTopicId) this.revealTopic(selectedTopicId);
    const hasViewportChanged = viewport !== previous.viewport;
    if (selectedTopicId && hasViewportChanged) this.keepTopicVisible(selectedTopicId, previous.viewport);
    if (draft && (draft !== previous.draft || hasViewportChanged)) this.revealTopic(draft.topicId);
  }

  /** After a rotation or when a sheet opens, reveals the topic again if it was visible in `previousViewport`. */
  private keepTopicVisible(topicId: string, previousViewport: Viewport): void {
    const placed = this.store.layout.getPlacedTopic(topicId);
    if (!placed) return;
    const destination = this.getDestination();
    const wasVisible =
      getRevealingCamera(getBoundingRect(placed), destination, previousViewport) === destination;
    if (wasVisible) this.revealTopic(topicId);
  }

  /** Where the camera will be once the running animation, if any, has ended. */
  private getDestination(): CameraState {
    return this.animation && Date.now() < this.animation.endTime ? this.animation.target : this.store.camera;
  }

  private animateTo(target: CameraState): void {
    this.animation = { target, endTime: Date.now() + motion.durationMs };
    this.startAnimation(target);
  }
}
