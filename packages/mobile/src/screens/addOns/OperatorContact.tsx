// How to get an add-on where the app sells none.
import type { Car } from '@fobless/shared';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLinkActions } from '../../hooks/useLinkActions';
import type { AddOnProps } from './AddOnCard';

interface OperatorProps {
  operatorEmail: string;
  car: Car;
}

export function RequestButton({
  operatorEmail,
  car,
  addOn,
}: OperatorProps & AddOnProps): ReactNode {
  const { t } = useTranslation();
  const { composeEmail } = useLinkActions();
  const subject = t('addOns.contact.mailSubject', {
    addOnName: t(`cars.addOns.${addOn}`),
    serial: car.unit.serial,
  });
  return (
    <Button
      variant="soft"
      icon={Mail}
      label={t('addOns.contact.request')}
      accessibilityHint={subject}
      onPress={() => composeEmail(operatorEmail, subject)}
    />
  );
}

export function OperatorContactSection({
  operatorEmail,
  car,
}: OperatorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard
      title={t('addOns.contact.title')}
      footnote={t('addOns.contact.footnote')}
    >
      <ListRow title={t('auth.fields.email')} value={operatorEmail} />
      <ListRow title={t('cars.pairing.serial')} value={car.unit.serial} />
    </ListCard>
  );
}
