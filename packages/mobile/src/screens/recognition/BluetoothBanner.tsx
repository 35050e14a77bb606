import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useBluetoothState } from '../../hooks/useRecognition';

/** Says why Bluetooth cannot be used, if so, and what to do about it. */
export function BluetoothBanner(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useLinkActions();
  const state = useBluetoothState();
  if (state === null || state === 'on') {
    return null;
  }
  return (
    <Banner
      icon={BluetoothOff}
      tone="warning"
      title={t(`trips.bluetooth.${state}.title`)}
      message={t(`trips.bluetooth.${state}.message`)}
      action={
        state === 'denied'
          ? {
              label: t('trips.bluetooth.openSettings'),
              onPress: openSystemSettings,
            }
          : undefined
      }
    />
  );
}
