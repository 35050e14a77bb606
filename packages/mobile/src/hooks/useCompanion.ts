// The limited token of the watch and the system shortcuts.
import type { Session } from '@fobless/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import type { CompanionStatus } from '../platform/Companion';
import { companionApi } from '../store/companionApi';
import { useSessions } from './useAccount';
import { useAppDispatch } from './useAppStore';
import { useIsSignedIn } from './useAuth';
import { useIsForeground, useIsOnline } from './useRuntime';
import { useServerSetting } from './useSettings';

/** Returns a function that creates a limited token and hands it to the native side. */
export function useConnectCompanion(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { companion, device } = usePlatform();
  const { serverUrl } = useServerSetting();

  return async () => {
    const { token } = await dispatch(
      companionApi.endpoints.createLimitedToken.initiate(
        { deviceName: t('voice.sessionName', { phoneName: device.getName() }) },
        { track: false }
      )
    ).unwrap();
    await companion.setCredentials(serverUrl, token);
    dispatch(companionApi.util.invalidateTags(['sessions']));
  };
}

/**
 * Creates the token once after sign-in, and removes it when the session ends.
 * A token that the user has revoked stays stored, so it is not created again.
 */
export function useCompanionCredentials(): void {
  const { companion, crashReporter } = usePlatform();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const connectCompanion = useConnectCompanion();
  const lastUpdate = useRef(Promise.resolve());

  const updateCredentials = useEffectEvent(async () => {
    if (!isSignedIn) {
      // Also at launch, because the iOS keychain outlasts a reinstall.
      await companion.clearCredentials();
    } else if (isOnline && isForeground) {
      const { hasCredentials } = await companion.getStatus();
      if (!hasCredentials) {
        await connectCompanion();
      }
    }
  });

  useEffect(() => {
    // In sequence, so that a slow response cannot store a token after sign-out.
    lastUpdate.current = lastUpdate.current
      .then(() => updateCredentials())
      .catch((error: unknown) => {
        // A failed request is expected, and is repeated at the next return to the app.
        // It rejects with a plain object, also when a sign-out aborts it.
        if (error instanceof Error) {
          crashReporter.recordError(error);
        }
      });
  }, [crashReporter, isSignedIn, isOnline, isForeground]);
}

function hasLimitedToken(sessions: Session[]): boolean {
  const currentSession = sessions.find(session => session.isCurrent);
  return sessions.some(
    session => session.parentSessionId === currentSession?.id
  );
}

export type CompanionState = CompanionStatus['watch'] | 'disconnected';

/** Returns undefined until the native side has answered. */
export function useCompanionState(): CompanionState | undefined {
  const { companion } = usePlatform();
  const { data: sessions } = useSessions();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<CompanionStatus>();

  // The user pairs a watch outside the app, and a new token changes `sessions`.
  useEffect(() => {
    void companion.getStatus().then(setStatus);
  }, [companion, isForeground, sessions]);

  if (!status) {
    return undefined;
  }
  const isRevoked = sessions !== undefined && !hasLimitedToken(sessions);
  return status.hasCredentials && !isRevoked ? status.watch : 'disconnected';
}
