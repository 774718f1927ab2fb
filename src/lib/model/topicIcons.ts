import { FEATURED_ICON_KEYWORDS } from '@/constants/topicStyles';

import { normalizeForSearch } from './text';

const OUTLINE_SUFFIX = '-outline';

export function getIconLabel(glyphName: string): string {
  return glyphName.replace(OUTLINE_SUFFIX, '').replaceAll('-', ' ');
}

/** The outline glyphs that match `query`, featured ones first. */
export function searchIcons<Name extends string>(glyphNames: readonly Name[], query: string): Name[] {
  const normalizedQuery = normalizeForSearch(query.trim());
  const featuredNames = Object.keys(FEATURED_ICON_KEYWORDS).map((name) => name + OUTLINE_SUFFIX);
  const getRank = (name: string): number =>
    featuredNames.includes(name) ? featuredNames.indexOf(name) : featuredNames.length;
  const getSearchText = (name: string): string =>
    `${getIconLabel(name)} ${FEATURED_ICON_KEYWORDS[name.replace(OUTLINE_SUFFIX, '')] ?? ''}`;
  return glyphNames
    .filter((name) => name.endsWith(OUTLINE_SUFFIX) && getSearchText(name).includes(normalizedQuery))
    .sort((first, second) => getRank(first) - getRank(second));
}
