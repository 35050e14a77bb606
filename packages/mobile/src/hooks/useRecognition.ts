import { getRemoteData } from '@fobless/shared';
import type { RequestError } from '@fobless/shared';
import { useEffect, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import type { BluetoothDevice, BluetoothState } from '../platform/Bluetooth';
import { driverDevicesApi } from '../store/driverDevicesApi';
import { recognitionToggled } from '../store/recognitionSlice';
import type { RecognitionState } from '../store/recognitionSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

const { endpoints } = driverDevicesApi;

export function useRecognition(): RecognitionState {
  return useAppSelector(state => state.recognition);
}

/** Keeps this phone's enrolments current while recognition is on. Returns the latest failure. */
export function useEnrolmentsRefresh(): RequestError | null {
  const { device } = usePlatform();
  const { isEnabled } = useRecognition();
  return getRemoteData(
    driverDevicesApi.useListEnrolmentsQuery(
      { deviceId: device.getId() },
      { skip: !isEnabled }
    )
  ).error;
}

/** Null until it is known. It is not read while recognition is off, because that would ask for permission. */
export function useBluetoothState(): BluetoothState | null {
  const { bluetooth } = usePlatform();
  const { isEnabled } = useRecognition();
  const [state, setState] = useState<BluetoothState | null>(null);

  useEffect(() => {
    if (isEnabled) {
      return bluetooth.subscribeToState(setState);
    }
  }, [bluetooth, isEnabled]);

  return isEnabled ? state : null;
}

interface RecognitionActions {
  setIsEnabled: (isEnabled: boolean) => Promise<void>;
  enrolDevice: (carId: string, device: BluetoothDevice) => Promise<unknown>;
  removeEnrolment: (enrolmentId: string) => Promise<unknown>;
}

export function useRecognitionActions(): RecognitionActions {
  const dispatch = useAppDispatch();
  const { bluetooth, device } = usePlatform();
  return {
    async setIsEnabled(isEnabled) {
      if (isEnabled) {
        await bluetooth.requestPermission();
      }
      dispatch(recognitionToggled(isEnabled));
    },
    enrolDevice: (carId, { id: bluetoothId, name: bluetoothName }) =>
      dispatch(
        endpoints.createEnrolment.initiate({
          carId,
          deviceId: device.getId(),
          bluetoothId,
          bluetoothName,
        })
      ).unwrap(),
    removeEnrolment: enrolmentId =>
      dispatch(endpoints.deleteEnrolment.initiate(enrolmentId)).unwrap(),
  };
}
