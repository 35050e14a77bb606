import { isCommandOffered } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { Columns } from '../../components/layout/Columns';
import { useGetDisabledReason } from '../../hooks/useCommands';
import { BookCarButton } from '../bookings/BookCarButton';
import { CommandButton } from '../commands/CommandButton';
import { DisabledReasons } from '../commands/DisabledReasons';
import { QuickActions } from './QuickActions';
import { StartPermitNotice } from './StartPermitNotice';

interface ControlsProps {
  car: Car;
  now: Date;
}

/** The command buttons, and below them the reasons why any is disabled. */
export function Controls({ car, now }: ControlsProps): ReactNode {
  const getDisabledReason = useGetDisabledReason();
  // With both climate commands, their sheet gives the reason for `remoteStart`.
  const climateType = isCommandOffered(car, 'heater')
    ? 'heater'
    : 'remoteStart';
  const canLock = getDisabledReason(car, 'lock') === null;
  const likelyType = car.status?.locked ? 'unlock' : 'lock';

  return (
    <>
      {car.access.denial === 'bookingRequired' && <BookCarButton />}
      <Columns>
        {(['lock', 'unlock'] as const).map(type => (
          <CommandButton
            key={type}
            car={car}
            type={type}
            variant={canLock && type === likelyType ? 'primary' : 'surface'}
          />
        ))}
      </Columns>
      <QuickActions car={car} />
      <StartPermitNotice car={car} now={now} />
      <DisabledReasons
        car={car}
        types={['lock', 'hazards', 'startPermit', climateType, 'siren']}
      />
    </>
  );
}
