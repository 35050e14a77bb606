import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useContacts } from '../../hooks/useContacts';

interface ContactsRowProps {
  carId: string;
}

/** The dashboard's way to the emergency contacts. */
export function ContactsRow({ carId }: ContactsRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useContacts(carId).data?.length;
  return (
    <ListRow
      leading={<IconTile icon={HeartPulse} />}
      title={t('contacts.title')}
      subtitle={count ? t('contacts.count', { count }) : t('contacts.rowHint')}
      onPress={() => navigation.navigate('Contacts')}
    />
  );
}
