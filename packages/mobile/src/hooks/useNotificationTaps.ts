import type { PushPayload } from '@fobless/shared';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of each notification that the user taps. */
export function useNotificationTaps(): void {
  const { notifications } = usePlatform();
  const openTarget = useOpenTarget();
  const openMessage = useEffectEvent(({ target }: PushPayload) =>
    openTarget(target)
  );

  useEffect(
    () => notifications.onOpen(message => openMessage(message)),
    [notifications]
  );
}
