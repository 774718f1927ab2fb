const INDENT_WIDTH = 18;
/** Deeper rows share this level's indent, so that their text keeps enough width. */
const MAX_INDENT_LEVEL = 7;

export function getOutlineIndent(depth: number): number {
  return Math.min(depth, MAX_INDENT_LEVEL) * INDENT_WIDTH;
}
