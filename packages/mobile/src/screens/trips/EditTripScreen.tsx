import { updateTripRequestSchema } from '@fobless/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { LinkButton } from '../../components/LinkButton';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSaveTrip, useTripDetails } from '../../hooks/useTrips';
import type { ScreenProps } from '../../navigation/types';

const FIELD_NAMES = ['origin', 'destination', 'note'] as const;

export function EditTripScreen({
  navigation,
  route,
}: ScreenProps<'EditTrip'>): ReactNode {
  const { t } = useTranslation();
  const { tripId, initialValues } = route.params;
  const { data: trip } = useTripDetails(tripId);
  const saveTrip = useSaveTrip(tripId);
  const form = useRequestForm({
    schema: updateTripRequestSchema,
    defaultValues: initialValues,
    async sendRequest(values) {
      // An untouched field would overwrite what someone else has saved meanwhile.
      const changedNames = FIELD_NAMES.filter(
        name => values[name] !== initialValues[name]
      );
      await saveTrip(
        Object.fromEntries(changedNames.map(name => [name, values[name]]))
      );
      navigation.goBack();
    },
  });

  function renderPlaceField(
    name: 'origin' | 'destination',
    nextName: 'destination' | 'note',
    suggestion: string | null | undefined
  ): ReactNode {
    return (
      <View>
        <TextField
          control={form.control}
          name={name}
          label={t(`trips.fields.${name}`)}
          placeholder={t('trips.edit.placePlaceholder')}
          {...form.getNextFieldProps(nextName)}
        />
        {suggestion && !form.watch(name) ? (
          <View style={styles.suggestion}>
            <LinkButton
              icon={MapPin}
              label={t('trips.details.useSuggestion', { name: suggestion })}
              onPress={() =>
                form.setValue(name, suggestion, { shouldDirty: true })
              }
            />
          </View>
        ) : null}
      </View>
    );
  }

  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common.save')} />}>
      {renderPlaceField('origin', 'destination', trip?.suggestedOrigin)}
      {renderPlaceField('destination', 'note', trip?.suggestedDestination)}
      <TextField
        control={form.control}
        name="note"
        label={t('trips.fields.note')}
        placeholder={t('trips.edit.notePlaceholder')}
        hint={t('trips.edit.historyHint')}
        multiline
        style={styles.note}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignItems: 'flex-start' },
  note: { minHeight: 120, verticalAlign: 'top' },
});
