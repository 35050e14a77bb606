import { APPEARANCES } from '@fobless/shared';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useAppearanceSetting } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useAppearanceSetting();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        leading={<Icon icon={SunMoon} />}
        title={t('settings.appearance')}
        value={t(`settings.appearances.${appearance}`)}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}
