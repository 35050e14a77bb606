import { RESOURCE_TYPES } from '@fobless/shared';
import type { AppEvent } from '@fobless/shared';
import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { openEventStream } from '../services/eventStream';
import { api } from '../store/api';
import { statusReceived } from '../store/carsSlice';
import { commandReceived } from '../store/commandsSlice';
import { sessionEnded } from '../store/sessionActions';
import { selectServerUrl } from '../store/settingsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useIsForeground, useIsOnline } from './useRuntime';

function createEventAction(event: AppEvent): UnknownAction {
  switch (event.type) {
    case 'ready':
      // Changes made while the socket was closed sent no event.
      return api.util.invalidateTags([...RESOURCE_TYPES]);
    case 'invalidate':
      return api.util.invalidateTags([event.resourceType]);
    case 'alert':
      return api.util.invalidateTags(['alerts']);
    case 'status':
      return statusReceived(event.status);
    case 'command':
      return commandReceived(event.command);
  }
}

/** Applies the server's events to the store while the app is online and in the foreground. */
export function useEventStream(): void {
  const dispatch = useAppDispatch();
  const { keystore } = usePlatform();
  const serverUrl = useAppSelector(selectServerUrl);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) {
      return openEventStream({
        serverUrl,
        keystore,
        onEvent: event => dispatch(createEventAction(event)),
        onSessionEnd: () => dispatch(sessionEnded('expired')),
      });
    }
  }, [dispatch, keystore, serverUrl, isOnline, isForeground]);
}
