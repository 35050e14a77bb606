import { MAX_PLACE_NAME_LENGTH, MAX_TRIP_NOTE_LENGTH } from '@fobless/shared';
import type { Trip } from '@fobless/shared';
import { Plus } from 'lucide-react';
import type { ChangeEvent, KeyboardEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/Field';
import { InputFrame } from '../../components/InputFrame';
import { useTripField } from '../../hooks/useTripField';
import styles from './TripTextField.module.css';

interface TripTextFieldProps {
  trip: Trip;
  field: 'origin' | 'destination' | 'note';
  variant: 'field' | 'cell';
  /** Offered while the field is empty. */
  suggestion?: string | null;
}

/** Saves on Enter and on leaving the field. In a cell, Escape restores the saved text. */
export function TripTextField({
  trip,
  field,
  variant,
  suggestion,
}: TripTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const tripField = useTripField(trip, field);

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.nativeEvent.isComposing) {
      return;
    }
    if (event.key === 'Enter' && !event.shiftKey) {
      event.preventDefault();
      tripField.commitEdit();
    } else if (
      event.key === 'Escape' &&
      variant === 'cell' &&
      tripField.isEditing
    ) {
      tripField.discardEdit();
    }
  }

  const inputProps = {
    value: tripField.value,
    title: variant === 'cell' ? tripField.value : undefined,
    readOnly: !trip.canEdit,
    placeholder: t(
      trip.canEdit
        ? `logbook.placeholders.${field}`
        : 'logbook.placeholders.readOnly'
    ),
    autoComplete: 'off',
    onChange: (event: ChangeEvent<{ value: string }>) =>
      tripField.editValue(event.currentTarget.value),
    onBlur: tripField.commitEdit,
    onKeyDown: handleKeyDown,
  };

  return (
    <Field
      label={t(`logbook.fields.${field}`)}
      isLabelHidden={variant === 'cell'}
      errorText={tripField.errorText}
    >
      {controlProps => (
        <InputFrame variant={variant}>
          {field === 'note' ? (
            <textarea
              {...controlProps}
              {...inputProps}
              rows={2}
              maxLength={MAX_TRIP_NOTE_LENGTH}
            />
          ) : (
            <input
              {...controlProps}
              {...inputProps}
              data-column={variant === 'cell' ? 'route' : undefined}
              maxLength={MAX_PLACE_NAME_LENGTH}
            />
          )}
          {suggestion && trip.canEdit && !tripField.value && (
            <button
              type="button"
              className={styles.suggestion}
              aria-label={t('logbook.useSuggestion', { suggestion })}
              // Safari does not focus a clicked button, so the row would lose the focus and this offer.
              onMouseDown={event => event.preventDefault()}
              onClick={() => {
                tripField.saveValue(suggestion);
                document.getElementById(controlProps.id)?.focus();
              }}
            >
              <Plus size={13} />
              <span>{suggestion}</span>
            </button>
          )}
        </InputFrame>
      )}
    </Field>
  );
}
