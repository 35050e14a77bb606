import { getRemoteData } from '@fobless/shared';
import type {
  ChangePasswordRequest,
  ConfirmEmailRequest,
  RemoteData,
  ServerInfo,
  Session,
  UpdateUserRequest,
} from '@fobless/shared';
import { usePlatform } from '../context/PlatformContext';
import { sendRequest } from '../services/httpClient';
import { accountApi } from '../store/accountApi';
import { sessionEnded } from '../store/sessionActions';
import { useAppDispatch } from './useAppStore';
import { useServerSetting } from './useSettings';

const { endpoints } = accountApi;

interface AccountActions {
  updateUser: (changes: UpdateUserRequest) => Promise<unknown>;
  changePassword: (request: ChangePasswordRequest) => Promise<unknown>;
  resendConfirmation: () => Promise<unknown>;
  confirmEmail: (request: ConfirmEmailRequest) => Promise<unknown>;
  endSession: (sessionId: string) => Promise<unknown>;
  deleteAccount: () => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const dispatch = useAppDispatch();
  const { keystore } = usePlatform();
  const { serverUrl } = useServerSetting();
  return {
    updateUser: changes =>
      dispatch(endpoints.updateUser.initiate(changes)).unwrap(),
    changePassword: request =>
      dispatch(endpoints.changePassword.initiate(request)).unwrap(),
    resendConfirmation: () =>
      dispatch(endpoints.resendConfirmation.initiate()).unwrap(),
    confirmEmail: request =>
      dispatch(endpoints.confirmEmail.initiate(request)).unwrap(),
    endSession: sessionId =>
      dispatch(endpoints.endSession.initiate(sessionId)).unwrap(),
    // Not an endpoint: the socket can end the session first, which aborts every endpoint's request.
    async deleteAccount() {
      const result = await sendRequest(
        { baseURL: serverUrl, url: '/me', method: 'DELETE' },
        await keystore.getToken()
      );
      if ('error' in result) {
        throw Object.assign(new Error('DELETE /me failed'), result.error);
      }
      dispatch(sessionEnded('accountDeleted'));
    },
  };
}

export function useSessions(): RemoteData<Session[]> {
  return getRemoteData(
    accountApi.useListSessionsQuery(undefined, {
      refetchOnMountOrArgChange: true,
    })
  );
}

/** Returns a function that resolves to the cached server info, and requests it if there is none. */
export function useLoadServerInfo(): () => Promise<ServerInfo> {
  const dispatch = useAppDispatch();
  return () =>
    dispatch(
      endpoints.getServerInfo.initiate(undefined, { subscribe: false })
    ).unwrap();
}

export function useServerInfo(): RemoteData<ServerInfo> {
  return getRemoteData(accountApi.useGetServerInfoQuery());
}
