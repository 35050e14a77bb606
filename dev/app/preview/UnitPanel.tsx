import { TIERS } from '@fobless/shared';
import { Fragment, useState } from 'react';
import type { ReactNode } from 'react';
import type {
  ActionDescription,
  SimulatedUnitState,
  SimulatorState,
} from '../../src/simulator/controlTypes';
import type { Simulator } from './useSimulator';

const NEW_UNIT_PATHS_BY_LABEL = {
  ...Object.fromEntries(TIERS.map(tier => [tier, `/units/${tier}`])),
  Teltonika: '/units/exclusive?protocol=teltonika',
};

interface ActionControlProps extends Pick<Simulator, 'sendControl'> {
  action: ActionDescription;
  unit: SimulatedUnitState;
}

function ActionControl({
  action,
  unit,
  sendControl,
}: ActionControlProps): ReactNode {
  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        const parameters = Object.fromEntries(
          new FormData(event.currentTarget)
        );
        void sendControl(`/actions/${action.name}/${unit.serial}`, parameters);
      }}
    >
      <button
        aria-pressed={
          action.isSwitch
            ? unit.activeActionNames.includes(action.name)
            : undefined
        }
      >
        {action.label}
      </button>
      {action.parameters.map(({ name, label, defaultValue }) => (
        <label key={name}>
          {label}
          <input name={name} defaultValue={defaultValue} />
        </label>
      ))}
    </form>
  );
}

interface UnitPanelProps extends Simulator {
  state: SimulatorState;
}

export function UnitPanel({
  state: { units, actions },
  errorMessage,
  sendControl,
}: UnitPanelProps): ReactNode {
  const [selectedSerial, setSelectedSerial] = useState<string | null>(null);
  const unit =
    units.find(({ serial }) => serial === selectedSerial) ?? units[0];
  const groups = [...new Set(actions.map(action => action.group))];

  return (
    <>
      <section>
        <h2>Units</h2>
        <div className="controls">
          {units.map(({ serial, carName, tier, isTracker }) => (
            <button
              key={serial}
              aria-pressed={serial === unit?.serial}
              onClick={() => setSelectedSerial(serial)}
            >
              {carName ?? `Unpaired ${isTracker ? 'Teltonika' : tier}`}
            </button>
          ))}
        </div>
        <h3>New unit</h3>
        <div className="controls">
          {Object.entries(NEW_UNIT_PATHS_BY_LABEL).map(([label, path]) => (
            <button
              key={label}
              onClick={() => sendControl(path).then(setSelectedSerial)}
            >
              {label}
            </button>
          ))}
        </div>
      </section>
      {unit && (
        <section>
          <h2>{unit.carName ?? 'Unpaired unit'}</h2>
          <p>
            Serial <code>{unit.serial}</code>
            {unit.carName === null && (
              <>
                , first activation code <code>{unit.activationCode}</code>
              </>
            )}
          </p>
          {errorMessage && <p role="alert">{errorMessage}</p>}
          {groups.map(group => (
            <Fragment key={group}>
              <h3>{group}</h3>
              <div className="controls">
                {actions
                  .filter(action => action.group === group)
                  .map(action => (
                    <ActionControl
                      key={action.name}
                      action={action}
                      unit={unit}
                      sendControl={sendControl}
                    />
                  ))}
              </div>
            </Fragment>
          ))}
        </section>
      )}
    </>
  );
}
