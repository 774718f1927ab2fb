import type { TextStyle } from 'react-native';
import type { EnrichedTextInputInstance } from 'react-native-enriched-html';

import { fontFamilies } from '@/constants/tokens';
import type { IconName } from '@/src/components/Icon';

/** Keys are the input's names for its formats. Values are the methods that toggle them. */
export const FORMAT_TOGGLES = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  underline: 'toggleUnderline',
  strikeThrough: 'toggleStrikeThrough',
  h2: 'toggleH2',
  h3: 'toggleH3',
  unorderedList: 'toggleUnorderedList',
  orderedList: 'toggleOrderedList',
  checkboxList: 'toggleCheckboxList',
} as const satisfies Record<string, keyof EnrichedTextInputInstance>;

export type NoteFormat = keyof typeof FORMAT_TOGGLES;

export interface FormatOption {
  format: NoteFormat;
  label: string;
}

export interface FormatButton extends FormatOption {
  glyph: IconName | { letter: string; style: TextStyle };
  /** Offered as a choice while any of them is active. */
  variants?: FormatOption[];
}

export const FORMAT_BUTTONS: FormatButton[] = [
  { format: 'bold', label: 'Bold', glyph: { letter: 'B', style: { fontFamily: fontFamilies.extraBold } } },
  { format: 'italic', label: 'Italic', glyph: { letter: 'I', style: { transform: [{ rotate: '12deg' }] } } },
  {
    format: 'underline',
    label: 'Underline',
    glyph: { letter: 'U', style: { textDecorationLine: 'underline' } },
  },
  {
    format: 'strikeThrough',
    label: 'Strikethrough',
    glyph: { letter: 'S', style: { textDecorationLine: 'line-through' } },
  },
  {
    format: 'h2',
    label: 'Heading',
    glyph: { letter: 'H', style: { fontFamily: fontFamilies.extraBold } },
    variants: [
      { format: 'h2', label: 'Large' },
      { format: 'h3', label: 'Small' },
    ],
  },
  {
    format: 'unorderedList',
    label: 'List',
    glyph: 'list-outline',
    variants: [
      { format: 'unorderedList', label: 'Bullets' },
      { format: 'orderedList', label: 'Numbers' },
    ],
  },
  { format: 'checkboxList', label: 'Checklist', glyph: 'checkbox-outline' },
];
