import type { Trip } from '@fobless/shared';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { Select } from '../../components/Select';
import { useDriverChoices } from '../../hooks/useDriverChoices';
import { useTripField } from '../../hooks/useTripField';
import { ClaimDialog } from './ClaimDialog';

interface DriverFieldProps {
  trip: Trip;
  variant: 'field' | 'cell';
  /** The holder of the booking in which the trip started. */
  suggestedUserId?: string;
}

export function DriverField({
  trip,
  variant,
  suggestedUserId,
}: DriverFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, errorText, saveValue } = useTripField(trip, 'driverUserId');
  const { drivers, canChange, claimantId } = useDriverChoices(trip);
  const [isClaiming, setIsClaiming] = useState(false);
  const options = drivers.map(({ id, displayName }) => ({
    value: id,
    label:
      id === suggestedUserId
        ? t('logbook.suggestedDriver', { displayName })
        : displayName,
  }));
  return (
    <>
      <Field
        label={t('logbook.fields.driver')}
        isLabelHidden={variant === 'cell'}
        errorText={errorText}
      >
        {controlProps => (
          <Select
            {...controlProps}
            variant={variant}
            tone={value ? undefined : 'warning'}
            isReadOnly={!canChange}
            value={value}
            options={[
              ...options,
              { value: '', label: t('logbook.unknownDriver') },
            ]}
            onChange={claimantId ? () => setIsClaiming(true) : saveValue}
          />
        )}
      </Field>
      {claimantId && (
        <ClaimDialog
          isOpen={isClaiming}
          onConfirm={() => saveValue(claimantId)}
          onClose={() => setIsClaiming(false)}
        />
      )}
    </>
  );
}
