import type { Car } from '@fobless/shared';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SheetMessage } from '../../components/sheets/SheetMessage';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import type { ConfirmedCommandType } from '../../helpers/commandRun';
import { useCommandActions } from '../../hooks/useCommands';
import { useIsOnline } from '../../hooks/useRuntime';

interface CommandConfirmationProps {
  car: Car;
  type: ConfirmedCommandType;
}

export function CommandConfirmation({
  car,
  type,
}: CommandConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { sendCommand } = useCommandActions();
  const isOnline = useIsOnline();
  const isClimate = type === 'remoteStart' || type === 'heater';
  const tone = isClimate ? 'primary' : 'danger';

  return (
    <>
      <SheetMessage
        icon={COMMAND_ICONS[type]}
        tone={tone}
        title={t(`commands.types.${type}.question`, { carName: car.name })}
        message={t(`commands.types.${type}.effect`)}
      />
      {isClimate && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('commands.garageWarning.title')}
          message={t('commands.garageWarning.message')}
        />
      )}
      {type === 'immobilize' && (
        <Banner
          icon={RadioTower}
          tone="neutral"
          title={t('commands.retryNotice.title')}
          message={t('commands.retryNotice.message')}
        />
      )}
      <Button
        variant={tone}
        label={
          isOnline
            ? t(`commands.types.${type}.confirm`)
            : t('errors.noConnection')
        }
        isDisabled={!isOnline}
        onPress={() => sendCommand(car, type)}
      />
    </>
  );
}
