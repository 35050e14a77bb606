import { LANGUAGE_NAMES, LOCALES } from '@fobless/shared';
import type { ComponentProps, ReactNode } from 'react';
import { Select } from '../../components/Select';
import { useSettings } from '../../hooks/useSettings';

type LanguageSelectProps = Omit<
  ComponentProps<typeof Select>,
  'value' | 'options' | 'onChange'
>;

export function LanguageSelect(props: LanguageSelectProps): ReactNode {
  const { locale, changeSettings } = useSettings();
  return (
    <Select
      {...props}
      value={locale}
      options={LOCALES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
      onChange={value => changeSettings({ locale: value })}
    />
  );
}
