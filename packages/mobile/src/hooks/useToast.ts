import { useCallback } from 'react';
import { toastChanged } from '../store/runtimeSlice';
import type { ToastMessage } from '../store/runtimeSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns a function that shows a short message over any screen, or hides it for null. */
export function useShowToast(): (toast: ToastMessage | null) => void {
  const dispatch = useAppDispatch();
  return useCallback(toast => void dispatch(toastChanged(toast)), [dispatch]);
}

export function useCurrentToast(): ToastMessage | null {
  return useAppSelector(state => state.runtime.toast);
}
