import type { ReactNode } from 'react';
import { useSession, useSessionCheck } from '../../hooks/useSession';
import { SignInScreen } from '../auth/SignInScreen';
import { FailureScreen } from './FailureScreen';
import { LaunchScreen } from './LaunchScreen';
import { SignedInLayout } from './SignedInLayout';

/** Shows Sign in at the requested URL, so that its filters apply afterwards. */
export function SessionGuard(): ReactNode {
  const { error } = useSessionCheck();
  const { status, user } = useSession();

  if (user) {
    return <SignedInLayout key={user.id} user={user} />;
  }
  if (status !== 'unknown') {
    return <SignInScreen />;
  }
  return error ? <FailureScreen error={error} /> : <LaunchScreen />;
}
