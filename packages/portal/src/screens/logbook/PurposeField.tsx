import { TRIP_PURPOSES, tripPurposeSchema } from '@fobless/shared';
import type { Trip, TripPurpose } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { Select } from '../../components/Select';
import { useTripField } from '../../hooks/useTripField';
import type { Tone } from '../../theme/Tone';

const TONES_BY_PURPOSE: Record<TripPurpose, Tone> = {
  business: 'primary',
  private: 'neutral',
  unset: 'warning',
};

interface PurposeFieldProps {
  trip: Trip;
  variant: 'field' | 'pill';
}

export function PurposeField({ trip, variant }: PurposeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, errorText, saveValue } = useTripField(trip, 'purpose');
  const purpose = tripPurposeSchema.parse(value);
  return (
    <Field
      label={t('logbook.fields.purpose')}
      isLabelHidden={variant === 'pill'}
      errorText={errorText}
    >
      {controlProps => (
        <Select
          {...controlProps}
          variant={variant}
          tone={TONES_BY_PURPOSE[purpose]}
          isReadOnly={!trip.canEdit}
          value={purpose}
          options={TRIP_PURPOSES.map(option => ({
            value: option,
            label: t(`logbook.purposes.${option}`),
          }))}
          onChange={saveValue}
        >
          {purpose === 'unset' && trip.canEdit ? t('logbook.setPurpose') : null}
        </Select>
      )}
    </Field>
  );
}
