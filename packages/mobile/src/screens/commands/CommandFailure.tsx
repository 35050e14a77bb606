import { isImmobilizeRetried } from '@fobless/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SheetMessage } from '../../components/sheets/SheetMessage';
import type { CommandRun } from '../../helpers/commandRun';
import {
  getOutcomeExplanation,
  getOutcomeTitle,
} from '../../helpers/commandTexts';
import { useCar } from '../../hooks/useCars';
import { useCommandActions } from '../../hooks/useCommands';
import { useIsOnline } from '../../hooks/useRuntime';

const STYLE_BY_OUTCOME = {
  timeout: { icon: RadioTower, tone: 'warning' },
  unconfirmed: { icon: CircleQuestionMark, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

interface CommandFailureProps {
  run: CommandRun;
  outcome: keyof typeof STYLE_BY_OUTCOME;
}

export function CommandFailure({
  run,
  outcome,
}: CommandFailureProps): ReactNode {
  const { t } = useTranslation();
  const { retryCommand } = useCommandActions();
  const isOnline = useIsOnline();
  const isCarListed = useCar(run.carId) !== undefined;
  const isRetriedByServer =
    run.type === 'immobilize' &&
    run.command !== null &&
    isImmobilizeRetried(run.command);
  return (
    <>
      <SheetMessage
        {...STYLE_BY_OUTCOME[outcome]}
        title={getOutcomeTitle(t, run, outcome)}
        message={getOutcomeExplanation(t, run)}
      />
      {isCarListed && !isRetriedByServer && (
        <Button
          label={t(isOnline ? 'common.tryAgain' : 'errors.noConnection')}
          isDisabled={!isOnline}
          onPress={() => retryCommand(run)}
        />
      )}
    </>
  );
}
