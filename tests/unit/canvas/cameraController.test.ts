import { CameraController } from '@/src/lib/canvas/cameraController';
import { createRecordPatch } from '@/src/lib/model/patch';
import { createTestDocument } from '@/tests/support/branchData';
import {
  createTestStore,
  getScreenPoint,
  installFakeFrames,
  PHONE_VIEWPORT,
} from '@/tests/support/sceneStore';

const SCREEN_CENTER = { x: PHONE_VIEWPORT.width / 2, y: PHONE_VIEWPORT.height / 2 };

function createController(fieldsByText = {}) {
  const document = createTestDocument(
    ['Root', '  Research', '    User interviews', '  Product', '    Onboarding flow'],
    fieldsByText,
  );
  const store = createTestStore(document, { camera: null });
  const startAnimation = jest.fn(store.setCamera);
  return { store, startAnimation, controller: new CameraController(store, startAnimation) };
}

beforeEach(installFakeFrames);
afterEach(() => jest.clearAllTimers());

test('a two-sided map opens with the root in the centre', () => {
  expect(getScreenPoint(createController().store, 'root')).toEqual(SCREEN_CENTER);
});

test('a one-sided map opens shifted, so that its branches are on screen', () => {
  const { store } = createController({ Research: { side: 'right' }, Product: { side: 'right' } });
  expect(getScreenPoint(store, 'root').x).toBeGreaterThan(0);
  expect(getScreenPoint(store, 'Onboarding flow').x).toBeLessThan(PHONE_VIEWPORT.width);
});

test.each([
  ['frames them', 0, 1],
  ['leaves a camera that the user has moved', 50, 0],
])('when the branches load after the root, it %s', (_outcome, panDistance, expectedAnimationCount) => {
  const document = createTestDocument(['Root']);
  const store = createTestStore(document);
  const startAnimation = jest.fn();
  new CameraController(store, startAnimation).frameFirstTopics();
  store.setCamera({ ...store.camera, x: panDistance });
  document.applyPatches(['A', 'B'].map((id) => createRecordPatch('topics', id, { parentId: 'root' })));
  expect(startAnimation).toHaveBeenCalledTimes(expectedAnimationCount);
});

test('Fit never zooms out past 0.25×', () => {
  const { store, controller } = createController({ Product: { x: 9_000, y: 0 } });
  controller.fitToContent();
  expect(store.camera.scale).toBe(0.25);
});

test('revealing a topic does not interrupt an animation that is centring it', () => {
  const { controller, startAnimation } = createController({ Product: { x: 9_000, y: 0 } });
  startAnimation.mockImplementation(() => undefined);
  controller.centerTopic('Product');
  controller.revealTopic('Product');
  expect(startAnimation).toHaveBeenCalledTimes(1);
});

/** "Product" is far off screen. */
function followSettings({ selectedTopicId = null, isCameraRestored = true } = {}) {
  const canvas = createController({ Product: { x: 9_000, y: 0 } });
  canvas.store.updateSettings({ selectedTopicId });
  canvas.controller.followSettings(isCameraRestored);
  return canvas;
}

function commitSettings(store, changes) {
  store.updateSettings(changes);
  store.commits.emit();
}

describe('an off-screen topic', () => {
  const isOnScreen = (store) => getScreenPoint(store, 'Product').x < PHONE_VIEWPORT.width;

  test.each([
    ['selected', { selectedTopicId: 'Product' }],
    ['typed in', { draft: { topicId: 'Product', text: 'Typed' } }],
  ])('is revealed when it is %s', (_action, changes) => {
    const { store } = followSettings();
    commitSettings(store, changes);
    expect(isOnScreen(store)).toBe(true);
  });

  test('that starts selected is revealed by a default camera', () => {
    expect(isOnScreen(followSettings({ selectedTopicId: 'Product', isCameraRestored: false }).store)).toBe(
      true,
    );
  });

  test('that starts selected does not move a restored camera', () => {
    expect(isOnScreen(followSettings({ selectedTopicId: 'Product' }).store)).toBe(false);
  });
});

describe('when a sheet opens', () => {
  function openSheet(selectedTopicId) {
    const canvas = followSettings({ selectedTopicId });
    commitSettings(canvas.store, { viewport: { ...PHONE_VIEWPORT, insetBottom: 500 } });
    return canvas;
  }

  test('a visible selection moves above it', () => {
    expect(getScreenPoint(openSheet('root').store, 'root').y).toBeLessThan(PHONE_VIEWPORT.height - 500);
  });

  test('a selection that the user panned away from stays off screen', () => {
    expect(openSheet('Product').startAnimation).not.toHaveBeenCalled();
  });
});

describe('a slide', () => {
  function showSlide(childFields) {
    const { store, controller } = createController({ 'User interviews': childFields });
    controller.centerTopic('Research', { fitChildren: true });
    return store;
  }

  test('zooms out until a long child is on screen', () => {
    const text = 'Interviews with twelve early customers';
    const store = showSlide({ text });
    const { width } = store.layout.getPlacedTopic(text);
    for (const offsetX of [-width / 2, width / 2]) {
      const edge = getScreenPoint(store, text, { x: offsetX, y: 0 });
      expect(edge.x).toBeGreaterThan(0);
      expect(edge.x).toBeLessThan(PHONE_VIEWPORT.width);
    }
  });

  test('stays legible when a child is too far away to fit', () => {
    expect(showSlide({ x: 9_000, y: 0 }).camera.scale).toBe(0.8);
  });
});
