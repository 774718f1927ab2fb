import { escapeUTF8 } from 'entities/escape';
import { Lexer, Parser, Renderer, type Links, type MarkedOptions } from 'marked';

import { extractHtmlText, startsWithHtmlTag, wrapPlainText, type HtmlText } from '../import/htmlText';
import { ImportError } from '../import/importError';
import type { MapBuilder } from '../import/mapBuilder';
import { parseMarkdownItems } from './markdownItems';
import type { OutlineLine } from './outlineLines';
import { assertItemSize, parseTaskText } from './outlineSyntax';

const INLINE_SYNTAX = /[\\`*_~[<&@]|:\/\/|www\./i;
const FOLD_COMMENT = /<!-- ?(?:markmap: )?fold(?:All)? ?-->/;

const renderer = new Renderer();
renderer.html = ({ text }) => (startsWithHtmlTag(text) ? text : escapeUTF8(text));
// The default percent-encodes the address, and links are stored exactly as written.
renderer.link = ({ href, tokens }) =>
  `<a href="${escapeUTF8(href)}">${renderer.parser.parseInline(tokens)}</a>`;
renderer.image = ({ text }) => `<img alt="">${escapeUTF8(text)}`;

function renderMarkdown(source: string, scope: 'inline' | 'block', linkTargets: Links): string {
  const options: MarkedOptions = { gfm: true, breaks: true, renderer };
  const lexer = new Lexer(options);
  lexer.tokens.links = linkTargets;
  try {
    return scope === 'inline'
      ? Parser.parseInline(lexer.inlineTokens(source), options)
      : Parser.parse(lexer.lex(source), options);
  } catch (error) {
    // The lexer is recursive, so thousands of nested quotes or emphases overflow the stack.
    throw error instanceof RangeError ? new ImportError('tooDeep') : error;
  }
}

function readInlineText(source: string, linkTargets: Links): HtmlText {
  return INLINE_SYNTAX.test(source)
    ? extractHtmlText(renderMarkdown(source, 'inline', linkTargets), 'preserve')
    : wrapPlainText(source);
}

/** Headings and list items are topics. Everything between two topics is the note of the first. */
export function readMarkdownOutline(lines: OutlineLine[], builder: MapBuilder): void {
  const { items, linkDefinitions } = parseMarkdownItems(lines, builder.changes);
  items.forEach(assertItemSize);
  const linkTargets = Lexer.lex(linkDefinitions.join('\n')).links;
  for (const { depth, text: source, noteLines, links } of items) {
    const { text, task } = parseTaskText(source);
    const content = readInlineText(text, linkTargets);
    builder.addTopic({
      ...content,
      depth,
      task,
      collapsed: FOLD_COMMENT.test(text),
      links: [...content.links, ...links],
      noteParts: noteLines.length > 0 ? [renderMarkdown(noteLines.join('\n'), 'block', linkTargets)] : [],
    });
  }
}
