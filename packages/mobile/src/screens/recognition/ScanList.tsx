import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useBluetoothScan } from '../../hooks/useBluetoothScan';
import type { BluetoothDevice } from '../../platform/Bluetooth';

const MIN_STRONG_SIGNAL_DBM = -65;
const MIN_MEDIUM_SIGNAL_DBM = -80;

const ICONS_BY_SIGNAL_LEVEL = {
  strong: Signal,
  medium: SignalHigh,
  weak: SignalMedium,
};

function getSignalLevel({
  signalStrengthDbm,
}: BluetoothDevice): keyof typeof ICONS_BY_SIGNAL_LEVEL {
  if (signalStrengthDbm >= MIN_STRONG_SIGNAL_DBM) {
    return 'strong';
  }
  return signalStrengthDbm >= MIN_MEDIUM_SIGNAL_DBM ? 'medium' : 'weak';
}

interface ScanListProps {
  onSelect: (device: BluetoothDevice) => void;
  isDisabled: boolean;
}

/** Scans for as long as it is mounted. */
export function ScanList({ onSelect, isDisabled }: ScanListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { devices, hasFailed, retryScan } = useBluetoothScan();

  if (hasFailed) {
    return (
      <Banner
        icon={BluetoothOff}
        tone="danger"
        title={t('trips.scan.failedTitle')}
        message={t('trips.scan.failedMessage')}
        action={{ label: t('common.tryAgain'), onPress: retryScan }}
      />
    );
  }
  return (
    <ListCard title={t('trips.scan.title')} footnote={t('trips.scan.hint')}>
      {devices.map(device => {
        const level = getSignalLevel(device);
        return (
          <ListRow
            key={device.id}
            leading={
              <IconTile
                icon={ICONS_BY_SIGNAL_LEVEL[level]}
                tone={level === 'strong' ? 'primary' : 'neutral'}
              />
            }
            title={device.name}
            subtitle={t(`trips.scan.signal.${level}`)}
            onPress={() => onSelect(device)}
            isDisabled={isDisabled}
          />
        );
      })}
      <ListRow
        leading={
          <ActivityIndicator
            aria-hidden
            color={colors.textSecondary}
            style={styles.spinner}
          />
        }
        tone="neutral"
        title={t('trips.scan.searching')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ spinner: { width: 36 } });
