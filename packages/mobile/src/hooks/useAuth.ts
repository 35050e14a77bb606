import type { User } from '@fobless/shared';
import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import {
  endServerSession,
  sendPendingSignOuts,
} from '../services/signOutQueue';
import { accountApi } from '../store/accountApi';
import type { SignInRequest } from '../store/accountApi';
import { sessionEnded, sessionStarted } from '../store/sessionActions';
import type { SessionEndReason } from '../store/sessionActions';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useRequiredSelector } from './useRequiredSelector';
import { useIsForeground, useIsOnline } from './useRuntime';
import { useLocaleSetting, useServerSetting } from './useSettings';

const { endpoints } = accountApi;

// An untracked request leaves neither the password nor the token in the store.
const UNTRACKED = { track: false };

interface AuthActions {
  signIn: (request: SignInRequest) => Promise<void>;
  requestMagicLink: (email: string) => Promise<unknown>;
  requestPasswordReset: (email: string) => Promise<unknown>;
  /** Signs out on this phone, also if the server cannot be reached. */
  signOut: () => Promise<void>;
}

export function useAuthActions(): AuthActions {
  const dispatch = useAppDispatch();
  const { keystore, device } = usePlatform();
  const [locale] = useLocaleSetting();
  const { serverUrl } = useServerSetting();

  return {
    async signIn(request) {
      const { token, user } = await dispatch(
        endpoints.signIn.initiate(
          { ...request, deviceName: device.getName() },
          UNTRACKED
        )
      ).unwrap();
      await keystore.setToken(token);
      dispatch(sessionStarted(user));
    },
    requestMagicLink: email =>
      dispatch(
        endpoints.requestMagicLink.initiate({ email, locale }, UNTRACKED)
      ).unwrap(),
    requestPasswordReset: email =>
      dispatch(
        endpoints.requestPasswordReset.initiate({ email }, UNTRACKED)
      ).unwrap(),
    async signOut() {
      await endServerSession(keystore, serverUrl);
      dispatch(sessionEnded('signedOut'));
    },
  };
}

/** Repeats the sign-outs that got no answer: at launch, on reconnecting and on each return to the app. */
export function useSignOutRetries(): void {
  const { keystore, crashReporter } = usePlatform();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) {
      sendPendingSignOuts(keystore).catch((error: unknown) =>
        crashReporter.recordError(error)
      );
    }
  }, [crashReporter, isForeground, isOnline, keystore]);
}

export function useIsSignedIn(): boolean {
  return useAppSelector(state => state.session.user !== null);
}

export function useSessionEndReason(): SessionEndReason | null {
  return useAppSelector(state => state.session.endReason);
}

/** For screens that exist only while signed in. */
export function useUser(): User {
  return useRequiredSelector(state => state.session.user, 'user');
}
