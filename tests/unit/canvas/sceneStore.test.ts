import { getVisibleRect } from '@/src/lib/canvas/camera';
import { MOUNT_BUDGETS } from '@/src/lib/canvas/mountBudget';
import { SCENE_MARGIN } from '@/src/lib/canvas/sceneStore';
import { addTopic } from '@/src/lib/model/commands/insertBranch';
import { moveTopic } from '@/src/lib/model/commands/moveTopic';
import { getRectFrame } from '@/src/lib/model/layout/geometry';
import { updateRecordPatch } from '@/src/lib/model/patch';
import { createTestDocument } from '@/tests/support/branchData';
import {
  createTestStore,
  FRAME_MS,
  getScreenPoint,
  installFakeFrames,
  PHONE_VIEWPORT,
} from '@/tests/support/sceneStore';

/** Main branches A and B, both on the right, with leaves A0… and B0…. */
function createLargeDocument(leafCount = 200) {
  const listBranch = (name) => [
    `  ${name}`,
    ...Array.from({ length: leafCount }, (_, index) => `    ${name}${index}`),
  ];
  return createTestDocument(['Root', ...listBranch('A'), ...listBranch('B')], {
    A: { side: 'right' },
    B: { side: 'right' },
  });
}

function moveCameraTo(store, topicId, scale = 1) {
  const { x, y } = store.layout.getPlacedTopic(topicId);
  store.setCamera({ x, y, scale });
}

function getMountedIds(store) {
  return store.getSnapshot().scene.topics.map(({ id }) => id);
}

beforeEach(installFakeFrames);
afterEach(() => jest.clearAllTimers());

describe('mounting', () => {
  test('only the topics near the viewport are mounted', () => {
    expect(getMountedIds(createTestStore(createLargeDocument(5_000))).length).toBeLessThan(30);
  });

  test.each([0.25, 1, 3])('at scale %d the vector layer is the screen plus the margin', (scale) => {
    const { scene } = createTestStore(createLargeDocument(), { camera: { x: 0, y: 0, scale } }).getSnapshot();
    expect(getRectFrame(scene.region).height * scene.scale).toBeCloseTo(
      PHONE_VIEWPORT.height + 2 * SCENE_MARGIN,
    );
  });

  test('thousands of siblings share one trunk', () => {
    const { scene } = createTestStore(createLargeDocument(5_000)).getSnapshot();
    const subpathCount = scene.branchGroups.flatMap(({ path }) => path.match(/M/g)).length;
    expect(subpathCount).toBeLessThan(50);
  });

  test('a pan mounts few topics a frame', () => {
    const store = createTestStore(createLargeDocument());
    moveCameraTo(store, 'A50');
    jest.advanceTimersByTime(FRAME_MS);
    expect(getMountedIds(store)).toHaveLength(MOUNT_BUDGETS.moving);
  });

  test('a pinch mounts nothing, and draws new topics as boxes', () => {
    const store = createTestStore(createLargeDocument());
    const mountedIds = getMountedIds(store);
    store.setPinching(true);
    store.setCamera({ x: 0, y: 0, scale: 0.25 });
    jest.runAllTimers();
    expect(getMountedIds(store)).toEqual(mountedIds);
    expect(store.getSnapshot().scene.deferredTopics.length).toBeGreaterThan(0);
  });

  test('at rest, every topic on screen is mounted', () => {
    const store = createTestStore(createLargeDocument());
    moveCameraTo(store, 'A50', 0.25);
    jest.runAllTimers();
    const visibleIds = store.layout
      .findTopics(getVisibleRect(store.camera, PHONE_VIEWPORT))
      .map(({ id }) => id);
    expect(getMountedIds(store)).toEqual(expect.arrayContaining(visibleIds));
  });

  test('views are redrawn at the new scale only when the pinch has ended', () => {
    const store = createTestStore(createLargeDocument());
    store.setPinching(true);
    store.setCamera({ x: 0, y: 0, scale: 3 });
    jest.runAllTimers();
    expect(store.getSnapshot().renderScale).toBe(1);
    store.setPinching(false);
    jest.runAllTimers();
    expect(store.getSnapshot().renderScale).toBe(3);
  });
});

