import type { AppLinkType, Locale } from '@fobless/shared';
import type { Context } from '../../context';
import { ACCOUNT_TEXTS } from '../../i18n/accounts';
import { renderMessageHtml } from '../mail/renderMessage';

interface AppLink {
  type: AppLinkType;
  code?: string;
  locale: Locale;
}

/**
 * Renders the page for a mailed link that the phone did not hand to the app.
 * It never looks the code up, because mail scanners open links.
 */
export function renderLinkPage(
  { appUrlPrefix, config }: Context,
  { type, code, locale }: AppLink
): string {
  const { linkPage, formatCodeNote } = ACCOUNT_TEXTS[locale];
  const query = code ? `?code=${code}` : '';
  return renderMessageHtml({
    locale,
    title: linkPage.title,
    paragraphs: [linkPage.body],
    action: {
      label: linkPage.action,
      url: `${appUrlPrefix}link/${type}${query}`,
    },
    notes: [
      ...(code ? [formatCodeNote(code)] : []),
      linkPage.formatServerNote(config.PUBLIC_URL),
    ],
  });
}
