import { getRemoteData, joinDetails } from '@fobless/shared';
import type {
  LoginRequest,
  RemoteData,
  User,
  VerifyMagicLinkRequest,
} from '@fobless/shared';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { getBrowserName } from '../helpers/browserName';
import { accountApi } from '../store/accountApi';
import type { SessionState } from '../store/sessionSlice';
import { useAction } from './useAction';
import type { Action } from './useAction';
import { usePortalSelector } from './usePortalStore';
import { useSettings } from './useSettings';

interface SignInRequests {
  signInWithPassword: (request: LoginRequest) => Promise<unknown>;
  signInWithCode: (request: VerifyMagicLinkRequest) => Promise<unknown>;
  requestMagicLink: (email: string) => Promise<unknown>;
}

export function useSession(): SessionState {
  return usePortalSelector(state => state.session);
}

/** Asks again on each return to the tab, which notices a sign-in or sign-out elsewhere. */
export function useSessionCheck(): RemoteData<User> {
  return getRemoteData(
    accountApi.useGetUserQuery(undefined, { refetchOnFocus: true })
  );
}

export function useSignIn(): SignInRequests {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const [signInWithPassword] = accountApi.useSignInWithPasswordMutation();
  const [signInWithCode] = accountApi.useSignInWithCodeMutation();
  const [requestMagicLink] = accountApi.useRequestMagicLinkMutation();
  const deviceName = joinDetails(
    t('auth.deviceName'),
    getBrowserName(navigator.userAgent)
  );
  return {
    signInWithPassword: request =>
      signInWithPassword({ ...request, deviceName }).unwrap(),
    signInWithCode: request =>
      signInWithCode({ ...request, deviceName }).unwrap(),
    requestMagicLink: email =>
      requestMagicLink({ email, locale, client: 'portal' }).unwrap(),
  };
}

export function useSignOut(): Action<[]> {
  const [signOut] = accountApi.useSignOutMutation();
  const navigate = useNavigate();
  return useAction(async () => {
    await signOut().unwrap();
    // The next user must not start with this one's car and filters.
    await navigate('/');
  });
}
