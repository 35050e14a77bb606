import { capitalizeText, joinDetails } from '@fobless/shared';
import type { CurrentTrip } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { DarkCard } from '../../components/layout/DarkCard';
import { Pulse } from '../../components/Pulse';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useNow } from '../../hooks/useNow';
import { useTripFormat } from '../../hooks/useTripFormat';
import { darkTheme, radii, spacing } from '../../theme/theme';

const PULSE_PHASE_MS = 900;

interface CurrentTripCardProps {
  trip: CurrentTrip;
}

export function CurrentTripCard({ trip }: CurrentTripCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDistance, formatDateTime } = useFormat();
  const { formatElapsedTime, formatFuel } = useTripFormat();
  const now = useNow();
  return (
    <DarkCard accessible style={styles.card}>
      <View style={styles.header}>
        <Pulse minOpacity={0.3} phaseMs={PULSE_PHASE_MS} style={styles.dot} />
        <Text variant="label" tone="success" style={styles.title}>
          {t('trips.current.title')}
        </Text>
        <Text variant="caption" tone="neutral">
          {capitalizeText(formatAge(trip.updatedAt, now))}
        </Text>
      </View>
      <SplitRow
        leading={<Avatar displayName={trip.driverName} />}
        title={trip.driverName ?? t('trips.driver.unknown')}
        subtitle={joinDetails(
          t('trips.current.since', { time: formatDateTime(trip.startAt) }),
          formatElapsedTime(trip.startAt, trip.updatedAt),
          trip.fuelLitres !== null && formatFuel(trip.fuelLitres)
        )}
        titleEnd={
          <Text variant="heading">{formatDistance(trip.distanceKm, 1)}</Text>
        }
      />
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: spacing.xs, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.success,
  },
});
