import { escapeUTF8 as escapeHtml } from 'entities';

import { colors } from '@/constants/tokens';
import { collapseWhitespace } from '@/src/lib/model/text';

import type { MailMessage } from './mailer';

/** Every value is plain text and is escaped here. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  action?: { label: string; url: string };
  footnote?: string;
}

// Mail clients support neither web fonts nor translucent colours reliably.
const FONT = "font-family:'Nunito Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
const SOLID_COLORS = { heading: '#EBEBEB', body: '#ABABAC', footnote: '#929394', border: '#222426' };

function renderHtml({ heading, paragraphs, code, action, footnote }: MailContent): string {
  const blocks = [
    `<p style="margin:0 0 28px;font-size:20px;font-weight:800;color:${colors.accent}">Offshoot</p>`,
    `<h1 style="margin:0 0 16px;font-size:26px;line-height:32px;color:${SOLID_COLORS.heading}">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map(
      (paragraph) =>
        `<p style="margin:0 0 16px;font-size:16px;line-height:24px;white-space:pre-line;color:${SOLID_COLORS.body}">${escapeHtml(paragraph)}</p>`,
    ),
    code &&
      `<p style="margin:24px 0;padding:18px 0;white-space:nowrap;border:1px solid ${colors.accent};border-radius:14px;text-align:center;font-size:34px;font-weight:800;letter-spacing:8px;color:${colors.accent}">${escapeHtml(code)}</p>`,
    action &&
      `<p style="margin:24px 0"><a href="${escapeHtml(action.url)}" style="display:inline-block;padding:14px 28px;border-radius:14px;background:${colors.accent};font-size:17px;font-weight:800;text-decoration:none;color:${colors.onAccent}">${escapeHtml(action.label)}</a></p>`,
    footnote &&
      `<p style="margin:24px 0 0;font-size:13px;line-height:19px;color:${SOLID_COLORS.footnote}">${escapeHtml(footnote)}</p>`,
  ];
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="dark"></head>
<body style="margin:0;padding:24px 12px;background:${colors.page};${FONT}">
<div style="max-width:440px;margin:0 auto;padding:28px;border:1px solid ${SOLID_COLORS.border};border-radius:22px;background:${colors.card};overflow-wrap:anywhere">
${blocks.filter(Boolean).join('\n')}
</div></body></html>`;
}

function renderText({ heading, paragraphs, code, action, footnote }: MailContent): string {
  const actionLine = action && `${action.label}: ${action.url}`;
  return [heading, ...paragraphs, code, actionLine, footnote].filter(Boolean).join('\n\n');
}

export function composeMail(to: string, content: MailContent): MailMessage {
  const subject = collapseWhitespace(content.subject);
  return { to, subject, text: renderText(content), html: renderHtml(content) };
}
