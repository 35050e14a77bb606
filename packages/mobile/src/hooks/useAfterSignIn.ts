import { useEffect, useEffectEvent } from 'react';
import { signInHandled } from '../store/sessionSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Calls `onSignIn` once after a sign-in, as soon as `isReady`. A later app start does not call it. */
export function useAfterSignIn(isReady: boolean, onSignIn: () => void): void {
  const dispatch = useAppDispatch();
  const isNewSignIn = useAppSelector(state => state.session.isNewSignIn);
  const handleSignIn = useEffectEvent(onSignIn);

  useEffect(() => {
    if (isNewSignIn && isReady) {
      dispatch(signInHandled());
      handleSignIn();
    }
  }, [dispatch, isNewSignIn, isReady]);
}
