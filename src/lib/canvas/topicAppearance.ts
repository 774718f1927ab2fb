import { CONTRAST_COLORS, type MapTheme } from '@/constants/mapThemes';
import { getContrastRatio, MIN_TEXT_CONTRAST } from '@/src/lib/model/colorContrast';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import { TOPIC_SHAPES, type TopicShape } from '@/src/lib/model/records';

const RECTANGLE_CORNER_RADIUS = 3;

export type ContentTone = 'text' | 'muted' | 'danger' | 'warning' | 'success';

export function getContrastColors(fill: string): (typeof CONTRAST_COLORS)['onLight' | 'onDark'] {
  const { onLight, onDark } = CONTRAST_COLORS;
  return getContrastRatio(fill, onLight.text) > getContrastRatio(fill, onDark.text) ? onLight : onDark;
}

export function getBranchColor(theme: MapTheme, branchIndex: number): string {
  return theme.branchColors[branchIndex % theme.branchColors.length] ?? theme.rootFill;
}

/** A null or unknown shape gives the theme's default. */
export function getTopicShape(theme: MapTheme, { node, depth }: PlacedTopic): TopicShape {
  return (
    TOPIC_SHAPES.find((shape) => shape === node.topic.shape) ?? (depth > 1 ? theme.topicShape : 'rounded')
  );
}

export function getCornerRadius(theme: MapTheme, placed: PlacedTopic): number {
  const { metrics, fontScale } = placed.node.box;
  return getTopicShape(theme, placed) === 'rounded'
    ? metrics.cornerRadius * fontScale
    : RECTANGLE_CORNER_RADIUS;
}

export function getSurfaceColors(theme: MapTheme, placed: PlacedTopic): { fill: string; border: string } {
  const { fillColor } = placed.node.topic;
  const lineColor = placed.depth === 0 ? theme.rootFill : getBranchColor(theme, placed.branchIndex);
  if (getTopicShape(theme, placed) === 'line')
    return { fill: fillColor ?? theme.background, border: lineColor };
  if (placed.depth === 0) return { fill: fillColor ?? lineColor, border: fillColor ?? lineColor };
  if (placed.depth === 1) return { fill: fillColor ?? theme.mainTopicFill ?? lineColor, border: lineColor };
  return { fill: fillColor ?? theme.topicFill, border: theme.topicBorder };
}

/** The tone's colour if it is readable on `fill`, and otherwise black or white. */
export function getContentColor(theme: MapTheme, fill: string, tone: ContentTone): string {
  const contrastColors = getContrastColors(fill);
  const color = { ...contrastColors, text: theme.textColor, muted: theme.mutedColor }[tone];
  return getContrastRatio(fill, color) >= MIN_TEXT_CONTRAST ? color : contrastColors.text;
}
