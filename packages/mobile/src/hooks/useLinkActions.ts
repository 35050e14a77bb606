import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import { useShowToast } from './useToast';

interface LinkActions {
  openUrl: (url: string, failureText?: string) => void;
  openSystemSettings: () => void;
  shareText: (text: string) => void;
  /** On a phone without a mail app, it opens the share sheet with `email`. */
  composeEmail: (email: string, subject: string) => void;
}

function createMailUrl(email: string, subject: string): string {
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}`;
}

/** The actions that open another app. A toast shows a failure. */
export function useLinkActions(): LinkActions {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const showToast = useShowToast();

  function reportFailure(
    result: Promise<void>,
    text: string = t('errors.unknown')
  ): void {
    result.catch(() => showToast({ text, outcome: 'error' }));
  }

  return {
    openUrl: (url, failureText) =>
      reportFailure(links.openUrl(url), failureText),
    openSystemSettings: () => reportFailure(links.openSystemSettings()),
    shareText: text => reportFailure(links.shareText(text)),
    composeEmail: (email, subject) =>
      reportFailure(
        links
          .openUrl(createMailUrl(email, subject))
          .catch(() => links.shareText(email))
      ),
  };
}
