import { escapeUTF8 } from 'entities/escape';
import { z } from 'zod';

import { convertTextToNoteHtml } from '../notes/noteText';
import type { XmindTopic } from './xmindSchema';

const TAGS_BY_STYLE_VALUE = { bold: 'b', italic: 'i', underline: 'u', 'line-through': 's' };

const spanSchema = z.object({
  text: z.string().optional(),
  image: z.string().optional(),
  href: z.string().optional(),
  /** The text of a link. */
  spans: z.array(z.object({ text: z.string().optional() })).optional(),
  style: z.object({ properties: z.record(z.string(), z.unknown()) }).optional(),
});
const richNoteSchema = z.object({
  content: z.object({ paragraphs: z.array(z.object({ spans: z.array(spanSchema) })).nonempty() }),
});

function convertSpan({ text = '', image, href, spans = [], style }: z.output<typeof spanSchema>): string {
  if (image) return '<img alt="">';
  const styleValues = Object.values(style?.properties ?? {});
  const html = Object.entries(TAGS_BY_STYLE_VALUE).reduce(
    (inner, [styleValue, tag]) => (styleValues.includes(styleValue) ? `<${tag}>${inner}</${tag}>` : inner),
    escapeUTF8(text + spans.map((span) => span.text).join('')),
  );
  return href ? `<a href="${escapeUTF8(href)}">${html || escapeUTF8(href)}</a>` : html;
}

/** Xmind stores a note as plain text and, depending on its version, also as HTML or as paragraphs of spans. */
export function getXmindNoteHtml({ notes }: XmindTopic): string {
  if (!notes) return '';
  if (notes.realHTML?.content) return notes.realHTML.content;
  const paragraphs = richNoteSchema.safeParse(notes.html).data?.content.paragraphs;
  if (!paragraphs) return convertTextToNoteHtml(notes.plain?.content ?? '');
  return paragraphs.map(({ spans }) => `<p>${spans.map(convertSpan).join('')}</p>`).join('');
}
