import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand/vanilla';

import { MapCanvas } from '@/src/components/canvas/MapCanvas';
import { DEFAULT_CANVAS_VIEW } from '@/src/lib/canvas/canvasView';
import { SCENE_MARGIN } from '@/src/lib/canvas/sceneStore';
import { addTopic } from '@/src/lib/model/commands/insertBranch';
import { createTestDocument } from '@/tests/support/branchData';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LEAVES = Array.from({ length: 300 }, (_, index) => `  Topic ${index}`);

function renderCanvas(props = {}, fontScale = 1) {
  Dimensions.set({ window: { ...WINDOW, fontScale } });
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <Profiler id="canvas" onRender={onRender}>
        <MapCanvas
          document={createTestDocument(['Root', ...LEAVES])}
          viewStore={createStore(() => DEFAULT_CANVAS_VIEW)}
          themeId="offshoot"
          insets={{ top: 0, bottom: 0 }}
          initialCamera={{ x: 0, y: 0, scale: 1 }}
          {...props}
        />
      </Profiler>
    </GestureHandlerRootView>,
  );
  return { onRender };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the Svg, which Android turns into a bitmap, is only the screen plus the margin', () => {
  renderCanvas();
  expect(screen.getByTestId('vector-layer', { includeHiddenElements: true }).props).toMatchObject({
    width: WINDOW.width + 2 * SCENE_MARGIN,
    height: WINDOW.height + 2 * SCENE_MARGIN,
  });
});

test('the canvas stays left-to-right in any locale', () => {
  renderCanvas();
  expect(screen.getByTestId('map-canvas')).toHaveStyle({ direction: 'ltr' });
});

test('the system font scale is applied once, by the layout', () => {
  renderCanvas({}, 2);
  expect(screen.getByText('Root')).toHaveStyle({ fontSize: 36 });
  expect(screen.getByText('Root')).toHaveProp('allowFontScaling', false);
});

test('a chosen text colour is kept, even without contrast', () => {
  renderCanvas({
    document: createTestDocument(['Root'], { Root: { fillColor: '#FFFFFF', textColor: '#FEFEFE' } }),
  });
  expect(screen.getByText('Root')).toHaveStyle({ color: '#FEFEFE' });
});

test('an edit and a change of view in one event render the canvas once', () => {
  const document = createTestDocument(['Root']);
  const viewStore = createStore(() => DEFAULT_CANVAS_VIEW);
  const { onRender } = renderCanvas({ document, viewStore });
  onRender.mockClear();
  act(() => {
    document.applyPatches(addTopic(document, 'new', { parentId: 'root' }).patches);
    viewStore.setState({ selectedTopicId: 'new', draft: { topicId: 'new', text: 'Typed' } });
  });
  expect(screen.getByText('Typed')).toBeOnTheScreen();
  expect(onRender).toHaveBeenCalledTimes(1);
});

test.each(['canvas-tap', 'canvas-pan', 'canvas-pinch', 'canvas-press'])(
  'the callbacks of %s are worklets that call no plain JavaScript function directly',
  (testId) => {
    const listPlainCalls = (worklet) =>
      Object.entries(worklet.__closure).flatMap(([name, value]) => {
        if (
          typeof value !== 'function' ||
          name === 'scheduleOnRN' ||
          name === 'withDecay' ||
          name === 'cancelAnimation'
        )
          return [];
        if (value.__workletHash) return listPlainCalls(value);
        return worklet.__initData.code.includes(`${name}(`) ? [name] : [];
      });
    renderCanvas();
    const callbacks = Object.entries(getByGestureTestId(testId).handlers).filter(([name]) =>
      name.startsWith('on'),
    );
    expect(callbacks).not.toEqual([]);
    expect(callbacks.flatMap(([, callback]) => listPlainCalls(callback))).toEqual([]);
  },
);

test('a tap is hit-tested against the layout', async () => {
  const onTap = jest.fn();
  renderCanvas({ onTap });
  fireGestureHandler(getByGestureTestId('canvas-tap'), [
    { state: State.ACTIVE, x: WINDOW.width / 2, y: WINDOW.height / 2 },
  ]);
  await advanceTime(20);
  expect(onTap).toHaveBeenCalledWith({ kind: 'topic', topicId: 'root' }, false);
});

test('a flick keeps the canvas moving after the finger lifts', async () => {
  const onCameraSettle = jest.fn();
  renderCanvas({ onCameraSettle });
  fireGestureHandler(getByGestureTestId('canvas-pan'), [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { translationX: 0, translationY: -50 },
    { state: State.END, translationX: 0, translationY: -50, velocityX: 0, velocityY: -800 },
  ]);
  await advanceTime(5_000);
  expect(onCameraSettle.mock.lastCall[0].y).toBeGreaterThan(75);
});

test('a screen reader can read and activate a topic', async () => {
  const onTap = jest.fn();
  const document = createTestDocument(['Root', '  Plan', '    Step'], {
    Plan: { collapsed: true, task: {}, note: '<p>Note</p>' },
  });
  renderCanvas({ document, onTap });
  await advanceTime(20);
  fireEvent(screen.getByLabelText('Plan, open task, has a note, 1 hidden topic'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(onTap).toHaveBeenCalledWith({ kind: 'topic', topicId: 'Plan' }, false);
});
