import { accountApi } from '../store/accountApi';
import { useConnectionMonitoring } from './useConnectionMonitoring';
import { useAccessSchedule } from './useAccessSchedule';
import { useCarsRefresh } from './useCars';
import { useEventStream } from './useEventStream';
import { useNotificationTaps } from './useNotificationTaps';
import { usePushRegistration } from './usePushRegistration';
import { useLocaleUpload } from './useSettings';

/** The background work of a signed-in app. */
export function useSessionEffects(): void {
  accountApi.endpoints.getUser.useQuerySubscription();
  useCarsRefresh();
  useAccessSchedule();
  useEventStream();
  useConnectionMonitoring();
  usePushRegistration();
  useNotificationTaps();
  useLocaleUpload();
}
