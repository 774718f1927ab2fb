import type { Size } from '@/src/lib/model/layout/geometry';
import type { Font } from '@/src/lib/model/layout/textWidth';
import type { TextRun } from '@/src/lib/model/notes/noteLines';

import type { MapRegion } from '../exportTypes';

/** Every length in this directory is in PDF points unless its name says otherwise. */
export const PAGE_MARGINS = { horizontal: 40, top: 40, bottom: 52 } as const;

export const TEXT_STYLES = {
  title: { font: { weight: 'extraBold', size: 24 }, lineHeight: 32 },
  path: { font: { weight: 'bold', size: 9 }, lineHeight: 14 },
  topic: { font: { weight: 'extraBold', size: 12 }, lineHeight: 18 },
  body: { font: { weight: 'medium', size: 10.5 }, lineHeight: 16 },
} as const satisfies Record<string, { font: Font; lineHeight: number }>;

export type TextStyleName = keyof typeof TEXT_STYLES;

interface BlockBase {
  height: number;
  /** Dropped at the top of a page and after a heading. */
  marginTop: number;
  /** A heading never ends a page. */
  keepsWithNext: boolean;
}

export interface SceneBlock extends BlockBase, MapRegion {
  kind: 'scene';
  isCentered: boolean;
}

/** One line of wrapped text. */
export interface TextBlock extends BlockBase {
  kind: 'text';
  style: TextStyleName;
  runs: TextRun[];
  indent: number;
  isRightToLeft: boolean;
}

export type Block = SceneBlock | TextBlock;

export interface PdfPage {
  size: Size;
  blocks: Block[];
  footer: { title: string; pageLabel: string };
}
