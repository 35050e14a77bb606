// Renders one message as plain text and as a page, for mail and for link pages.
import type { Locale } from '@fobless/shared';
import { lightColors as colors } from '@fobless/shared';
import escapeHtml from 'escape-html';
import type { Mail } from './mailSender';

/** Every field is plain text, and is escaped when rendered as HTML. */
export interface Message {
  locale: Locale;
  title: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  /** Small print below the action. */
  notes?: string[];
}

// Inline styles, because mail clients drop style sheets.
const STYLES = {
  body: `margin:0;padding:24px 16px;background:${colors.background};color:${colors.text};font:16px/1.5 -apple-system,'Segoe UI',Roboto,sans-serif`,
  card: `max-width:480px;margin:0 auto;padding:32px;border-radius:22px;background:${colors.surface}`,
  brand: `margin:0 0 24px;color:${colors.primary};font-weight:700`,
  title: 'margin:0 0 12px;font-size:24px;line-height:1.25',
  action: `display:inline-block;margin:8px 0;padding:13px 24px;border-radius:12px;background:${colors.primary};color:${colors.onPrimary};font-weight:600;text-decoration:none`,
  note: `color:${colors.textSecondary};font-size:13px`,
};

export function renderMessageHtml(message: Message): string {
  const { locale, title, paragraphs, action, notes = [] } = message;
  const elements = [
    `<p style="${STYLES.brand}">Fobless</p>`,
    `<h1 style="${STYLES.title}">${escapeHtml(title)}</h1>`,
    ...paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`),
    action
      ? `<a href="${escapeHtml(action.url)}" style="${STYLES.action}">${escapeHtml(action.label)}</a>`
      : '',
    ...notes.map(note => `<p style="${STYLES.note}">${escapeHtml(note)}</p>`),
  ];
  return `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,"><title>${escapeHtml(title)}</title></head>
<body style="${STYLES.body}"><div role="main" style="${STYLES.card}">
${elements.join('\n')}
</div></body>
</html>`;
}

export function renderMail(to: string, message: Message): Mail {
  const { title, paragraphs, action, notes = [] } = message;
  const actionLines = action ? [`${action.label}:\n${action.url}`] : [];
  return {
    to,
    subject: title,
    text: [...paragraphs, ...actionLines, ...notes].join('\n\n'),
    html: renderMessageHtml(message),
  };
}
