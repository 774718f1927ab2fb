import { DEFAULT_MAP_THEME } from '@/constants/mapThemes';
import { convertMapToScreen } from '@/src/lib/canvas/camera';
import { DEFAULT_CANVAS_VIEW } from '@/src/lib/canvas/canvasView';
import { SceneStore } from '@/src/lib/canvas/sceneStore';

import { LAYOUT_OPTIONS } from './layout';

export const FRAME_MS = 16;
export const PHONE_VIEWPORT = { width: 390, height: 844, insetTop: 0, insetBottom: 0 };

export function installFakeFrames() {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_MS);
  globalThis.cancelAnimationFrame = (request) => clearTimeout(request);
}

export function createTestStore(
  document,
  { camera = { x: 0, y: 0, scale: 1 }, onCameraSettle = jest.fn(), ...settings } = {},
) {
  const store = new SceneStore(
    document,
    {
      ...DEFAULT_CANVAS_VIEW,
      ...LAYOUT_OPTIONS,
      viewport: PHONE_VIEWPORT,
      theme: DEFAULT_MAP_THEME,
      spotlightTopicId: null,
      ...settings,
    },
    camera,
  );
  store.connect(onCameraSettle);
  return store;
}

export function getScreenPoint(store, topicId, offset = { x: 0, y: 0 }) {
  const { x, y } = store.layout.getPlacedTopic(topicId);
  return convertMapToScreen({ x: x + offset.x, y: y + offset.y }, store.camera, PHONE_VIEWPORT);
}
