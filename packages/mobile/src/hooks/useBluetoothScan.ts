import { useEffect, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import type { BluetoothDevice } from '../platform/Bluetooth';
import { useIsForeground } from './useRuntime';

interface BluetoothScan {
  /** In the order found, so that no row moves under a finger. */
  devices: BluetoothDevice[];
  hasFailed: boolean;
  retryScan: () => void;
}

/** Scans while the app is in the foreground. Bluetooth must be on. */
export function useBluetoothScan(): BluetoothScan {
  const { bluetooth } = usePlatform();
  const isForeground = useIsForeground();
  const [devices, setDevices] = useState<BluetoothDevice[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    function addDevice(device: BluetoothDevice): void {
      setDevices(foundDevices =>
        foundDevices.some(({ id }) => id === device.id)
          ? foundDevices
          : [...foundDevices, device]
      );
    }

    if (isForeground && !hasFailed) {
      return bluetooth.scanForDevices(addDevice, () => setHasFailed(true));
    }
  }, [bluetooth, hasFailed, isForeground]);

  return { devices, hasFailed, retryScan: () => setHasFailed(false) };
}
