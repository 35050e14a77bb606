import { isCommandOffered } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/layout/ListCard';
import { ContactsRow } from '../contacts/ContactsRow';
import { ImmobilizerRow } from './ImmobilizerRow';

interface SecuritySectionProps {
  car: Car;
}

export function SecuritySection({ car }: SecuritySectionProps): ReactNode {
  const { t } = useTranslation();
  if (car.access.role !== 'owner') {
    return null;
  }
  return (
    <ListCard title={t('dashboard.security')}>
      {isCommandOffered(car, 'immobilize') && <ImmobilizerRow car={car} />}
      <ContactsRow carId={car.id} />
    </ListCard>
  );
}
