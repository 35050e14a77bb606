import type {
  Bluetooth,
  BluetoothDevice,
  BluetoothState,
} from '@fobless/mobile/src/platform/Bluetooth';
import type { Unsubscribe } from '@fobless/mobile/src/platform/PlatformServices';
import { PhoneSwitch } from './PhoneSwitch';
import type { PhoneStorage } from './PhoneSwitch';

const CAR_DEVICE = {
  id: 'C4:7C:8D:6A:21:0F',
  name: 'Fobless unit',
  signalStrengthDbm: -48,
};
const OTHER_DEVICES = [
  { id: 'E2:15:90:3B:77:A4', name: 'Key tag', signalStrengthDbm: -72 },
  { id: '58:2D:34:10:C9:5E', name: 'Living room TV', signalStrengthDbm: -91 },
];

/** A radio that can connect to the car's device while the phone is near the car. */
export class FakeBluetooth implements Bluetooth {
  readonly switches: Record<
    'bluetooth' | 'bluetoothPermission' | 'bluetoothScan' | 'nearCar',
    PhoneSwitch
  >;
  /** As on iOS, reading the state also asks. */
  hasAskedForPermission = false;
  isServiceRunning = false;
  private readonly cancelFunctionsByBluetoothId = new Map<
    string,
    Unsubscribe
  >();

  constructor(phoneStorage: PhoneStorage) {
    this.switches = {
      bluetooth: new PhoneSwitch('Bluetooth on', phoneStorage),
      bluetoothPermission: new PhoneSwitch('Bluetooth allowed', phoneStorage),
      bluetoothScan: new PhoneSwitch('Bluetooth scans work', phoneStorage),
      nearCar: new PhoneSwitch('Near the car', phoneStorage),
    };
  }

  requestPermission(): Promise<void> {
    this.hasAskedForPermission = true;
    return Promise.resolve();
  }

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    this.hasAskedForPermission = true;
    const { bluetooth: power, bluetoothPermission: permission } = this.switches;
    let reportedState: BluetoothState | undefined;

    function reportState(): void {
      const powerState = power.isOn ? 'on' : 'off';
      const state = permission.isOn ? powerState : 'denied';
      if (state !== reportedState) {
        reportedState = state;
        listener(state);
      }
    }

    const subscriptions = [
      power.subscribe(reportState),
      permission.subscribe(reportState),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  scanForDevices(
    onDevice: (device: BluetoothDevice) => void,
    onFailure: () => void
  ): Unsubscribe {
    if (!this.switches.bluetoothScan.isOn) {
      onFailure();
    }
    return this.switches.nearCar.subscribe(isNearCar => {
      const devices = isNearCar
        ? [CAR_DEVICE, ...OTHER_DEVICES]
        : OTHER_DEVICES;
      devices.forEach(device => onDevice(device));
    });
  }

  connectToDevice(bluetoothId: string): Promise<void> {
    this.cancelConnection(bluetoothId);
    return new Promise(resolve => {
      const unsubscribe = this.switches.nearCar.subscribe(isNearCar => {
        if (isNearCar && bluetoothId === CAR_DEVICE.id) {
          resolve();
        }
      });
      this.cancelFunctionsByBluetoothId.set(bluetoothId, unsubscribe);
    });
  }

  cancelConnection(bluetoothId: string): void {
    this.cancelFunctionsByBluetoothId.get(bluetoothId)?.();
  }

  subscribeToDisconnection(
    _bluetoothId: string,
    listener: () => void
  ): Unsubscribe {
    return this.switches.nearCar.subscribe(isNearCar => {
      if (!isNearCar) {
        listener();
      }
    });
  }

  startBackgroundService(): Promise<void> {
    this.isServiceRunning = true;
    return Promise.resolve();
  }

  stopBackgroundService(): Promise<void> {
    this.isServiceRunning = false;
    return Promise.resolve();
  }
}
