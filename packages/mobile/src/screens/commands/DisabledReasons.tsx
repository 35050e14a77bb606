import { isCommandOffered } from '@fobless/shared';
import type { Car, CommandType } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useGetDisabledReason } from '../../hooks/useCommands';

interface DisabledReasonsProps {
  car: Car;
  /** The commands whose buttons stand above. */
  types: CommandType[];
}

/** Says why command buttons are disabled, with each reason once. */
export function DisabledReasons({
  car,
  types,
}: DisabledReasonsProps): ReactNode {
  const { t } = useTranslation();
  const getDisabledReason = useGetDisabledReason();
  const reasons = new Set(
    types
      .filter(type => isCommandOffered(car, type))
      .flatMap(type => getDisabledReason(car, type) ?? [])
  );

  return [...reasons].map(reason => (
    <Text key={reason} variant="caption" tone="neutral" isCentered>
      {reason === 'permissionMissing'
        ? t('dashboard.permissionMissing', { ownerName: car.owner.displayName })
        : t(`errors.${reason}`)}
    </Text>
  ));
}
