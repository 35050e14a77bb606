import { COMMAND_ACK_EXPECTED_MS, SECOND_MS } from '@fobless/shared';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PopOnChange } from '../../components/PopOnChange';
import { SheetMessage } from '../../components/sheets/SheetMessage';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import type { CommandRun } from '../../helpers/commandRun';
import {
  getOutcomeExplanation,
  getOutcomeTitle,
} from '../../helpers/commandTexts';
import { useCommandActions } from '../../hooks/useCommands';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useIsOnline } from '../../hooks/useRuntime';
import { radii, spacing } from '../../theme/theme';

const AUTO_CLOSE_DELAY_MS = 2.5 * SECOND_MS;
const STEP_STATES = ['sent', 'acked', 'done'] as const;
const TIME_WITH_SECONDS = {
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
} as const;

const TONE_BY_PROGRESS = {
  complete: 'success',
  current: 'primary',
  upcoming: 'neutral',
} as const;

type StepState = (typeof STEP_STATES)[number];

function getStepProgress(
  { command }: CommandRun,
  stepState: StepState
): keyof typeof TONE_BY_PROGRESS {
  const currentIndex =
    STEP_STATES.findIndex(state => state === command?.state) + 1;
  const stepIndex = STEP_STATES.indexOf(stepState);
  if (stepIndex === currentIndex) {
    return 'current';
  }
  return stepIndex < currentIndex ? 'complete' : 'upcoming';
}

interface StepProps {
  run: CommandRun;
  state: StepState;
  completedAt?: string | null;
}

function Step({ run, state, completedAt }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeParts } = useFormat();
  const isLargeText = useIsLargeText();
  const progress = getStepProgress(run, state);
  const { foreground, background } =
    useTheme().tones[TONE_BY_PROGRESS[progress]];
  const label =
    progress === 'current'
      ? t(`commands.currentSteps.${state}`)
      : t(`commands.steps.${state}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${t(`commands.stepProgress.${progress}`)}`}
      style={styles.step}
    >
      <PopOnChange value={progress === 'complete'}>
        <View style={[styles.marker, { backgroundColor: background }]}>
          {progress === 'complete' && (
            <Icon icon={Check} size={17} color={foreground} />
          )}
          {progress === 'current' && (
            <ActivityIndicator aria-hidden color={foreground} />
          )}
        </View>
      </PopOnChange>
      <Text
        variant="bodyStrong"
        tone={progress === 'upcoming' ? 'neutral' : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {progress === 'complete' && completedAt && !isLargeText ? (
        <Text variant="caption" tone="neutral">
          {formatTimeParts(completedAt, TIME_WITH_SECONDS)}
        </Text>
      ) : null}
    </View>
  );
}

function getWaitingMessage(
  t: TFunction,
  run: CommandRun,
  now: Date,
  isOnline: boolean
): string {
  if (!isOnline) {
    return t('commands.waiting.offline');
  }
  const isAckOverdue =
    !run.command?.ackedAt &&
    now.getTime() - run.startedAtMs >= COMMAND_ACK_EXPECTED_MS;
  return t(isAckOverdue ? 'commands.waiting.slow' : 'commands.waiting.normal');
}

interface CommandProgressProps {
  run: CommandRun;
}

/** The steps of a command that is under way or done. */
export function CommandProgress({ run }: CommandProgressProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const isOnline = useIsOnline();
  const closeSheet = useEffectEvent(useCommandActions().closeSheet);
  const { type, command, carName } = run;
  const isDone = command?.state === 'done';
  const message = isDone
    ? getOutcomeExplanation(t, run)
    : getWaitingMessage(t, run, now, isOnline);

  // With nothing left to read, the sheet closes, so that Lock and Unlock stay one tap.
  useEffect(() => {
    if (message === undefined) {
      const timeout = setTimeout(() => closeSheet(), AUTO_CLOSE_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [message]);

  return (
    <>
      <SheetMessage
        icon={COMMAND_ICONS[type]}
        tone={isDone ? 'success' : 'primary'}
        title={
          isDone
            ? getOutcomeTitle(t, run, 'done')
            : t(`commands.types.${type}.running`, { carName })
        }
        message={message ?? t('commands.confirmedByCar')}
      />
      <View style={styles.steps}>
        <Step run={run} state="sent" completedAt={command?.sentAt} />
        <Step run={run} state="acked" completedAt={command?.ackedAt} />
        <Step run={run} state="done" completedAt={command?.updatedAt} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, marginBottom: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flex: 1 },
});
