import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** Opens the Bookings tab with its form. */
export function BookCarButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={CalendarPlus}
      label={t('bookings.bookCar')}
      onPress={() =>
        navigation.navigate('CarTabs', {
          screen: 'Bookings',
          params: { opensForm: true },
        })
      }
    />
  );
}
