import { joinDetails } from '@fobless/shared';
import type { Trip } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../context/FormatContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTripFormat } from '../../hooks/useTripFormat';
import { spacing } from '../../theme/theme';
import type { Tone } from '../../theme/theme';

const UNNAMED_PLACE = '…';

interface TripRowProps {
  trip: Trip;
  badgeLabel: string;
  badgeTone: Tone;
  /** Makes the badge a button of its own. The rest of the row opens the trip. */
  onPressBadge?: (trip: Trip) => void;
}

// Each status of a moving car renders the list again, and its rows do not change.
export const TripRow = memo(function TripRow({
  trip,
  badgeLabel,
  badgeTone,
  onPressBadge,
}: TripRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const { formatDistance, formatMoney, formatTime } = useFormat();
  const { formatElapsedTime, formatFuel } = useTripFormat();
  const { origin, destination, fuelLitres, cost } = trip;
  const distance = formatDistance(trip.distanceKm, 1);
  const summaryStyle = isStacked ? styles.stackedSummary : styles.summary;
  const summary = (
    <>
      <Text variant="bodyStrong">{distance}</Text>
      <Badge label={badgeLabel} tone={badgeTone} />
    </>
  );

  return (
    <View style={!isStacked && styles.row}>
      <Touchable
        onPress={() => navigation.navigate('TripDetails', { tripId: trip.id })}
        style={[styles.main, isStacked ? styles.stackedMain : styles.fill]}
      >
        {!isNarrow && <Avatar displayName={trip.driverName} />}
        <View style={styles.fill}>
          <View style={styles.title}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {trip.driverName ?? t('trips.driver.unknown')}
            </Text>
            <Text variant="caption" tone="neutral">
              {formatTime(trip.startAt)}
            </Text>
          </View>
          {origin || destination ? (
            <Text variant="caption" numberOfLines={1}>
              {`${origin || UNNAMED_PLACE} – ${destination || UNNAMED_PLACE}`}
            </Text>
          ) : null}
          <Text variant="caption" tone="neutral">
            {joinDetails(
              formatElapsedTime(trip.startAt, trip.endAt),
              fuelLitres !== null && formatFuel(fuelLitres),
              cost !== null && formatMoney(cost, trip.currency)
            )}
          </Text>
        </View>
      </Touchable>
      {onPressBadge ? (
        <Touchable
          aria-label={`${distance}, ${badgeLabel}`}
          onPress={() => onPressBadge(trip)}
          style={summaryStyle}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible style={summaryStyle}>
          {summary}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  stackedMain: { paddingBottom: 0 },
  fill: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  summary: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    maxWidth: '50%',
    paddingVertical: 10,
  },
  stackedSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 10,
  },
});
