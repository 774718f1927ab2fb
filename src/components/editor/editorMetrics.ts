import { spacing } from '@/constants/tokens';

export const EDITOR_HEADER_HEIGHT = 56;
export const EDITOR_MARGIN = spacing.md;

/** Parts of the editor that its header and its bottom controls cover. */
export interface EditorInsets {
  top: number;
  bottom: number;
}
