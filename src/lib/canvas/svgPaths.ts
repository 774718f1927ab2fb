import { ARROWHEAD_LENGTH, type ConnectionCurve } from '@/src/lib/model/layout/connectionCurve';
import { getFrameRect, type Frame, type Point, type Rect } from '@/src/lib/model/layout/geometry';

/** A branch taller than two bends runs along a vertical trunk that it shares with its siblings. */
export const BRANCH_BEND_HEIGHT = 110;
const GRID_SPACING = 24;
const MIN_GRID_SCREEN_SPACING = 18;
const ARROWHEAD_ANGLE = Math.PI / 6;

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createBranchPath(start: Point, end: Point): string {
  const middleX = (start.x + end.x) / 2;
  const move = `M${formatPoint(start.x, start.y)}`;
  const startControl = formatPoint(middleX, start.y);
  const endSegment = `${formatPoint(middleX, end.y)} ${formatPoint(end.x, end.y)}`;
  if (Math.abs(end.y - start.y) <= 2 * BRANCH_BEND_HEIGHT) return `${move}C${startControl} ${endSegment}`;
  const bend = Math.sign(end.y - start.y) * BRANCH_BEND_HEIGHT;
  const trunk = `${formatPoint(middleX, start.y + bend)}L${formatPoint(middleX, end.y - bend)}`;
  return `${move}Q${startControl} ${trunk}Q${endSegment}`;
}

export function createCurvePath({ start, startControl, endControl, end }: ConnectionCurve): string {
  const points = [startControl, endControl, end].map(({ x, y }) => formatPoint(x, y));
  return `M${formatPoint(start.x, start.y)}C${points.join(' ')}`;
}

export function createArrowheadPath({ endControl, end }: ConnectionCurve): string {
  const direction = Math.atan2(endControl.y - end.y, endControl.x - end.x);
  const formatCorner = (angle: number): string =>
    formatPoint(end.x + Math.cos(angle) * ARROWHEAD_LENGTH, end.y + Math.sin(angle) * ARROWHEAD_LENGTH);
  const tip = formatPoint(end.x, end.y);
  return `M${formatCorner(direction - ARROWHEAD_ANGLE)}L${tip}L${formatCorner(direction + ARROWHEAD_ANGLE)}`;
}

export function createBoxPath(frame: Frame): string {
  const { left, top } = getFrameRect(frame);
  return `M${formatPoint(left, top)}h${frame.width}v${frame.height}h${-frame.width}z`;
}

/** Rows that a dash pattern with period `spacing` turns into dots. The spacing doubles as the view zooms out. */
export function createGridPath(region: Rect, scale: number): { path: string; spacing: number } {
  const spacing = GRID_SPACING * 2 ** Math.ceil(Math.log2(MIN_GRID_SCREEN_SPACING / (GRID_SPACING * scale)));
  const left = Math.floor(region.left / spacing) * spacing;
  let path = '';
  for (let y = Math.ceil(region.top / spacing) * spacing; y < region.bottom; y += spacing) {
    path += `M${left} ${y}H${Math.ceil(region.right)}`;
  }
  return { path, spacing };
}
