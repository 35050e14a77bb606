import { SECOND_MS } from '@fobless/shared';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { getCommandOutcome } from '../helpers/commandRun';
import type { CommandOutcome, CommandRun } from '../helpers/commandRun';
import { getOutcomeTitle } from '../helpers/commandTexts';
import { carsApi } from '../store/carsApi';
import { notificationsApi } from '../store/notificationsApi';
import { useAppDispatch } from './useAppStore';
import { useCommandSheetState } from './useCommands';
import { useIsForeground } from './useRuntime';
import { useShowToast } from './useToast';

const COMMAND_POLLING_INTERVAL_MS = 2 * SECOND_MS;

/** Polls one command until it ends, and then reports its outcome, also if its sheet is closed. */
export function useCommandTracking(run: CommandRun): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const showToast = useShowToast();
  const sheet = useCommandSheetState();
  const isForeground = useIsForeground();
  const outcome = getCommandOutcome(run);
  const isUnderWay = run.command !== null && outcome === null;

  carsApi.endpoints.getCommand.useQuerySubscription(run.id, {
    skip: !isUnderWay,
    pollingInterval: COMMAND_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  // In the background the app can neither poll nor show a toast, so the server pushes the result.
  useEffect(() => {
    if (isUnderWay && !isForeground) {
      void dispatch(
        notificationsApi.endpoints.requestResultPush.initiate(run.id, {
          track: false,
        })
      );
    }
  }, [dispatch, isForeground, isUnderWay, run.id]);

  const reportOutcome = useEffectEvent((finalOutcome: CommandOutcome) => {
    const text = getOutcomeTitle(t, run, finalOutcome);
    const feedback = finalOutcome === 'done' ? 'success' : 'error';
    haptics.playFeedback(feedback);
    if (sheet.isOpen && sheet.run?.id === run.id) {
      AccessibilityInfo.announceForAccessibility(text);
    } else {
      showToast({ text, outcome: feedback });
    }
    // Without the event socket, nothing else would bring the new status.
    void dispatch(
      carsApi.util.prefetch('listCars', undefined, { force: true })
    );
  });

  useEffect(() => {
    if (outcome) {
      reportOutcome(outcome);
    }
  }, [outcome]);
}
