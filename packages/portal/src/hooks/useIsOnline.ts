import { usePortalSelector } from './usePortalStore';

export function useIsOnline(): boolean {
  return usePortalSelector(state => state.api.config.online);
}
