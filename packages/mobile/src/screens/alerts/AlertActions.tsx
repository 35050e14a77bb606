import { isCommandOffered } from '@fobless/shared';
import type { Alert, Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/layout/Columns';
import { useAction } from '../../hooks/useAction';
import { useAcknowledgeAlert } from '../../hooks/useAlerts';
import { CommandButton } from '../commands/CommandButton';
import { DisabledReasons } from '../commands/DisabledReasons';
import { EmergencyCallButton } from './EmergencyCallButton';

interface AcknowledgeButtonProps {
  alert: Alert;
  variant: 'secondary' | 'surface';
}

export function AcknowledgeButton({
  alert,
  variant,
}: AcknowledgeButtonProps): ReactNode {
  const { t } = useTranslation();
  const acknowledge = useAction(useAcknowledgeAlert(alert.id));
  return (
    <Button
      variant={variant}
      label={t('alerts.acknowledge')}
      accessibilityHint={t('alerts.acknowledgeHint')}
      onPress={acknowledge.run}
      isLoading={acknowledge.isRunning}
    />
  );
}

interface AlertActionsProps {
  car: Car;
  alert: Alert;
}

/** Acknowledge, beside the one action that answers the alert, for as long as it is needed. */
export function AlertActions({ car, alert }: AlertActionsProps): ReactNode {
  const offersLock = alert.type === 'unlockedParked' && !car.status?.locked;
  const offersImmobilize =
    alert.severity === 'high' &&
    isCommandOffered(car, 'immobilize') &&
    !car.status?.immobilized;
  return (
    <>
      <Columns>
        <AcknowledgeButton alert={alert} variant="secondary" />
        {alert.type === 'crash' && <EmergencyCallButton />}
        {offersLock && <CommandButton car={car} type="lock" />}
        {offersImmobilize && (
          <CommandButton car={car} type="immobilize" variant="dangerSoft" />
        )}
      </Columns>
      {offersLock && <DisabledReasons car={car} types={['lock']} />}
      {offersImmobilize && <DisabledReasons car={car} types={['immobilize']} />}
    </>
  );
}
