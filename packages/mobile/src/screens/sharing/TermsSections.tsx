import { capitalizeText } from '@fobless/shared';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import type { AccessTerms } from '../../helpers/accessTerms';
import { PERMISSION_ICONS } from '../../helpers/permissionIcons';
import { useSlotFormat } from '../../hooks/useSlotFormat';

interface TermsProps {
  terms: AccessTerms;
}

export function ValiditySection({ terms }: TermsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayTime } = useSlotFormat();
  const { role, requiresBooking, validFrom, validTo } = terms;
  return (
    <ListCard title={t('sharing.form.when')}>
      {role !== 'renter' && (
        <ListRow
          leading={<Icon icon={requiresBooking ? CalendarCheck : Clock} />}
          title={t(
            requiresBooking
              ? 'sharing.terms.onlyWhenBooked'
              : 'sharing.terms.anyTime'
          )}
        />
      )}
      {validFrom !== null && (
        <ListRow
          title={t('sharing.form.validFrom.label')}
          value={formatDayTime(validFrom)}
        />
      )}
      {validTo !== null && (
        <ListRow
          title={t('sharing.form.validTo.label')}
          value={formatDayTime(validTo)}
        />
      )}
    </ListCard>
  );
}

export function PermissionsSection({
  terms: { permissions },
}: TermsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard title={t('sharing.form.permissions')}>
      {permissions.length === 0 && (
        <ListRow title={capitalizeText(t('sharing.terms.statusOnly'))} />
      )}
      {permissions.map(permission => (
        <ListRow
          key={permission}
          leading={<Icon icon={PERMISSION_ICONS[permission]} />}
          title={t(`sharing.permissions.${permission}.label`)}
        />
      ))}
    </ListCard>
  );
}
