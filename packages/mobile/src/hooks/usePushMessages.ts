import type { PushPayload } from '@fobless/shared';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { api } from '../store/api';
import { useAppDispatch } from './useAppStore';
import { useOpenTarget } from './useOpenTarget';

/** Shows the pushes that arrive in the foreground, and opens the target of a tapped one. */
export function usePushMessages(): void {
  const dispatch = useAppDispatch();
  const { notifications, pushChannel } = usePlatform();
  const openTarget = useOpenTarget();
  const openMessage = useEffectEvent(({ target }: PushPayload) =>
    openTarget(target)
  );

  useEffect(
    () =>
      pushChannel.onMessage(message => {
        void notifications.showMessage(message);
        // The event socket may be down.
        if (message.target.screen === 'alert') {
          dispatch(api.util.invalidateTags(['alerts']));
        }
      }),
    [dispatch, notifications, pushChannel]
  );

  useEffect(
    () => notifications.onOpen(message => openMessage(message)),
    [notifications]
  );
}
