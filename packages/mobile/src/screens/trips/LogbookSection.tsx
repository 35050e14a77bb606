import { TRIP_PURPOSES } from '@fobless/shared';
import type { TripDetails } from '@fobless/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListCard, SectionTitle } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAction } from '../../hooks/useAction';
import { useSaveTrip } from '../../hooks/useTrips';

interface LogbookSectionProps {
  trip: TripDetails;
  onEdit: () => void;
}

/** A trip's purpose and note, editable by the owner and its driver. */
export function LogbookSection({
  trip,
  onEdit,
}: LogbookSectionProps): ReactNode {
  const { t } = useTranslation();
  const save = useAction(useSaveTrip(trip.id));
  const noteRow = trip.note !== '' && <ListRow title={trip.note} />;

  if (!trip.canEdit) {
    return (
      <ListCard
        title={t('trips.fields.purpose')}
        footnote={t('trips.details.readOnly')}
      >
        <ListRow title={t(`trips.purposes.${trip.purpose}`)} />
        {noteRow}
      </ListCard>
    );
  }
  return (
    <>
      <View style={styles.titleRow}>
        <SectionTitle title={t('trips.fields.purpose')} />
        {save.isRunning && (
          <ActivityIndicator aria-label={t('common.loading')} />
        )}
      </View>
      <SegmentedControl
        label={t('trips.fields.purpose')}
        options={TRIP_PURPOSES.map(value => ({
          value,
          label: t(`trips.purposes.${value}`),
        }))}
        value={trip.purpose}
        onChange={purpose => save.run({ purpose })}
      />
      <ListCard>
        {noteRow}
        <ListRow
          leading={<Icon icon={Pencil} size={18} tone="primary" />}
          tone="primary"
          title={t('trips.edit.action')}
          onPress={onEdit}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-end' },
});
