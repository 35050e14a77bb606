import { SECOND_MS } from '@fobless/shared';
import { useEffect, useReducer } from 'react';
import { useIsForeground } from './useRuntime';

/** Returns the current time, and renders again every `intervalMs` while in the foreground. */
export function useNow(intervalMs = 15 * SECOND_MS): Date {
  const isForeground = useIsForeground();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0
  );

  useEffect(() => {
    if (isForeground) {
      const timer = setInterval(requestRender, intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs, isForeground]);

  return new Date();
}
