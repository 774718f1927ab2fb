import { Parser } from 'htmlparser2';

import { normalizeLink } from '../links';
import { INLINE_TAGS, type HeadingTag, type InlineTag, type NoteLine, type TextRun } from './noteLines';

const INLINE_TAG_ALIASES: Record<InlineTag, string[]> = {
  b: ['b', 'strong'],
  i: ['i', 'em'],
  u: ['u', 'ins'],
  s: ['s', 'strike', 'del'],
  code: ['code', 'tt', 'kbd'],
};
/** Elements whose text is not part of the note. */
const HIDDEN_TAG_PATTERN = /^(script|style|head|title|template|noscript|iframe|object|svg|select)$/;
const HEADING_TAG_PATTERN = /^h[1-6]$/;
/** Elements that make a line even when they are empty. */
const LINE_TAG_PATTERN = /^(p|li|h[1-6])$/;
const BLOCK_TAG_PATTERN =
  /^(p|li|h[1-6]|ul|ol|blockquote|codeblock|pre|div|tr|dt|dd|hr|section|article|header|footer|summary)$/;

/** The formatting that an element passes on to its descendants. */
interface Scope extends Omit<NoteLine, 'runs'>, Omit<TextRun, 'text'> {
  isHidden: boolean;
  isPreformatted: boolean;
}

const ROOT_SCOPE: Scope = {
  container: null,
  heading: null,
  isChecked: false,
  inlineTags: [],
  href: null,
  isHidden: false,
  isPreformatted: false,
};

/** Rejects relative references, which normalizeLink would take for host names. */
function parseHref(href = ''): string | null {
  return /^\s*(www\.|[a-z]+:)/i.test(href) ? normalizeLink(href) : null;
}

function getScopeChanges(parent: Scope, tag: string, attributes: Record<string, string>): Partial<Scope> {
  if (HIDDEN_TAG_PATTERN.test(tag)) return { isHidden: true };
  if (HEADING_TAG_PATTERN.test(tag)) return { heading: tag as HeadingTag };
  switch (tag) {
    case 'a':
      return { href: parseHref(attributes.href) };
    case 'ul':
      return { container: attributes['data-type'] === 'checkbox' ? 'checkboxes' : 'bullets' };
    case 'ol':
      return { container: 'numbers' };
    case 'li':
      return { container: parent.container ?? 'bullets', isChecked: 'checked' in attributes };
    case 'blockquote':
      return { container: 'quote' };
    case 'codeblock':
    case 'pre':
      return { container: 'code', isPreformatted: tag === 'pre' };
  }
  return {
    inlineTags: INLINE_TAGS.filter(
      (inlineTag) => parent.inlineTags.includes(inlineTag) || INLINE_TAG_ALIASES[inlineTag].includes(tag),
    ),
  };
}

/** An htmlparser2 handler that collects lines. */
class NoteLineCollector {
  readonly lines: NoteLine[] = [];
  private readonly parentScopes: Scope[] = [];
  private scope = ROOT_SCOPE;
  private runs: TextRun[] = [];
  private keepsEmptyLine = false;
  /** Set by an <input type="checkbox"> in the current line, which is how Markdown renders a task list. */
  private checkbox: Pick<NoteLine, 'container' | 'isChecked'> | null = null;

  onopentag(tag: string, attributes: Record<string, string>): void {
    if (tag === 'br' || BLOCK_TAG_PATTERN.test(tag)) this.endLine(tag === 'br');
    this.parentScopes.push(this.scope);
    this.scope = { ...this.scope, ...getScopeChanges(this.scope, tag, attributes) };
    if (LINE_TAG_PATTERN.test(tag)) this.keepsEmptyLine = true;
    if (tag === 'img') this.ontext(attributes.alt ?? '');
    if (tag === 'input' && attributes.type === 'checkbox') {
      this.checkbox = { container: 'checkboxes', isChecked: 'checked' in attributes };
    }
  }

  onclosetag(tag: string): void {
    if (BLOCK_TAG_PATTERN.test(tag)) this.endLine(this.keepsEmptyLine);
    if (tag === 'td' || tag === 'th') this.ontext('\n');
    this.scope = this.parentScopes.pop() ?? ROOT_SCOPE;
  }

  ontext(text: string): void {
    const segments = this.scope.isPreformatted ? text.split('\n') : [text];
    segments.forEach((segment, index) => {
      if (index > 0) this.endLine(true);
      this.appendText(segment);
    });
  }

  onend(): void {
    this.endLine(false);
  }

  private appendText(text: string): void {
    if (this.scope.isHidden || text === '') return;
    // The editor allows no inline formatting in a code block.
    const { inlineTags, href } = this.scope.container === 'code' ? ROOT_SCOPE : this.scope;
    const lastRun = this.runs.at(-1);
    if (lastRun?.href === href && lastRun.inlineTags.join() === inlineTags.join()) lastRun.text += text;
    else this.runs.push({ text, inlineTags, href });
  }

  private endLine(keepsEmptyLine: boolean): void {
    const { container, heading, isChecked, isHidden } = this.scope;
    if (isHidden) return;
    const runs = removeSourceWhitespace(this.runs);
    if (runs.length > 0 || keepsEmptyLine) {
      this.lines.push({ container, heading, isChecked, ...this.checkbox, runs });
      this.keepsEmptyLine = false;
      this.checkbox = null;
    }
    this.runs = [];
  }
}

/** Removes the whitespace that only formats the HTML source. Spaces that the author typed stay. */
function removeSourceWhitespace(runs: TextRun[]): TextRun[] {
  const hasText = (run: TextRun): boolean => run.text.trim() !== '';
  const visibleRuns = runs.slice(Math.max(0, runs.findIndex(hasText)), runs.findLastIndex(hasText) + 1);
  return visibleRuns.map((run, index) => {
    let text = run.text.replace(/[ \t\r\n]+/g, (whitespace) =>
      /[\r\n]/.test(whitespace) ? ' ' : whitespace,
    );
    if (index === 0) text = text.replace(/^ (?! )/, '');
    return { ...run, text: index === visibleRuns.length - 1 ? text.trimEnd() : text };
  });
}

/** Reads any HTML, keeping its text and the formatting that a note supports. */
export function parseNoteLines(html: string): NoteLine[] {
  const collector = new NoteLineCollector();
  // Another client may store plain text, whose line breaks are significant.
  new Parser(collector, { recognizeSelfClosing: true }).end(
    /<[a-z]/i.test(html) ? html : html.replaceAll('\n', '<br>'),
  );
  return collector.lines;
}
