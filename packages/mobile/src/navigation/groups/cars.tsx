import type {
  PairUnitRequest,
  UnitActivation,
  UnitCapabilities,
} from '@fobless/shared';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { OpenCarRequest } from '../../hooks/useOpenCar';
import { AddOnsScreen } from '../../screens/addOns/AddOnsScreen';
import { CarDeletedScreen } from '../../screens/cars/CarDeletedScreen';
import { CarDetailsScreen } from '../../screens/cars/CarDetailsScreen';
import { CarListScreen } from '../../screens/cars/CarListScreen';
import { EditCarScreen } from '../../screens/cars/EditCarScreen';
import { NewCarScreen } from '../../screens/pairing/NewCarScreen';
import { PairUnitScreen } from '../../screens/pairing/PairUnitScreen';
import { CarTabs } from '../CarTabs';
import type { CarTabParamList } from '../CarTabs';
import { NO_HEADER, Stack } from '../Stack';
import type { GroupOptions } from '../Stack';

export type CarParamList = {
  CarList: OpenCarRequest | undefined;
  PairUnit: UnitActivation | undefined;
  NewCar: { pairing: PairUnitRequest; unit: UnitCapabilities };
  CarDeleted: UnitActivation;
  CarTabs: NavigatorScreenParams<CarTabParamList> | undefined;
  CarDetails: undefined;
  EditCar: undefined;
  AddOns: undefined;
};

export function renderCarScreens({
  t,
  hasSelectedCar,
}: GroupOptions): ReactNode {
  return (
    <>
      <Stack.Screen
        name="CarList"
        component={CarListScreen}
        options={NO_HEADER}
      />
      <Stack.Screen
        name="PairUnit"
        component={PairUnitScreen}
        options={{ title: t('cars.pairing.title') }}
      />
      <Stack.Screen
        name="NewCar"
        component={NewCarScreen}
        options={{ title: t('cars.pairing.title') }}
      />
      <Stack.Screen name="CarDeleted" component={CarDeletedScreen} />
      {hasSelectedCar && (
        <>
          <Stack.Screen
            name="CarTabs"
            component={CarTabs}
            options={NO_HEADER}
          />
          <Stack.Screen
            name="CarDetails"
            component={CarDetailsScreen}
            options={{ title: t('cars.details.title') }}
          />
          <Stack.Screen
            name="EditCar"
            component={EditCarScreen}
            options={{ title: t('cars.details.edit') }}
          />
          <Stack.Screen
            name="AddOns"
            component={AddOnsScreen}
            options={{ title: t('addOns.title') }}
          />
        </>
      )}
    </>
  );
}
