import type { RequestError } from '@fobless/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface LoadingStateProps extends PropsWithChildren {
  error: RequestError | null;
  onRetry: () => Promise<unknown>;
}

/** Replaces data that has not loaded: with the skeleton in `children`, or with `error`. */
export function LoadingState({
  error,
  onRetry,
  children,
}: LoadingStateProps): ReactNode {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : children;
}
