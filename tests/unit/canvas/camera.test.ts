import {
  convertMapToScreen,
  convertScreenToMap,
  getEdgeScrollVelocity,
  getRevealingCamera,
  zoomCamera,
} from '@/src/lib/canvas/camera';

const VIEWPORT = { width: 400, height: 800, insetTop: 100, insetBottom: 400 };
const CAMERA = { x: 40, y: -20, scale: 1 };

test.each([0.01, 0.5, 2, 100])('zooming by %d keeps the point under the fingers', (factor) => {
  const focus = { x: 50, y: 700 };
  const zoomed = zoomCamera(CAMERA, factor, focus, VIEWPORT);
  expect(convertScreenToMap(focus, zoomed, VIEWPORT)).toEqual(convertScreenToMap(focus, CAMERA, VIEWPORT));
});

test.each([
  [0.01, 0.25],
  [100, 3],
])('zooming by %d stops at %d', (factor, expectedScale) => {
  expect(zoomCamera(CAMERA, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

test.each([0.25, 1, 3])('at scale %d a revealed topic lies between the header and the keyboard', (scale) => {
  const rect = { left: 900, top: 900, right: 1140, bottom: 1100 };
  const camera = getRevealingCamera(rect, { ...CAMERA, scale }, VIEWPORT);
  const topLeft = convertMapToScreen({ x: rect.left, y: rect.top }, camera, VIEWPORT);
  const bottomRight = convertMapToScreen({ x: rect.right, y: rect.bottom }, camera, VIEWPORT);
  expect(topLeft.x).toBeGreaterThan(0);
  expect(topLeft.y).toBeGreaterThan(100);
  expect(bottomRight.x).toBeLessThan(400);
  expect(bottomRight.y).toBeLessThan(400);
});

test('revealing a visible topic leaves the camera alone', () => {
  expect(getRevealingCamera({ left: 0, top: -200, right: 80, bottom: -160 }, CAMERA, VIEWPORT)).toBe(CAMERA);
});

test.each([
  [{ x: 200, y: 250 }, [0, 0]],
  [{ x: 5, y: 250 }, [-1, 0]],
  [{ x: 395, y: 110 }, [1, -1]],
  [{ x: 200, y: 500 }, [0, 1]],
])('a drag at %j scrolls in direction %j', (pointer, expectedSigns) => {
  const { x, y } = getEdgeScrollVelocity(pointer, { x: 200, y: 250 }, VIEWPORT);
  expect([Math.sign(x), Math.sign(y)]).toEqual(expectedSigns);
});

test('a topic picked up at the edge and dragged inwards does not scroll', () => {
  expect(getEdgeScrollVelocity({ x: 380, y: 250 }, { x: 390, y: 250 }, VIEWPORT)).toEqual({ x: 0, y: 0 });
});
