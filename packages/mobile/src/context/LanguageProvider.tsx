import { getLanguageTag } from '@fobless/shared';
import { useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAppSelector } from '../hooks/useAppStore';
import { createI18n } from '../i18n/createI18n';
import { createFormatters } from '../i18n/formatters';
import { FormatContext } from './FormatContext';
import { usePlatform } from './PlatformContext';

/** Provides the texts and formats of the user's language. */
export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = usePlatform();
  const locale = useAppSelector(state => state.settings.locale);
  const [i18n] = useState(() => createI18n(locale));
  const formatters = useMemo(
    () =>
      createFormatters(
        getLanguageTag(locale, device.getLanguageTags()),
        i18n.getFixedT(locale)
      ),
    [device, i18n, locale]
  );

  useEffect(() => {
    void i18n.changeLanguage(locale);
  }, [i18n, locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={formatters}>{children}</FormatContext>
    </I18nextProvider>
  );
}
