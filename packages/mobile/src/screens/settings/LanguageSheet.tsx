import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { useLocaleSetting } from '../../hooks/useSettings';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';

export function LanguageSheet(props: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [locale, setLocale] = useLocaleSetting();
  return (
    <OptionSheet
      {...props}
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={locale}
      onChange={setLocale}
    />
  );
}
