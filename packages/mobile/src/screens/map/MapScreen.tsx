import { canViewLocation } from '@fobless/shared';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedCar } from '../../hooks/useCars';
import type { CarTabParamList } from '../../navigation/CarTabs';
import { BookCarButton } from '../bookings/BookCarButton';
import { AlertMap } from './AlertMap';
import { CarMap } from './CarMap';
import { MapNotice } from './MapNotice';

/** Shows the car, or with `alertId`, where that alert happened. */
export function MapScreen({
  navigation,
  route,
}: BottomTabScreenProps<CarTabParamList, 'Map'>): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCar();
  const alertId = route.params?.alertId;

  // The tab bar always leads to where the car is now.
  useEffect(
    () =>
      navigation.addListener('tabPress', () =>
        navigation.setParams({ alertId: undefined })
      ),
    [navigation]
  );

  if (alertId) {
    return (
      <AlertMap
        key={alertId}
        car={car}
        alertId={alertId}
        onBack={() => navigation.navigate('Alerts')}
        onShowCar={() => navigation.setParams({ alertId: undefined })}
      />
    );
  }
  if (car.access.denial && car.access.permissions.includes('viewLocation')) {
    return (
      <MapNotice
        icon={CalendarClock}
        title={t('map.notEffective')}
        message={t(`errors.${car.access.denial}`)}
      >
        {car.access.denial === 'bookingRequired' && <BookCarButton />}
      </MapNotice>
    );
  }
  if (!car.status || !canViewLocation(car.access)) {
    return (
      <MapNotice
        icon={MapPinOff}
        title={t('map.notPermitted.title')}
        message={t('map.notPermitted.message', {
          ownerName: car.owner.displayName,
        })}
      />
    );
  }
  return <CarMap car={car} status={car.status} />;
}
