import type { HtmlStyle } from 'react-native-enriched-html';

import { colors, radii, spacing, typography } from '@/constants/tokens';

export const NOTE_INPUT_LABEL = 'Note text';

export const NOTE_TEXT_STYLE = { ...typography.body, lineHeight: 26, color: colors.textPrimary } as const;

export const NOTE_HTML_STYLE = {
  h1: { fontSize: 22, bold: true },
  h2: { fontSize: 20, bold: true },
  h3: { fontSize: 17, bold: true },
  h4: { fontSize: 16, bold: true },
  h5: { fontSize: 16, bold: true },
  h6: { fontSize: 16, bold: true },
  a: { color: colors.info, pressColor: colors.accent, textDecorationLine: 'underline' },
  ul: { bulletColor: colors.textPrimary, bulletSize: 5, marginLeft: 7, gapWidth: 14 },
  ol: { markerColor: colors.textSecondary, marginLeft: 18, gapWidth: spacing.sm },
  ulCheckbox: { boxColor: colors.accent, boxSize: 18, marginLeft: 0, gapWidth: spacing.sm },
  blockquote: { borderColor: colors.borderEmphasis, borderWidth: 3, gapWidth: spacing.md },
  code: { color: colors.warning, backgroundColor: colors.raisedCard },
  codeblock: { color: colors.textPrimary, backgroundColor: colors.raisedCard, borderRadius: radii.small },
} satisfies HtmlStyle;

/** The native views parse a value as their own format only inside this element. */
export function wrapNoteHtml(sanitizedHtml: string): string {
  return sanitizedHtml === '' ? '' : `<html>${sanitizedHtml}</html>`;
}
