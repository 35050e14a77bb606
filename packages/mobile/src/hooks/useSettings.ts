import type { Locale } from '@fobless/shared';
import { useEffect } from 'react';
import { accountApi } from '../store/accountApi';
import { selectServerUrl, settingsChanged } from '../store/settingsSlice';
import type { Settings } from '../store/settingsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useIsOnline } from './useRuntime';

type Setting<Value> = [value: Value, setValue: (value: Value) => void];

export function useLocaleSetting(): Setting<Locale> {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.settings.locale),
    locale => dispatch(settingsChanged({ locale, isLocaleUnsaved: true })),
  ];
}

export function useAppearanceSetting(): Setting<Settings['appearance']> {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.settings.appearance),
    appearance => dispatch(settingsChanged({ appearance })),
  ];
}

interface ServerSetting {
  serverUrl: string;
  allowsCleartext: boolean;
  /** Saves the address if a Fobless server answers there, and rejects otherwise. */
  connectToServer: (serverUrl: string) => Promise<void>;
}

export function useServerSetting(): ServerSetting {
  const dispatch = useAppDispatch();
  return {
    serverUrl: useAppSelector(selectServerUrl),
    allowsCleartext: useAppSelector(
      state => state.runtime.buildConfig.allowsCleartext
    ),
    async connectToServer(serverUrl) {
      await dispatch(
        accountApi.endpoints.checkServer.initiate(serverUrl)
      ).unwrap();
      dispatch(settingsChanged({ customServerUrl: serverUrl }));
    },
  };
}

/** Saves a chosen language to the account once online, because mail and pushes use it. */
export function useLocaleUpload(): void {
  const dispatch = useAppDispatch();
  const { locale, isLocaleUnsaved } = useAppSelector(state => state.settings);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && isLocaleUnsaved) {
      const request = dispatch(
        accountApi.endpoints.updateUser.initiate({ locale }, { track: false })
      );
      void request.then(({ error }) =>
        dispatch(settingsChanged({ isLocaleUnsaved: error !== undefined }))
      );
      return () => request.abort();
    }
  }, [dispatch, isOnline, isLocaleUnsaved, locale]);
}
