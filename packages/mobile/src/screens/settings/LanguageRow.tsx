import { LANGUAGE_NAMES } from '@fobless/shared';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useLocaleSetting } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';
import { LanguageSheet } from './LanguageSheet';

/** A list row that shows the language and opens its sheet. */
export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const [locale] = useLocaleSetting();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        leading={<Icon icon={Globe} />}
        title={t('settings.language')}
        value={LANGUAGE_NAMES[locale]}
        onPress={sheet.openSheet}
      />
      <LanguageSheet {...sheet.sheetProps} />
    </>
  );
}
