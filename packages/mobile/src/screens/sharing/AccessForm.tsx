import { createAccessRequestSchema } from '@fobless/shared';
import type {
  AccessDetails,
  CreateAccessRequest,
  Permission,
  TimeSlot,
} from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FieldErrorText } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { listOfferedPermissions } from '../../helpers/accessTerms';
import { getPersonName } from '../../helpers/accessTexts';
import { PERMISSION_ICONS } from '../../helpers/permissionIcons';
import { suggestSlot } from '../../helpers/timeSlots';
import { useSelectedCar } from '../../hooks/useCars';
import { useRequestForm } from '../../hooks/useRequestForm';
import { DriverValidityFields } from './DriverValidityFields';
import { PersonHeading } from './PersonHeading';
import { RentalSlotFields } from './RentalSlotFields';

const TERM_NAMES = [
  'role',
  'permissions',
  'validFrom',
  'validTo',
  'requiresBooking',
] as const;
type FormTerms = Pick<CreateAccessRequest, (typeof TERM_NAMES)[number]>;

const DEFAULT_TERMS: FormTerms = {
  role: 'driver',
  permissions: ['lock', 'start', 'viewLocation', 'hazards'],
  validFrom: null,
  validTo: null,
  requiresBooking: false,
};

function getFormTerms({
  rental,
  permissions,
  validFrom,
  validTo,
  requiresBooking,
}: AccessDetails): FormTerms {
  return {
    role: rental ? 'renter' : 'driver',
    permissions,
    validFrom,
    validTo,
    requiresBooking,
  };
}

interface AccessFormProps {
  /** The access that is edited. Without it, the form also asks for an email and a role. */
  access?: AccessDetails;
  submitLabel: string;
  onSubmit: (request: CreateAccessRequest) => Promise<unknown>;
}

/** The terms on which one person may use the selected car. */
export function AccessForm({
  access,
  submitLabel,
  onSubmit,
}: AccessFormProps): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCar();
  const initialTerms = access ? getFormTerms(access) : DEFAULT_TERMS;
  const offeredPermissions = listOfferedPermissions(
    car.unit,
    access?.permissions
  );
  const form = useRequestForm({
    schema: createAccessRequestSchema,
    defaultValues: {
      carId: car.id,
      inviteEmail: access?.inviteEmail ?? '',
      ...initialTerms,
      permissions: offeredPermissions.filter(permission =>
        initialTerms.permissions.includes(permission)
      ),
    },
    sendRequest: onSubmit,
  });
  const terms = { ...DEFAULT_TERMS, ...form.watch() };
  const { role, permissions, validFrom, validTo } = terms;
  const { errors, isSubmitted } = form.formState;
  const validityError = errors.validFrom ?? errors.validTo;
  const errorCodes = {
    validFrom: errors.validFrom?.message,
    validTo: errors.validTo?.message,
  };

  function changeTerms(changes: Partial<FormTerms>): void {
    const newTerms = { ...terms, ...changes };
    for (const name of TERM_NAMES) {
      form.setValue(name, newTerms[name], { shouldDirty: true });
    }
    void form.trigger(['validFrom', 'validTo']);
  }

  function setRentalSlot({ startAt, endAt }: TimeSlot): void {
    changeTerms({
      role: 'renter',
      validFrom: startAt,
      validTo: endAt,
      requiresBooking: false,
    });
  }

  function setRole(newRole: FormTerms['role']): void {
    if (newRole === role) {
      return;
    }
    if (newRole === 'renter') {
      setRentalSlot(suggestSlot(new Date(), new Date()));
    } else {
      changeTerms({ ...DEFAULT_TERMS, permissions });
    }
  }

  function setHasPermission(permission: Permission, isGranted: boolean): void {
    const otherPermissions = permissions.filter(other => other !== permission);
    changeTerms({
      permissions: isGranted
        ? [...otherPermissions, permission]
        : otherPermissions,
    });
  }

  return (
    <FormScreen
      footer={
        <>
          {/* The dates can be scrolled out of view, and cannot take the focus as a text field does. */}
          {isSubmitted && validityError && (
            <FieldErrorText error={validityError} />
          )}
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      {access ? (
        <Card>
          <PersonHeading
            displayName={access.displayName}
            title={getPersonName(access)}
            subtitle={t(`sharing.roles.${role}`)}
          />
        </Card>
      ) : (
        <>
          <TextField
            control={form.control}
            name="inviteEmail"
            kind="email"
            autoComplete="off"
            label={t('sharing.form.email')}
            hint={t('sharing.form.emailHint')}
          />
          <SegmentedControl
            label={t('sharing.form.role')}
            options={[
              { value: 'driver', label: t('sharing.roles.driver') },
              { value: 'renter', label: t('sharing.form.oneTimeRenter') },
            ]}
            value={role}
            onChange={setRole}
          />
        </>
      )}
      {role === 'renter' && validFrom && validTo ? (
        <RentalSlotFields
          carId={car.id}
          slot={{ id: access?.rental?.id, startAt: validFrom, endAt: validTo }}
          errorCodes={errorCodes}
          onChange={setRentalSlot}
        />
      ) : (
        <DriverValidityFields
          terms={terms}
          errorCodes={errorCodes}
          onChange={changeTerms}
        />
      )}
      {access?.role === 'driver' && (validFrom ?? validTo) !== null && (
        <Footnote text={t('sharing.form.limitHint')} />
      )}
      <ListCard title={t('sharing.form.permissions')}>
        {offeredPermissions.map(permission => (
          <SwitchRow
            key={permission}
            leading={<Icon icon={PERMISSION_ICONS[permission]} />}
            title={t(`sharing.permissions.${permission}.label`)}
            isOn={permissions.includes(permission)}
            onChange={isGranted => setHasPermission(permission, isGranted)}
          />
        ))}
      </ListCard>
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
