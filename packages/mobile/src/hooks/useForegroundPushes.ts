import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { api } from '../store/api';
import { useAppDispatch } from './useAppStore';
import { useIsSignedIn } from './useAuth';

/** Shows a signed-in user the pushes that arrive in the foreground, which the system does not show. */
export function useForegroundPushes(): void {
  const dispatch = useAppDispatch();
  const { notifications, pushChannel } = usePlatform();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (isSignedIn) {
      return pushChannel.onMessage(message => {
        void notifications.showMessage(message);
        // The event socket may be down.
        if (message.target.screen === 'alert') {
          dispatch(api.util.invalidateTags(['alerts']));
        }
      });
    }
  }, [dispatch, isSignedIn, notifications, pushChannel]);
}
