import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeRow } from '../../components/forms/DateTimeRow';
import { ListCard } from '../../components/layout/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import type { AccessTerms } from '../../helpers/accessTerms';
import { suggestSlot } from '../../helpers/timeSlots';

const LIMIT_NAMES = ['validFrom', 'validTo'] as const;
type LimitName = (typeof LIMIT_NAMES)[number];

const SUGGESTED_DAY_OFFSETS: Record<LimitName, number> = {
  validFrom: 1,
  validTo: 7,
};

interface DriverValidityFieldsProps {
  terms: AccessTerms;
  /** Field error codes. */
  errorCodes: Partial<Record<LimitName, string>>;
  onChange: (changes: Partial<Omit<AccessTerms, 'role'>>) => void;
}

/** When a driver may use the car: by default any time, with an optional limit at each end. */
export function DriverValidityFields({
  terms,
  errorCodes,
  onChange,
}: DriverValidityFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<LimitName | null>(null);

  function setHasLimit(name: LimitName, hasLimit: boolean): void {
    const now = new Date();
    const day = addDays(
      max([terms.validFrom ?? now, now]),
      SUGGESTED_DAY_OFFSETS[name]
    );
    setOpenField(null);
    onChange({ [name]: hasLimit ? suggestSlot(day, now).startAt : null });
  }

  return (
    <ListCard
      title={t('sharing.form.when')}
      footnote={t(
        terms.requiresBooking
          ? 'sharing.form.bookedHint'
          : 'sharing.form.anyTimeHint'
      )}
    >
      <SwitchRow
        title={t('sharing.terms.onlyWhenBooked')}
        isOn={terms.requiresBooking}
        onChange={requiresBooking => onChange({ requiresBooking })}
      />
      {LIMIT_NAMES.map(name => (
        <View key={name}>
          <SwitchRow
            title={t(`sharing.form.${name}.switch`)}
            isOn={terms[name] !== null}
            onChange={hasLimit => setHasLimit(name, hasLimit)}
          />
          {terms[name] !== null && (
            <DateTimeRow
              label={t(`sharing.form.${name}.label`)}
              value={terms[name]}
              onChange={time => onChange({ [name]: time })}
              errorCode={errorCodes[name]}
              isPickerOpen={openField === name}
              onPickerToggle={isOpen => setOpenField(isOpen ? name : null)}
            />
          )}
        </View>
      ))}
    </ListCard>
  );
}
