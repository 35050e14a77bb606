import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { fixedColors } from '../theme/theme';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  isOn: boolean;
  /** Shows a spinner in place of the switch. */
  isLoading?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  onChange,
  isLoading,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        isLoading ? (
          <ActivityIndicator aria-label={t('common.loading')} />
        ) : (
          <Switch
            aria-label={rowProps.title}
            value={isOn}
            onValueChange={onChange}
            thumbColor={fixedColors.white}
            trackColor={{ true: colors.primary, false: colors.border }}
          />
        )
      }
    />
  );
}
