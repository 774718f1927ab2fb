import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { colors, palette } from '@/constants/tokens';

/** The first grapheme of the first and of the last word. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .filter((_word, index) => index === 0 || index === words.length - 1)
    .map((word) => splitGraphemes(word).next().value ?? '')
    .join('')
    .toUpperCase();
}

/** The current user has the accent colour. Other members take palette colours in `memberIds` order. */
export function getMemberColor(userId: string, memberIds: readonly string[], currentUserId: string): string {
  if (userId === currentUserId) return colors.accent;
  return palette[memberIds.indexOf(userId) % palette.length] ?? palette[0];
}
