import { joinDetails } from '@fobless/shared';
import type { TripDetails } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DarkCard } from '../../components/layout/DarkCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../context/FormatContext';
import { useAction } from '../../hooks/useAction';
import { useTripFormat } from '../../hooks/useTripFormat';
import { useSaveTrip } from '../../hooks/useTrips';
import { darkTheme, radii, sizes, spacing } from '../../theme/theme';
import { TripMap } from './TripMap';

const MARKER_SIZE = 12;
// Centres the marker on the first line of text.
const MARKER_OFFSET = 5;

const FIELDS_BY_ENDPOINT = {
  origin: {
    time: 'startAt',
    odometer: 'startKm',
    suggestion: 'suggestedOrigin',
  },
  destination: {
    time: 'endAt',
    odometer: 'endKm',
    suggestion: 'suggestedDestination',
  },
} as const;

interface RouteCardProps {
  trip: TripDetails;
  onEdit: () => void;
}

interface EndpointRowProps extends RouteCardProps {
  endpoint: keyof typeof FIELDS_BY_ENDPOINT;
}

function EndpointRow({ trip, endpoint, onEdit }: EndpointRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDistance } = useFormat();
  const save = useAction(useSaveTrip(trip.id));
  const fields = FIELDS_BY_ENDPOINT[endpoint];
  const name = trip[endpoint];
  const suggestion = trip.canEdit ? trip[fields.suggestion] : null;
  const isOrigin = endpoint === 'origin';
  const placeholderTone = trip.canEdit ? 'primary' : 'neutral';
  const texts = (
    <>
      <Text variant="bodyStrong" tone={name ? undefined : placeholderTone}>
        {name ||
          t(
            trip.canEdit
              ? `trips.details.add.${endpoint}`
              : `trips.fields.${endpoint}`
          )}
      </Text>
      <Text variant="caption" tone="neutral">
        {joinDetails(
          formatTime(trip[fields.time]),
          formatDistance(trip[fields.odometer], 1)
        )}
      </Text>
    </>
  );

  return (
    <View style={styles.endpoint}>
      <View style={styles.rail}>
        <View style={[styles.marker, !isOrigin && styles.filledMarker]} />
        {isOrigin && <View style={styles.line} />}
      </View>
      <View style={[styles.body, isOrigin && styles.originBody]}>
        {trip.canEdit ? (
          <Touchable onPress={onEdit} style={styles.texts}>
            {texts}
          </Touchable>
        ) : (
          <View accessible style={styles.texts}>
            {texts}
          </View>
        )}
        {suggestion !== null && (
          <Button
            isCompact
            variant="soft"
            label={t('trips.details.useSuggestion', { name: suggestion })}
            accessibilityHint={t(`trips.fields.${endpoint}`)}
            onPress={() => save.run({ [endpoint]: suggestion })}
            isLoading={save.isRunning}
            style={styles.suggestion}
          />
        )}
      </View>
    </View>
  );
}

/** A trip's day and distance, and the name, time and odometer reading of both its ends. */
export function RouteCard({ trip, onEdit }: RouteCardProps): ReactNode {
  const { formatDay, formatDistance } = useFormat();
  const { formatElapsedTime } = useTripFormat();
  const { startPosition, endPosition } = trip;
  return (
    <View>
      {startPosition && endPosition && (
        <TripMap origin={startPosition} destination={endPosition} />
      )}
      <DarkCard style={styles.card}>
        <View accessible>
          <Text variant="caption" tone="neutral">
            {formatDay(trip.startAt)}
          </Text>
          <View style={styles.figures}>
            <Text variant="title">{formatDistance(trip.distanceKm, 1)}</Text>
            <Text variant="bodyStrong" tone="neutral">
              {formatElapsedTime(trip.startAt, trip.endAt)}
            </Text>
          </View>
        </View>
        <View>
          <EndpointRow trip={trip} endpoint="origin" onEdit={onEdit} />
          <EndpointRow trip={trip} endpoint="destination" onEdit={onEdit} />
        </View>
      </DarkCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  endpoint: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', paddingTop: MARKER_OFFSET },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2.5,
    borderRadius: radii.pill,
    borderColor: darkTheme.colors.primary,
  },
  filledMarker: { backgroundColor: darkTheme.colors.primary },
  line: {
    flex: 1,
    width: 2,
    marginBottom: -MARKER_OFFSET,
    backgroundColor: darkTheme.colors.primary,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  originBody: { paddingBottom: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
  suggestion: { maxWidth: '100%' },
});
