const NO_BREAK_SPACE = '\u00a0';
const NAMED_ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  nbsp: ' ',
  '#39': "'",
};

/** The iOS editor decodes only these three named entities. HTML would collapse a run of plain spaces. */
export function escapeNoteText(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replace(/ (?= )/g, NO_BREAK_SPACE);
}

/** One paragraph for each line of `text`. Blank text gives the empty note. */
export function convertTextToNoteHtml(text: string): string {
  if (text.trim() === '') return '';
  return text
    .split(/\r\n?|\n/)
    .map((line) => (line.trim() === '' ? '<br>' : `<p>${escapeNoteText(line)}</p>`))
    .join('');
}

/** One line for each block of a stored note. The result is plain text and must never be rendered as HTML. */
export function getNotePlainText(html: string): string {
  return html
    .replace(/<br ?\/?>|<\/(p|li|h[1-6]|div)>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/&(amp|lt|gt|quot|nbsp|#39);/g, (entity, name: string) => NAMED_ENTITIES[name] ?? entity)
    .replaceAll(NO_BREAK_SPACE, ' ')
    .trimEnd();
}
