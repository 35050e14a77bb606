import { useSyncExternalStore } from 'react';

function subscribeToResize(onResize: () => void): () => void {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

/** Returns whether the window matches `query`, which must be about its size. */
export function useMediaQuery(query: string): boolean {
  return useSyncExternalStore(
    subscribeToResize,
    () => window.matchMedia(query).matches
  );
}
