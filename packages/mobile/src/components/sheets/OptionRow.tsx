import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import type { Option } from '../SegmentedControl';

export interface ListOption<Value> extends Option<Value> {
  subtitle?: string;
  leading?: ReactNode;
}

interface OptionRowProps {
  option: ListOption<unknown>;
  isSelected: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function OptionRow({
  option,
  isSelected,
  isLoading,
  onPress,
}: OptionRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.subtitle}
      leading={option.leading}
      trailing={
        isLoading ? (
          <ActivityIndicator aria-label={t('common.loading')} />
        ) : (
          isSelected && <Icon icon={Check} tone="primary" />
        )
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
