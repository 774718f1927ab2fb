import { convertMapToScreen } from '@/src/lib/canvas/camera';
import { TouchController } from '@/src/lib/canvas/touchController';
import { positionTopic } from '@/src/lib/model/commands/moveTopic';
import { createRecordPatch } from '@/src/lib/model/patch';
import { createTestDocument } from '@/tests/support/branchData';
import {
  createTestStore,
  getScreenPoint,
  installFakeFrames,
  PHONE_VIEWPORT,
} from '@/tests/support/sceneStore';

const OUTLINE = ['Root', '  A', '    A1', '    A2', '    A3', '  B', '    B1'];

function createCanvas({ scale = 1, fieldsByText = {} } = {}) {
  const document = createTestDocument(OUTLINE, { A: { side: 'right' }, ...fieldsByText });
  const store = createTestStore(document, { camera: { x: 60, y: 0, scale } });
  const effects = { playHaptic: jest.fn(), setDragging: jest.fn() };
  const handlers = { onTap: jest.fn(), onLongPress: jest.fn(), onDrop: jest.fn(() => true) };
  const controller = new TouchController(store, effects);
  controller.setHandlers(handlers);
  return {
    document,
    store,
    controller,
    ...effects,
    ...handlers,
    getDrag: () => controller.dragStore.getState().drag,
    tapAt: (topicId, offset?) => controller.handleTap(getScreenPoint(store, topicId, offset), store.camera),
    dragTo(topicId, destination, { isCancelled = false } = {}) {
      controller.startPress(getScreenPoint(store, topicId), store.camera);
      controller.movePress(destination, store.camera);
      controller.endPress(destination, store.camera, isCancelled);
    },
  };
}

beforeEach(installFakeFrames);
afterEach(() => jest.clearAllTimers());

describe('tap', () => {
  const fieldsByText = {
    A1: { note: '<p>Note</p>' },
    A3: { task: {} },
    B: { collapsed: true, side: 'left' },
  };

  test.each([
    ['A1', { x: 0, y: 0 }, { kind: 'topic', topicId: 'A1' }],
    ['A1', { x: 0, y: 12 }, { kind: 'badge', topicId: 'A1', badge: 'note' }],
    ['A3', { x: 0, y: 0 }, { kind: 'topic', topicId: 'A3' }],
    ['A3', { x: -15, y: 0 }, { kind: 'taskCheckbox', topicId: 'A3' }],
    ['B', { x: -42, y: 0 }, { kind: 'foldToggle', topicId: 'B' }],
    ['root', { x: 0, y: 34 }, { kind: 'topic', topicId: 'root' }],
    ['root', { x: 0, y: 200 }, { kind: 'background' }],
  ])('at %s + %j hits %j', (topicId, offset, expectedTarget) => {
    const { tapAt, onTap } = createCanvas({ fieldsByText });
    tapAt(topicId, offset);
    expect(onTap).toHaveBeenCalledWith(expectedTarget, false);
  });

  test('on a badge selects the topic when zoomed far out', () => {
    const { tapAt, onTap } = createCanvas({ fieldsByText, scale: 0.25 });
    tapAt('A1', { x: 0, y: 12 });
    expect(onTap).toHaveBeenCalledWith({ kind: 'topic', topicId: 'A1' }, false);
  });

  test('hits a connection', () => {
    const { document, store, controller, onTap } = createCanvas();
    document.applyPatches([
      createRecordPatch('connections', 'A1_A3', { fromTopicId: 'A1', toTopicId: 'A3', label: 'feeds' }),
    ]);
    const [{ label }] = store.getSnapshot().scene.curves;
    controller.handleTap(convertMapToScreen(label.frame, store.camera, PHONE_VIEWPORT), store.camera);
    expect(onTap).toHaveBeenCalledWith({ kind: 'connection', connectionId: 'A1_A3' }, false);
  });

  test.each([
    ['A', 100, true],
    ['A', 600, false],
    ['B', 100, false],
  ])('on A and then on %s after %d ms has isRepeat=%s', (secondTopicId, delayMs, expected) => {
    const { tapAt, onTap } = createCanvas();
    tapAt('A');
    jest.advanceTimersByTime(delayMs);
    tapAt(secondTopicId);
    expect(onTap.mock.lastCall[1]).toBe(expected);
  });
});

describe.each([0.25, 1, 3])('drag at scale %d', (scale) => {
  test('onto a topic reparents', () => {
    const { store, dragTo, onDrop } = createCanvas({ scale });
    dragTo('A1', getScreenPoint(store, 'A3'));
    expect(onDrop).toHaveBeenCalledWith('A1', { kind: 'move', placement: { parentId: 'A3' } });
  });

  test('between siblings reorders', () => {
    const { store, dragTo, onDrop } = createCanvas({ scale });
    dragTo('A1', getScreenPoint(store, 'A2', { x: 0, y: 23 }));
    expect(onDrop).toHaveBeenCalledWith('A1', { kind: 'move', placement: { parentId: 'A', index: 1 } });
  });

  test('onto empty canvas leaves the topic under the finger', () => {
    const { document, store, dragTo, onDrop } = createCanvas({ scale });
    onDrop.mockImplementation((topicId, { offset }) =>
      document.applyPatches(positionTopic(document, topicId, offset).patches),
    );
    const destination = getScreenPoint(store, 'A', { x: 40, y: -200 });
    dragTo('A1', destination);
    expect(getScreenPoint(store, 'A1')).toEqual(destination);
  });
});

test('a drag over a descendant previews an invalid drop', () => {
  const { store, controller } = createCanvas();
  controller.startPress(getScreenPoint(store, 'A'), store.camera);
  controller.movePress(getScreenPoint(store, 'A2'), store.camera);
  expect(controller.dragStore.getState().target.kind).toBe('invalid');
});

test('a rejected drop snaps back', () => {
  const { store, dragTo, onDrop, getDrag } = createCanvas();
  const startPoint = getScreenPoint(store, 'A');
  onDrop.mockReturnValue(false);
  dragTo('A', getScreenPoint(store, 'A2'));
  expect(getDrag().landingPoint).toEqual(startPoint);
});

test('a drag that a second finger cancels drops nothing', () => {
  const { store, dragTo, onDrop, getDrag } = createCanvas();
  dragTo('A1', getScreenPoint(store, 'B'), { isCancelled: true });
  expect(onDrop).not.toHaveBeenCalled();
  expect(getDrag()).toBeNull();
});

test('the root cannot be dragged', () => {
  const { store, dragTo, onDrop } = createCanvas();
  dragTo('root', getScreenPoint(store, 'B'));
  expect(onDrop).not.toHaveBeenCalled();
});

test('a long press that barely moves is reported instead of a drop', () => {
  const { store, dragTo, onDrop, onLongPress } = createCanvas();
  dragTo('A1', getScreenPoint(store, 'A1', { x: 2, y: 2 }));
  expect(onLongPress).toHaveBeenCalledWith('A1');
  expect(onDrop).not.toHaveBeenCalled();
});

test('pick-up, a new target and the drop each give haptic feedback', () => {
  const { store, dragTo, playHaptic } = createCanvas();
  dragTo('A1', getScreenPoint(store, 'B'));
  expect(playHaptic.mock.calls.flat()).toEqual(['drag', 'tap', 'drag']);
});
