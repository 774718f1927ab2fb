/** In nesting order, outermost first. */
export const INLINE_TAGS = ['b', 'i', 'u', 's', 'code'] as const;
export type InlineTag = (typeof INLINE_TAGS)[number];

export type HeadingTag = 'h1' | 'h2' | 'h3' | 'h4' | 'h5' | 'h6';
export type ContainerKind = 'bullets' | 'numbers' | 'checkboxes' | 'quote' | 'code';

export interface TextRun {
  text: string;
  inlineTags: readonly InlineTag[];
  href: string | null;
}

/** A note is a flat list of lines, because the editor cannot nest blocks. */
export interface NoteLine {
  container: ContainerKind | null;
  /** Applies only outside a container. */
  heading: HeadingTag | null;
  isChecked: boolean;
  runs: TextRun[];
}
