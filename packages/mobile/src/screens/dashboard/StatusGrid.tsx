import { isStatusStale } from '@fobless/shared';
import type { CarStatus } from '@fobless/shared';
import AppWindow from 'lucide-react-native/icons/app-window';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Clock from 'lucide-react-native/icons/clock';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tile, TileGrid } from '../../components/layout/TileGrid';
import { useFormat } from '../../context/FormatContext';
import { describeFlag } from '../../helpers/statusTexts';
import { spacing } from '../../theme/theme';
import { DoorTiles } from './DoorTiles';

interface StatusGridProps {
  status: CarStatus;
  now: Date;
}

export function StatusGrid({ status, now }: StatusGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatVoltage, formatPercent, formatDistance, formatDateTime } =
    useFormat();
  const {
    locked,
    engineOn,
    batteryV,
    windowsClosed,
    doors,
    lightsOn,
    fuelPct,
    odometerKm,
    updatedAt,
  } = status;
  const isStale = isStatusStale(status, now);

  // A null value is one that the unit does not report.
  const tiles = [
    {
      icon: Lock,
      label: t('status.lock'),
      value: describeFlag(locked, t('status.locked'), t('status.unlocked')),
      isWarning: locked === false,
    },
    {
      icon: Power,
      label: t('status.engine'),
      value: describeFlag(engineOn, t('status.running'), t('status.stopped')),
    },
    {
      icon: BatteryMedium,
      label: t('status.battery'),
      value: batteryV === null ? null : formatVoltage(batteryV),
    },
    {
      icon: AppWindow,
      label: t('status.windows'),
      value: describeFlag(
        windowsClosed,
        t('status.windowsClosed'),
        t('status.windowsOpen')
      ),
      isWarning: windowsClosed === false,
    },
    {
      icon: Package,
      label: t('status.trunk'),
      value: describeFlag(
        doors.trunk,
        t('status.trunkOpen'),
        t('status.trunkClosed')
      ),
      isWarning: doors.trunk === true,
    },
    {
      icon: Lightbulb,
      label: t('status.lights'),
      value: describeFlag(
        lightsOn,
        t('status.lightsOn'),
        t('status.lightsOff')
      ),
      isWarning: lightsOn === true && engineOn === false,
    },
    {
      icon: Fuel,
      label: t('status.fuel'),
      value: fuelPct === null ? null : formatPercent(fuelPct),
    },
    {
      icon: Gauge,
      label: t('status.odometer'),
      value:
        odometerKm === null ? null : formatDistance(Math.floor(odometerKm)),
    },
    {
      icon: Clock,
      label: t('status.lastSeen'),
      value: updatedAt === null ? null : formatDateTime(updatedAt),
    },
  ];

  return (
    <View style={styles.grids}>
      <TileGrid>
        {tiles.map(({ icon, label, value, isWarning }) => (
          <Tile
            key={label}
            icon={icon}
            label={label}
            value={value ?? t('status.unknown')}
            isWarning={isWarning && !isStale}
            isDimmed={isStale || value === null}
          />
        ))}
      </TileGrid>
      <TileGrid>
        <DoorTiles doors={doors} isStale={isStale} />
      </TileGrid>
    </View>
  );
}

const styles = StyleSheet.create({ grids: { gap: spacing.sm } });
