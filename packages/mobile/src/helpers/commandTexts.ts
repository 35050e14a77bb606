import { errorCodeSchema, isImmobilizeRetried } from '@fobless/shared';
import type { TFunction } from 'i18next';
import type { CommandOutcome, CommandRun } from './commandRun';

export function getOutcomeTitle(
  t: TFunction,
  { type, carName }: CommandRun,
  outcome: CommandOutcome
): string {
  return outcome === 'done' || outcome === 'failed'
    ? t(`commands.types.${type}.${outcome}`, { carName })
    : t(`commands.outcome.${outcome}`);
}

function getFailureText(t: TFunction, error: string | null): string {
  if (error === 'doorOpen' || error === 'ignitionOn' || error === 'cancelled') {
    return t(`commands.explanation.${error}`);
  }
  const { data: refusal } = errorCodeSchema.safeParse(error);
  return refusal ? t(`errors.${refusal}`) : t('commands.explanation.unitError');
}

/** Says what happened and what can still happen. Returns undefined where the title says it all. */
export function getOutcomeExplanation(
  t: TFunction,
  run: CommandRun
): string | undefined {
  const { type, command, requestError, hasCommandExpiry } = run;
  if (requestError || !command) {
    return t(`errors.${requestError?.code ?? 'unknown'}`);
  }
  const { state, error, mayHaveRun } = command;
  if (state === 'done') {
    return type === 'lock' || type === 'unlock' || type === 'hazards'
      ? undefined
      : t(`commands.types.${type}.effect`);
  }
  if (type === 'immobilize' && isImmobilizeRetried(command)) {
    const pendingText = t('commands.explanation.immobilizePending');
    return error === 'ignitionOn'
      ? `${getFailureText(t, error)} ${pendingText}`
      : pendingText;
  }
  if (state === 'timeout' && (hasCommandExpiry || !mayHaveRun)) {
    return t('commands.explanation.noSignal');
  }
  return mayHaveRun
    ? t('commands.explanation.mayHaveRun')
    : getFailureText(t, error);
}
