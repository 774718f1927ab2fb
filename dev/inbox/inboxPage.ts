import { escapeUTF8 as escapeHtml } from 'entities';

import { colors } from '@/constants/tokens';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

const RELOAD_ON_NEW_MAIL_SCRIPT = `
  const fetchVersion = async () => (await fetch('/api/messages', { method: 'HEAD' })).headers.get('etag');
  const initialVersion = await fetchVersion();
  setInterval(async () => (await fetchVersion()) !== initialVersion && location.reload(), 1000);`;

function renderMessage({ to, subject, html }: InboxMessage, index: number): string {
  return `<details ${index === 0 ? 'open' : ''}>
    <summary><b>${escapeHtml(subject)}</b><small>${escapeHtml(to)}</small></summary>
    <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>
  </details>`;
}

export function renderInboxPage(messages: InboxMessage[]): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
  <title>Offshoot local inbox</title>
  <style>
    body { max-width: 620px; margin: 0 auto; padding: 20px; background: ${colors.page}; color: ${colors.textPrimary}; font-family: system-ui; }
    details { margin: 12px 0; overflow: hidden; border: 1px solid ${colors.border}; border-radius: 16px; background: ${colors.card}; }
    summary { padding: 16px; cursor: pointer; }
    small { display: block; color: ${colors.textSecondary}; }
    iframe { display: block; width: 100%; height: 480px; border: 0; }
  </style>
  <h1>Local inbox</h1>
  ${messages.map(renderMessage).join('') || '<p>No mail yet. Ask for a sign-in code in the app and it appears here.</p>'}
  <script type="module">${RELOAD_ON_NEW_MAIL_SCRIPT}</script></html>`;
}