function createStoreAt(topicId, settings = {}) {
  const document = createLargeDocument();
  const store = createTestStore(document, settings);
  moveCameraTo(store, topicId);
  jest.runAllTimers();
  return { document, store };
}

describe('after an edit', () => {
  /** Adds a topic in the centre, which moves A55 on screen and A59 in the margin. */
  function editInCenter(settings) {
    const { document, store } = createStoreAt('A50', settings);
    document.applyPatches(addTopic(document, 'new', { parentId: 'A', index: 51 }).patches);
    const isUpToDate = (topicId) =>
      store.getSnapshot().scene.topics.find(({ id }) => id === topicId).y ===
      store.layout.getPlacedTopic(topicId).y;
    return { store, isUpToDate };
  }

  test('only the topics on screen are updated at once', () => {
    expect(['A55', 'A59'].map(editInCenter().isUpToDate)).toEqual([true, false]);
  });

  test('topics behind the keyboard are not updated at once', () => {
    const viewport = { ...PHONE_VIEWPORT, insetBottom: 300 };
    const { isUpToDate } = editInCenter({ viewport, draft: { topicId: 'A50', text: 'A50' } });
    expect(['A51', 'A55'].map(isUpToDate)).toEqual([true, false]);
  });

  test('the margin is updated at rest', () => {
    const { isUpToDate } = editInCenter();
    jest.runAllTimers();
    expect(isUpToDate('A59')).toBe(true);
  });

  test.each([
    ['pan', false],
    ['pinch', true],
  ])('the margin is updated in the first frame of a %s', (_gesture, isPinching) => {
    const { store, isUpToDate } = editInCenter();
    store.setPinching(isPinching);
    moveCameraTo(store, 'new');
    jest.advanceTimersByTime(FRAME_MS);
    expect(isUpToDate('A59')).toBe(true);
  });
});

describe('the view does not jump', () => {
  test('when a topic is added off screen', () => {
    const { document, store } = createStoreAt('B150');
    const expectedPoint = getScreenPoint(store, 'B150');
    document.applyPatches(addTopic(document, 'new', { parentId: 'B', index: 0 }).patches);
    expect(getScreenPoint(store, 'B150')).toEqual(expectedPoint);
  });

  test('when a topic is added between the selection and the centre', () => {
    const { document, store } = createStoreAt('B150', { selectedTopicId: 'B155' });
    const expectedPoint = getScreenPoint(store, 'B155');
    document.applyPatches(addTopic(document, 'new', { parentId: 'B', index: 153 }).patches);
    expect(getScreenPoint(store, 'B155')).toEqual(expectedPoint);
  });

  test('when the selected topic is moved far away', () => {
    const { document, store } = createStoreAt('B150', { selectedTopicId: 'B155' });
    const expectedPoint = getScreenPoint(store, 'B150');
    document.applyPatches(moveTopic(document, 'B155', { parentId: 'A0' }).patches);
    expect(getScreenPoint(store, 'B150')).toEqual(expectedPoint);
  });

  test('when the selected topic grows wider', () => {
    const { document, store } = createStoreAt('B150', { selectedTopicId: 'B150' });
    const expectedPoint = getScreenPoint(store, 'B151');
    document.applyPatches([updateRecordPatch('topics', 'B150', { text: 'A much longer name' })]);
    expect(getScreenPoint(store, 'B151')).toEqual(expectedPoint);
  });

  test('when the map is reopened with the camera reported after an edit', () => {
    const onCameraSettle = jest.fn();
    const { document, store } = createStoreAt('B150', { onCameraSettle });
    document.applyPatches(addTopic(document, 'new', { parentId: 'B', index: 0 }).patches);
    jest.runAllTimers();
    const reopenedStore = createTestStore(document, { camera: onCameraSettle.mock.lastCall[0] });
    expect(getScreenPoint(reopenedStore, 'B150')).toEqual(getScreenPoint(store, 'B150'));
  });
});

test('a saved camera that shows nothing is replaced by the default', () => {
  const store = createTestStore(createLargeDocument(), { camera: { x: 90_000, y: 0, scale: 1 } });
  expect(store.camera).toMatchObject({ x: 0, y: 0 });
});
