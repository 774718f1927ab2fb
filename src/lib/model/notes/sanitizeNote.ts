import { decodeHTMLAttribute } from 'entities/decode';

import type { ContainerKind, NoteLine, TextRun } from './noteLines';
import { escapeNoteText } from './noteText';
import { parseNoteLines } from './parseNote';

const CONTAINER_MARKUP: Record<ContainerKind, { open: string; close: string; lineTag: string }> = {
  bullets: { open: '<ul>', close: '</ul>', lineTag: 'li' },
  numbers: { open: '<ol>', close: '</ol>', lineTag: 'li' },
  checkboxes: { open: '<ul data-type="checkbox">', close: '</ul>', lineTag: 'li' },
  quote: { open: '<blockquote>', close: '</blockquote>', lineTag: 'p' },
  code: { open: '<codeblock>', close: '</codeblock>', lineTag: 'p' },
};

/** The iOS editor does not decode entities in attributes, so "&" is escaped only when HTML requires it. */
function escapeHref(href: string): string {
  const encoded = href.replace(/["<>]/g, encodeURIComponent);
  return decodeHTMLAttribute(encoded) === encoded ? encoded : encoded.replaceAll('&', '&amp;');
}

function serializeRun({ text, inlineTags, href }: TextRun): string {
  const html = inlineTags.reduceRight((inner, tag) => `<${tag}>${inner}</${tag}>`, escapeNoteText(text));
  return href === null ? html : `<a href="${escapeHref(href)}">${html}</a>`;
}

function isVisibleLine(line: NoteLine): boolean {
  return (
    line.runs.length > 0 || (line.container !== null && CONTAINER_MARKUP[line.container].lineTag === 'li')
  );
}

function serializeLine({ container, heading, isChecked, runs }: NoteLine): string {
  if (container === null && runs.length === 0) return '<br>';
  const tag = container === null ? (heading ?? 'p') : CONTAINER_MARKUP[container].lineTag;
  const attributes = container === 'checkboxes' && isChecked ? ' checked' : '';
  return `<${tag}${attributes}>${runs.map(serializeRun).join('')}</${tag}>`;
}

/**
 * Returns the canonical note markup for any HTML. The output is rebuilt from text and a fixed set of tags,
 * so no element or attribute of the input survives, except an href that passes isSafeLink.
 */
export function sanitizeNoteHtml(html: string): string {
  const allLines = parseNoteLines(html);
  const lines = allLines.slice(
    Math.max(0, allLines.findIndex(isVisibleLine)),
    allLines.findLastIndex(isVisibleLine) + 1,
  );
  return lines
    .map((line, index) => {
      const markup = line.container && CONTAINER_MARKUP[line.container];
      const open = markup && lines[index - 1]?.container !== line.container ? markup.open : '';
      const close = markup && lines[index + 1]?.container !== line.container ? markup.close : '';
      return open + serializeLine(line) + close;
    })
    .join('');
}
