// Makes this phone reachable by push: the permission, the channels and its address on the server.
import { getRemoteData } from '@fobless/shared';
import type { RemoteData } from '@fobless/shared';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import { getPushProblem } from '../helpers/pushProblem';
import type { PushProblem } from '../helpers/pushProblem';
import { notificationsApi } from '../store/notificationsApi';
import { pushStateChanged } from '../store/pushSlice';
import { useServerInfo } from './useAccount';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useIsForeground } from './useRuntime';

/** Asks once the user has a car, which is after pairing or accepting an invite. */
function usePushPermission(): void {
  const dispatch = useAppDispatch();
  const { notifications } = usePlatform();
  const hasCar = useAppSelector(state => Boolean(state.cars.items?.length));
  const isForeground = useIsForeground();
  const storeAnswer = useCallback(
    (isGranted: boolean) =>
      dispatch(pushStateChanged({ isPermissionDenied: !isGranted })),
    [dispatch]
  );

  useEffect(() => {
    if (hasCar) {
      void notifications.requestPermission().then(storeAnswer);
    }
  }, [hasCar, notifications, storeAnswer]);

  // The user may be returning from the system's settings.
  useEffect(() => {
    if (hasCar && isForeground) {
      void notifications.hasPermission().then(storeAnswer);
    }
  }, [hasCar, isForeground, notifications, storeAnswer]);
}

/** Keeps the phone's latest address stored on the server. */
function useRegistrationUpload(): RemoteData<unknown> {
  const registration = useAppSelector(state => state.push.registration);
  const hasAddress =
    registration?.type === 'apns' || registration?.type === 'unifiedPush';
  return getRemoteData(
    notificationsApi.useSavePushRegistrationQuery(
      hasAddress ? registration : skipToken
    )
  );
}

/** Returns a function that asks the push service for the phone's address. */
export function useRegisterPush(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications, pushChannel } = usePlatform();
  const vapidPublicKey = useServerInfo().data?.vapidPublicKey;

  return useCallback(async () => {
    if (vapidPublicKey !== undefined) {
      await notifications.createChannels(channel =>
        t(`alerts.channels.${channel}`)
      );
      // An unchanged address is then uploaded again too.
      dispatch(pushStateChanged({ registration: null }));
      pushChannel.register(vapidPublicKey);
    }
  }, [dispatch, notifications, pushChannel, t, vapidPublicKey]);
}

/** Registers at each signed-in start. A change of language repeats it, which renames the channels. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const { pushChannel } = usePlatform();
  const registerPush = useRegisterPush();
  usePushPermission();
  useRegistrationUpload();

  useEffect(
    () =>
      pushChannel.onRegistration(registration =>
        dispatch(pushStateChanged({ registration }))
      ),
    [dispatch, pushChannel]
  );

  useEffect(() => void registerPush(), [registerPush]);
}

export function usePushProblem(): PushProblem | null {
  return getPushProblem({
    ...useAppSelector(state => state.push),
    serverInfo: useServerInfo().data,
    saveError: useRegistrationUpload().error,
  });
}
