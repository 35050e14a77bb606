import type { NotificationTarget } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import type { CarTabParamList } from '../navigation/CarTabs';
import { useAppSelector } from './useAppStore';
import { useOpenCar } from './useOpenCar';

function getTab(
  target: NotificationTarget
): NavigatorScreenParams<CarTabParamList> {
  switch (target.screen) {
    case 'alert':
      return { screen: 'Map', params: { alertId: target.alertId } };
    case 'booking':
      return { screen: 'Bookings', params: { bookingId: target.bookingId } };
    default:
      return { screen: 'Dashboard' };
  }
}

/** Returns a function that opens a notification's target from any screen, and selects its car. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const openCar = useOpenCar();
  const carIds = useAppSelector(
    state => state.cars.items?.map(car => car.id),
    shallowEqual
  );

  return target => {
    if (target.screen === 'cars') {
      navigation.navigate('CarList', undefined, { pop: true });
    } else if (target.screen !== 'access') {
      openCar(target.carId, [{ name: 'CarTabs', params: getTab(target) }]);
    } else if (carIds?.includes(target.carId)) {
      openCar(target.carId, [
        { name: 'CarTabs' },
        { name: 'AccessDetails', params: { accessId: target.accessId } },
      ]);
    } else {
      // A renter can open a rental after its car has left their list.
      navigation.navigate('AccessDetails', { accessId: target.accessId });
    }
  };
}
