import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { usePlatform } from '../../context/PlatformContext';
import { useServerInfo } from '../../hooks/useAccount';
import { useLinkActions } from '../../hooks/useLinkActions';
import {
  usePushProblem,
  useRegisterPush,
} from '../../hooks/usePushRegistration';
import { useSheet } from '../../hooks/useSheet';
import { DistributorSheet } from './DistributorSheet';

/** Says why alarms cannot reach this phone, and how to change that. */
export function PushProblemBanner(): ReactNode {
  const { t } = useTranslation();
  const { pushChannel } = usePlatform();
  const { openSystemSettings } = useLinkActions();
  const problem = usePushProblem();
  const registerPush = useRegisterPush();
  const { data: serverInfo } = useServerInfo();
  const sheet = useSheet();
  if (!problem) {
    return null;
  }

  const setUpAction = {
    label: t('alerts.push.setUp'),
    onPress: sheet.openSheet,
  };
  const actionsByProblem = {
    permissionDenied: {
      label: t('alerts.push.turnOn'),
      onPress: openSystemSettings,
    },
    serverUnconfigured: undefined,
    noDistributor: setUpAction,
    hostRefused: setUpAction,
    registrationFailed: {
      label: t('common.tryAgain'),
      onPress: () => void registerPush(),
    },
  };

  return (
    <>
      <Banner
        icon={BellOff}
        tone="warning"
        title={t(`alerts.push.problems.${problem}`)}
        message={
          problem === 'serverUnconfigured'
            ? t('alerts.push.askOperator', { email: serverInfo?.operatorEmail })
            : t('alerts.push.onlyInApp')
        }
        action={actionsByProblem[problem]}
      />
      <DistributorSheet
        {...sheet.sheetProps}
        allowedHosts={serverInfo?.pushAllowedHosts ?? []}
        onConnect={() => {
          // A distributor keeps an existing address on its previous server.
          pushChannel.unregister();
          return registerPush();
        }}
      />
    </>
  );
}
