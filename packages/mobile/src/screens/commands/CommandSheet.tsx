import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { getCommandOutcome } from '../../helpers/commandRun';
import type { CommandRun } from '../../helpers/commandRun';
import {
  useCommandActions,
  useCommandRuns,
  useCommandSheetState,
} from '../../hooks/useCommands';
import { useCommandTracking } from '../../hooks/useCommandTracking';
import { CommandConfirmation } from './CommandConfirmation';
import { CommandFailure } from './CommandFailure';
import { CommandProgress } from './CommandProgress';

interface CommandRunProps {
  run: CommandRun;
}

function CommandTracker({ run }: CommandRunProps): null {
  useCommandTracking(run);
  return null;
}

function CommandRunContent({ run }: CommandRunProps): ReactNode {
  const outcome = getCommandOutcome(run);
  return outcome === null || outcome === 'done' ? (
    <CommandProgress run={run} />
  ) : (
    <CommandFailure run={run} outcome={outcome} />
  );
}

/** The one sheet for every command, from any screen: confirmation, progress and result. */
export function CommandSheet(): ReactNode {
  const { t } = useTranslation();
  const { isOpen, confirmation, run } = useCommandSheetState();
  const { closeSheet } = useCommandActions();
  const runs = useCommandRuns();

  return (
    <>
      {runs.map(trackedRun => (
        <CommandTracker key={trackedRun.id} run={trackedRun} />
      ))}
      <Sheet isOpen={isOpen} onClose={closeSheet}>
        {confirmation && <CommandConfirmation {...confirmation} />}
        {run && <CommandRunContent run={run} />}
        <Button
          variant="secondary"
          label={t(confirmation ? 'common.cancel' : 'common.close')}
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}
