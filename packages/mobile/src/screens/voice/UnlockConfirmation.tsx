import type { Car } from '@fobless/shared';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { SheetMessage } from '../../components/sheets/SheetMessage';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import { useSelectedCar } from '../../hooks/useCars';

interface UnlockConfirmationProps {
  car: Car;
  onConfirm: () => void;
}

/** Asks before a spoken command unlocks `car` while the dashboard shows another. */
export function UnlockConfirmation({
  car,
  onConfirm,
}: UnlockConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const selectedCar = useSelectedCar();
  const title = t('voice.unlockQuestion', { carName: car.name });

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <SheetMessage
        icon={COMMAND_ICONS.unlock}
        tone="warning"
        title={title}
        message={t('voice.notSelectedCar', { carName: selectedCar.name })}
      />
      <Button
        label={t('voice.unlockCar', { carName: car.name })}
        onPress={onConfirm}
      />
    </>
  );
}
