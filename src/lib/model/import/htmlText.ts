import { Parser } from 'htmlparser2';

import { convertTextToNoteHtml } from '../notes/noteText';

const BLOCK_TAGS = 'p|div|li|ul|ol|tr|table|h[1-6]|blockquote|pre|details|summary';
const INLINE_TAGS =
  'a|b|i|u|s|em|strong|del|strike|code|kbd|mark|font|span|small|sub|sup|time|td|th|thead|tbody';
const PAIRED_TAGS = `html|head|body|${BLOCK_TAGS}|${INLINE_TAGS}`;

const BLOCK_TAG_NAME = new RegExp(`^(?:${BLOCK_TAGS})$`);
const LINE_BREAKING_TAG = new RegExp(`<(?:${BLOCK_TAGS}|html|br)[\\s/>]`, 'i');
const HIDDEN_TAG_NAME = /^(?:head|style|script)$/;
const COMMON_TAG = new RegExp(`^\\s*<(?:!--|/?(?:${PAIRED_TAGS}|br|hr|img)[\\s/>])`, 'i');
const HTML_MARKUP = new RegExp(
  `</(?:${PAIRED_TAGS})>|<(?:html|br ?/?)>|<img\\s|&(?:amp|lt|gt|quot|apos|nbsp|#x?[\\da-f]+);`,
  'i',
);

/** False for "<String>" and other text that only has the shape of a tag. */
export function startsWithHtmlTag(source: string): boolean {
  return COMMON_TAG.test(source);
}

/** For fields that hold either HTML or plain text. "a < b" and "Use the <b> tag" are plain text. */
export function containsHtml(value: string): boolean {
  return HTML_MARKUP.test(value);
}

/** For a note that holds HTML, plain text, or lines of text with inline tags. */
export function convertToHtml(value: string): string {
  if (!containsHtml(value)) return convertTextToNoteHtml(value);
  return LINE_BREAKING_TAG.test(value) ? value : value.replace(/\r\n?|\n/g, '<br>');
}

export interface HtmlText {
  text: string;
  links: string[];
  imageCount: number;
  isFormatted: boolean;
}

export function wrapPlainText(text: string): HtmlText {
  return { text, links: [], imageCount: 0, isFormatted: false };
}

/** "collapse" treats white space as a browser does. "preserve" suits fragments whose line breaks are meant. */
export function extractHtmlText(html: string, whitespace: 'collapse' | 'preserve'): HtmlText {
  const lines: string[] = [];
  const links = new Set<string>();
  let line = '';
  let hiddenDepth = 0;
  let imageCount = 0;
  let isFormatted = false;

  function endLine(): void {
    lines.push(whitespace === 'collapse' ? line.replace(/[ \t\r\n]+/g, ' ').replace(/^ | $/g, '') : line);
    line = '';
  }

  function endBlock(): void {
    if (line.trim() !== '') endLine();
    line = '';
  }

  new Parser(
    {
      onopentag(name, attributes) {
        if (HIDDEN_TAG_NAME.test(name)) hiddenDepth += 1;
        else if (BLOCK_TAG_NAME.test(name)) endBlock();
        else if (name === 'br') endLine();
        else if (name === 'img') imageCount += 1;
        else if (name === 'td' || name === 'th') line += ' ';
        else if (name === 'a' && attributes.href) links.add(attributes.href);
        else if (name !== 'html' && name !== 'body') isFormatted = true;
      },
      onclosetag(name) {
        if (HIDDEN_TAG_NAME.test(name)) hiddenDepth -= 1;
        else if (BLOCK_TAG_NAME.test(name)) endBlock();
      },
      ontext(text) {
        if (hiddenDepth === 0) line += text;
      },
    },
    { recognizeSelfClosing: true },
  ).end(html);
  endBlock();
  return { text: lines.join('\n'), links: [...links], imageCount, isFormatted };
}
