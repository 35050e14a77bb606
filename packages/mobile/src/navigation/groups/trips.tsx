import type { Trip } from '@fobless/shared';
import type { ReactNode } from 'react';
import { DriverRecognitionScreen } from '../../screens/recognition/DriverRecognitionScreen';
import { EnrolDeviceScreen } from '../../screens/recognition/EnrolDeviceScreen';
import { EditTripScreen } from '../../screens/trips/EditTripScreen';
import { LogbookExportScreen } from '../../screens/trips/LogbookExportScreen';
import { TripDetailsScreen } from '../../screens/trips/TripDetailsScreen';
import { AssignTripsScreen } from '../../screens/usage/AssignTripsScreen';
import { Stack } from '../Stack';
import type { GroupOptions } from '../Stack';

export type TripParamList = {
  TripDetails: { tripId: string };
  EditTrip: {
    tripId: string;
    initialValues: Pick<Trip, 'origin' | 'destination' | 'note'>;
  };
  AssignTrips: { month: string };
  LogbookExport: undefined;
  DriverRecognition: undefined;
  EnrolDevice: { carId: string; carName: string };
};

export function renderTripScreens({
  t,
  hasSelectedCar,
}: GroupOptions): ReactNode {
  return (
    <>
      <Stack.Screen
        name="LogbookExport"
        component={LogbookExportScreen}
        options={{ title: t('trips.export.title') }}
      />
      <Stack.Screen
        name="DriverRecognition"
        component={DriverRecognitionScreen}
        options={{ title: t('trips.recognition.title') }}
      />
      <Stack.Screen
        name="EnrolDevice"
        component={EnrolDeviceScreen}
        options={({ route }) => ({ title: route.params.carName })}
      />
      {hasSelectedCar && (
        <>
          <Stack.Screen
            name="TripDetails"
            component={TripDetailsScreen}
            options={{ title: t('trips.details.title') }}
          />
          <Stack.Screen
            name="EditTrip"
            component={EditTripScreen}
            options={{ title: t('trips.edit.title') }}
          />
          <Stack.Screen
            name="AssignTrips"
            component={AssignTripsScreen}
            options={{ title: t('trips.assign.title') }}
          />
        </>
      )}
    </>
  );
}
