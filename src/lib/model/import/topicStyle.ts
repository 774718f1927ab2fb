import { CONTRAST_COLORS, DEFAULT_MAP_THEME } from '@/constants/mapThemes';

import type { BranchTopic } from '../branchData';
import { getContrastRatio, MIN_TEXT_CONTRAST } from '../colorContrast';
import type { ChangeLog } from './importChanges';
import type { SourceTopic } from './sourceTopic';

/** Other applications draw on a white page, and their users chose text colours for it. */
const SOURCE_PAGE_COLOR = CONTRAST_COLORS.onDark.text;

/** Matched against the icon names of FreeMind, Freeplane, Xmind and MindMeister. */
const ICON_PATTERNS: [pattern: RegExp, glyphName: string][] = [
  [/flag/, 'flag'],
  [/^star|bookmark/, 'star'],
  [/idea|bulb/, 'bulb'],
  [/help|question/, 'help-circle'],
  [/warning|exclam|attention|^yes$/, 'warning'],
  [/info/, 'information-circle'],
  [/_ok$|symbol-right/, 'checkmark-circle'],
  [/cancel|wrong|error/, 'close-circle'],
  [/heart/, 'heart'],
  [/people|male|group|family/, 'people'],
  [/calendar/, 'calendar'],
];

/** Accepts 3, 6 or 8 hex digits, with or without "#". Other values, such as "none", mean no colour. */
function parseColor(value: string | null | undefined): string | undefined {
  const [, digits, alpha] = /^#?([\da-f]{3}$|[\da-f]{6})([\da-f]{2})?$/i.exec(value?.trim() ?? '') ?? [];
  if (!digits || alpha === '00') return undefined;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}

function findGlyphName(iconNames: string[]): string | undefined {
  return ICON_PATTERNS.find(([pattern]) => iconNames.some((name) => pattern.test(name)))?.[1];
}

export function convertStyle(
  { iconNames = [], ...source }: SourceTopic,
  changes: ChangeLog,
): Pick<BranchTopic, 'icon' | 'fillColor' | 'textColor'> {
  const icon = findGlyphName(iconNames);
  changes.record('icon', iconNames.length - (icon ? 1 : 0));
  if (source.isFormatted) changes.record('formattedText');

  const textColor = parseColor(source.textColor);
  const fillColor = parseColor(source.fillColor);
  if (
    textColor &&
    !fillColor &&
    getContrastRatio(textColor, DEFAULT_MAP_THEME.topicFill) < MIN_TEXT_CONTRAST
  ) {
    changes.record('darkText');
    return { icon, textColor, fillColor: SOURCE_PAGE_COLOR };
  }
  return { icon, textColor, fillColor };
}
