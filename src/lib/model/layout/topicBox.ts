import { getTopicLabel } from '../text';
import { measureText, type Font } from './textWidth';
import type { BadgeContent } from './topicBadges';
import { wrapText } from './wrapText';

export interface TopicMetrics {
  font: Font;
  lineHeight: number;
  paddingX: number;
  paddingY: number;
  maxTextWidth: number;
  cornerRadius: number;
}

const ROOT_METRICS: TopicMetrics = {
  font: { weight: 'extraBold', size: 18 },
  lineHeight: 23,
  paddingX: 18,
  paddingY: 12,
  maxTextWidth: 180,
  cornerRadius: 24,
};
const MAIN_TOPIC_METRICS: TopicMetrics = {
  font: { weight: 'extraBold', size: 15 },
  lineHeight: 20,
  paddingX: 14,
  paddingY: 10,
  maxTextWidth: 190,
  cornerRadius: 15,
};
const SUBTOPIC_METRICS: TopicMetrics = {
  font: { weight: 'medium', size: 14 },
  lineHeight: 19,
  paddingX: 10,
  paddingY: 8,
  maxTextWidth: 220,
  cornerRadius: 12,
};

export const BADGE_FONT: Font = { weight: 'bold', size: 12 };
export const BADGE_METRICS = { height: 18, iconSize: 13, labelGap: 3, paddingX: 4 } as const;
/** The tick box and the icon each take one slot before the text. */
export const LEADING_SLOT = { width: 22, iconSize: 17 } as const;

const MIN_TEXT_WIDTH = 22;
/** Covers kerning and the rounding of font sizes to pixels. */
const SPARE_WIDTH_FACTOR = 1.02;
/** Keeps a topic narrower than a phone at any font scale. */
const MAX_SCALED_TEXT_WIDTH = 280;
/** Width over height of the root's text. A narrow root leaves a phone's width to the branches. */
const ROOT_TEXT_ASPECT_RATIO = 4;
const NO_BADGES: readonly PlacedBadge[] = [];

export interface TopicContent {
  text: string;
  icon: string | null;
  checkbox: 'checked' | 'unchecked' | null;
  badges: readonly BadgeContent[];
}

export interface PlacedBadge extends BadgeContent {
  left: number;
  width: number;
}

/** The inside of a topic. Lengths are measured from its top left corner, before the font scale is applied. */
export interface TopicBox extends TopicContent {
  metrics: TopicMetrics;
  fontScale: number;
  width: number;
  height: number;
  lines: string[];
  /** Where the tick box, or else the icon, starts. */
  leadingLeft: number;
  textLeft: number;
  textWidth: number;
  badgeTop: number;
  badges: readonly PlacedBadge[];
}

export function getTopicMetrics(depth: number): TopicMetrics {
  if (depth === 0) return ROOT_METRICS;
  return depth === 1 ? MAIN_TOPIC_METRICS : SUBTOPIC_METRICS;
}

function measureBadge({ label }: BadgeContent): number {
  const labelWidth = label === '' ? 0 : BADGE_METRICS.labelGap + Math.ceil(measureText(label, BADGE_FONT));
  return BADGE_METRICS.iconSize + labelWidth + 2 * BADGE_METRICS.paddingX;
}

function placeBadges(badges: readonly BadgeContent[], rowLeft: number): PlacedBadge[] {
  let left = rowLeft;
  return badges.map((badge) => {
    const placedBadge = { ...badge, left, width: measureBadge(badge) };
    left += placedBadge.width;
    return placedBadge;
  });
}

function getWrapWidth(label: string, metrics: TopicMetrics, fontScale: number): number {
  const maxWidth = Math.min(metrics.maxTextWidth, MAX_SCALED_TEXT_WIDTH / fontScale);
  if (metrics !== ROOT_METRICS) return maxWidth;
  const compactWidth = Math.sqrt(
    measureText(label, metrics.font) * metrics.lineHeight * ROOT_TEXT_ASPECT_RATIO,
  );
  const wordWidths = label.split(/\s/).map((word) => Math.ceil(measureText(word, metrics.font)) + 1);
  return Math.min(maxWidth, Math.max(compactWidth, ...wordWidths));
}

export function areBoxesEqual(first: TopicBox, second: TopicBox): boolean {
  return (
    first.text === second.text &&
    first.icon === second.icon &&
    first.checkbox === second.checkbox &&
    first.metrics === second.metrics &&
    first.fontScale === second.fontScale &&
    first.badges.length === second.badges.length &&
    first.badges.every(({ description }, index) => description === second.badges[index]?.description)
  );
}

export function measureTopicBox(content: TopicContent, metrics: TopicMetrics, fontScale: number): TopicBox {
  const { text, icon, checkbox, badges } = content;
  const label = getTopicLabel(text).trim();
  const wrapped = wrapText(label, metrics.font, getWrapWidth(label, metrics, fontScale));
  const textWidth = Math.max(MIN_TEXT_WIDTH, Math.ceil(wrapped.width * SPARE_WIDTH_FACTOR));
  const leadingWidth = (checkbox ? LEADING_SLOT.width : 0) + (icon ? LEADING_SLOT.width : 0);
  let badgeRowWidth = 0;
  for (const badge of badges) badgeRowWidth += measureBadge(badge);

  const width = Math.max(leadingWidth + textWidth, badgeRowWidth) + 2 * metrics.paddingX;
  const leadingLeft = Math.round((width - leadingWidth - textWidth) / 2);
  const badgeTop = metrics.paddingY + wrapped.lines.length * metrics.lineHeight;
  const hasBadges = badges.length > 0;
  return {
    text,
    icon,
    checkbox,
    metrics,
    fontScale,
    width,
    height: badgeTop + (hasBadges ? BADGE_METRICS.height - 2 : 0) + metrics.paddingY,
    lines: wrapped.lines,
    leadingLeft,
    textLeft: leadingLeft + leadingWidth,
    textWidth,
    badgeTop,
    badges: hasBadges ? placeBadges(badges, (width - badgeRowWidth) / 2) : NO_BADGES,
  };
}
