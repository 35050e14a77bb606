import { SECOND_MS } from '@fobless/shared';
import { useEffect } from 'react';
import { clockAdvanced, selectNextAccessChangeTime } from '../store/carsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useIsForeground } from './useRuntime';

// One long timeout would overflow after 24 days, and would miss a change of the phone's clock.
const CLOCK_CHECK_INTERVAL_MS = SECOND_MS;

/** Starts and ends each cached access on time, without waiting for the server. */
export function useAccessSchedule(): void {
  const dispatch = useAppDispatch();
  const changeTime = useAppSelector(selectNextAccessChangeTime);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (changeTime === undefined || !isForeground) {
      return;
    }
    const changeTimeMs = Date.parse(changeTime);
    function applyDueChange(): void {
      if (Date.now() >= changeTimeMs) {
        dispatch(clockAdvanced(Date.now()));
      }
    }
    applyDueChange();
    const timer = setInterval(applyDueChange, CLOCK_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [changeTime, dispatch, isForeground]);
}
