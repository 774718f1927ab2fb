import type { Connection } from '../records';
import {
  getBoundingRect,
  getDistance,
  getFrameRect,
  inflateRect,
  uniteRects,
  type Frame,
  type Point,
  type Rect,
} from './geometry';
import { getSideSign, type PlacedTopic } from './layoutNode';
import type { MapLayout } from './mapLayout';
import { BADGE_FONT } from './topicBox';
import { wrapText } from './wrapText';

export const CONNECTION_LABEL = { lineHeight: 16, paddingX: 8, paddingY: 2, maxTextWidth: 150 } as const;
export const ARROWHEAD_LENGTH = 9;
const ENDPOINT_GAP = 3;
const BEND = { ratio: 0.25, min: 44, max: 130 } as const;
/** A cubic curve reaches this share of the distance by which both control points are offset. */
const APEX_BEND_RATIO = 0.75;
const SAMPLE_SPACING = 6;

/** A cubic Bézier curve between the edges of two topics. */
export interface ConnectionCurve {
  connection: Connection;
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
  label: { frame: Frame; lines: string[]; fontScale: number } | null;
  bounds: Rect;
}

type Curve = Pick<ConnectionCurve, 'start' | 'startControl' | 'endControl' | 'end'>;

function getCurvePoint({ start, startControl, endControl, end }: Curve, progress: number): Point {
  const remainder = 1 - progress;
  const interpolate = (axis: keyof Point): number =>
    remainder ** 3 * start[axis] +
    3 * remainder ** 2 * progress * startControl[axis] +
    3 * remainder * progress ** 2 * endControl[axis] +
    progress ** 3 * end[axis];
  return { x: interpolate('x'), y: interpolate('y') };
}

/** Where the ray from the centre of `frame` towards `target` leaves the frame. */
function getEdgePoint(frame: Frame, target: Point): Point {
  const deltaX = target.x - frame.x;
  const deltaY = target.y - frame.y;
  const ratio = Math.min(
    (frame.width / 2 + ENDPOINT_GAP) / Math.abs(deltaX),
    (frame.height / 2 + ENDPOINT_GAP) / Math.abs(deltaY),
    1,
  );
  return { x: frame.x + deltaX * ratio, y: frame.y + deltaY * ratio };
}

function getBend(distance: number): number {
  return Math.min(BEND.max, Math.max(BEND.min, distance * BEND.ratio));
}

/** Joins the outer edges of two topics in one column, so that the curve passes beside those between them. */
function routeBesideColumn(from: PlacedTopic, to: PlacedTopic, labelWidth: number): Curve {
  const sign = getSideSign(from.node.side);
  const getOuterPoint = (placed: PlacedTopic, other: PlacedTopic): Point => ({
    x: placed.x + sign * (placed.width / 2 + ENDPOINT_GAP),
    y: placed.y + (Math.sign(other.y - placed.y) * placed.height) / 4,
  });
  const start = getOuterPoint(from, to);
  const end = getOuterPoint(to, from);
  const labelBend = (labelWidth / 2 + ARROWHEAD_LENGTH) / APEX_BEND_RATIO;
  const bend = Math.max(getBend(getDistance(start, end)), labelBend);
  const x = sign * (Math.max(sign * start.x, sign * end.x) + bend);
  return { start, startControl: { x, y: start.y }, endControl: { x, y: end.y }, end };
}

/** An arc that bends away from `origin`, where the map is densest. */
function routeAsArc(from: PlacedTopic, to: PlacedTopic, origin: Point): Curve {
  const distance = getDistance(from, to);
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const normal = { x: (to.y - from.y) / distance, y: (from.x - to.x) / distance };
  const pointsOutward = normal.x * (middle.x - origin.x) + normal.y * (middle.y - origin.y) >= 0;
  const bend = getBend(distance) * (pointsOutward ? 1 : -1);
  const getControl = (progress: number): Point => ({
    x: from.x + (to.x - from.x) * progress + normal.x * bend,
    y: from.y + (to.y - from.y) * progress + normal.y * bend,
  });
  const startControl = getControl(1 / 4);
  const endControl = getControl(3 / 4);
  return {
    start: getEdgePoint(from, startControl),
    startControl,
    endControl,
    end: getEdgePoint(to, endControl),
  };
}

function getConnectionCurve(
  connection: Connection,
  from: PlacedTopic,
  to: PlacedTopic,
  origin: Point,
): ConnectionCurve {
  const { fontScale } = from.node.box;
  const text = connection.label.trim();
  const { lines, width: textWidth } = wrapText(text, BADGE_FONT, CONNECTION_LABEL.maxTextWidth);
  const width = (Math.ceil(textWidth) + 2 * CONNECTION_LABEL.paddingX) * fontScale;
  const height = (lines.length * CONNECTION_LABEL.lineHeight + 2 * CONNECTION_LABEL.paddingY) * fontScale;

  const isSameColumn = Math.abs(from.x - to.x) < (from.width + to.width) / 2;
  const curve = isSameColumn ? routeBesideColumn(from, to, width) : routeAsArc(from, to, origin);
  const frame = { ...getCurvePoint(curve, 0.5), width, height };
  const hull = uniteRects(
    getBoundingRect(curve.start, curve.end),
    getBoundingRect(curve.startControl, curve.endControl),
  );
  return {
    connection,
    ...curve,
    label: text === '' ? null : { frame, lines, fontScale },
    bounds: uniteRects(inflateRect(hull, ARROWHEAD_LENGTH), getFrameRect(frame)),
  };
}

/** Leaves out connections to hidden topics. */
export function getConnectionCurves(layout: MapLayout): ConnectionCurve[] {
  const placeTopic = layout.createTopicPlacer();
  return layout.listConnections().flatMap((connection) => {
    const from = placeTopic(connection.fromTopicId);
    const to = placeTopic(connection.toTopicId);
    return from && to ? getConnectionCurve(connection, from, to, layout.origin) : [];
  });
}

export function getDistanceToCurve(point: Point, curve: Curve): number {
  const { start, startControl, endControl, end } = curve;
  const maxLength =
    getDistance(start, startControl) + getDistance(startControl, endControl) + getDistance(endControl, end);
  const sampleCount = Math.ceil(maxLength / SAMPLE_SPACING) + 1;
  let distance = Infinity;
  for (let index = 0; index <= sampleCount; index += 1) {
    distance = Math.min(distance, getDistance(point, getCurvePoint(curve, index / sampleCount)));
  }
  return distance;
}
