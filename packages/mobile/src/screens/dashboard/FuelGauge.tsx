import type { Car } from '@fobless/shared';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { useRangeKm } from '../../hooks/useTrips';
import { fixedColors, radii, spacing } from '../../theme/theme';

const LOW_FUEL_PCT = 15;

interface FuelGaugeProps {
  car: Car;
  isStale: boolean;
}

export function FuelGauge({ car, isStale }: FuelGaugeProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatDistance, formatPercent } = useFormat();
  const rangeKm = useRangeKm(car);
  const fuelPct = car.status?.fuelPct ?? null;
  if (fuelPct === null) {
    return null;
  }
  const levelTone = fuelPct <= LOW_FUEL_PCT ? 'warning' : 'success';
  const backgroundColor = tones[isStale ? 'neutral' : levelTone].foreground;
  return (
    <View style={styles.gauge}>
      <Icon icon={Fuel} size={17} />
      <Text variant="bodyStrong">{formatPercent(fuelPct)}</Text>
      <View style={styles.track}>
        <View
          style={[styles.level, { width: `${fuelPct}%`, backgroundColor }]}
        />
      </View>
      {rangeKm !== null && (
        <Text variant="caption" tone="neutral">
          {t('trips.range', { distance: formatDistance(rangeKm) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  track: {
    flex: 1,
    minWidth: 2 * spacing.xxl,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.carCardTrack,
  },
  level: { height: '100%', borderRadius: radii.pill },
});
