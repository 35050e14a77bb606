import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { Permission } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { Bluetooth, BluetoothState } from '../Bluetooth';
import {
  startForegroundService,
  stopForegroundService,
} from './foregroundService';

const ANDROID_12_API_LEVEL = 31;

// Unknown and Resetting are transitions, which another state follows.
const STATES_BY_ADAPTER_STATE: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

let manager: BleManager | undefined;

/** Creating the manager shows the permission prompt on iOS, so it waits for the first use. */
function getManager(): BleManager {
  manager ??= new BleManager({
    // iOS then keeps pending connections while the app is stopped, and launches it for one.
    restoreStateIdentifier: 'com.fobless.driverRecognition',
    // Required with the identifier. connectToDevice finds a restored connection by itself.
    restoreStateFunction: () => undefined,
  });
  return manager;
}

function listAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [];
  }
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** On Android, the adapter's state does not reflect the permissions. */
async function getBluetoothState(): Promise<BluetoothState | undefined> {
  const grants = await Promise.all(
    listAndroidPermissions().map(permission =>
      PermissionsAndroid.check(permission)
    )
  );
  return grants.includes(false)
    ? 'denied'
    : STATES_BY_ADAPTER_STATE[await getManager().state()];
}

export const bluetooth: Bluetooth = {
  async requestPermission() {
    if (Platform.OS === 'android') {
      await PermissionsAndroid.requestMultiple(listAndroidPermissions());
    } else {
      getManager();
    }
  },

  subscribeToState(listener) {
    let isSubscribed = true;
    let reportedState: BluetoothState | undefined;

    function checkState(): void {
      void getBluetoothState().then(state => {
        if (isSubscribed && state && state !== reportedState) {
          reportedState = state;
          listener(state);
        }
      });
    }

    checkState();
    const adapterSubscription = getManager().onStateChange(checkState);
    // Android sends no event for a permission granted in the system settings.
    const appSubscription = AppState.addEventListener('change', checkState);
    return () => {
      isSubscribed = false;
      adapterSubscription.remove();
      appSubscription.remove();
    };
  },

  scanForDevices(onDevice, onFailure) {
    getManager()
      .startDeviceScan(null, null, (_error, device) => {
        if (!device) {
          onFailure();
          return;
        }
        const { id, rssi, isConnectable } = device;
        // Some devices pad their name with NUL characters, which the server refuses.
        const name = (device.localName ?? device.name)?.replaceAll('\0', '');
        if (name && rssi !== null && isConnectable !== false) {
          onDevice({ id, name, signalStrengthDbm: rssi });
        }
      })
      .catch(onFailure);
    return () => void getManager().stopDeviceScan();
  },

  async connectToDevice(bluetoothId) {
    if (!(await getManager().isDeviceConnected(bluetoothId))) {
      // Without autoConnect, Android gives up after 30 s. iOS always waits.
      await getManager().connectToDevice(bluetoothId, { autoConnect: true });
    }
  },

  cancelConnection(bluetoothId) {
    // It rejects if there is nothing to cancel, which is the intended result too.
    void Promise.allSettled([getManager().cancelDeviceConnection(bluetoothId)]);
  },

  subscribeToDisconnection(bluetoothId, listener) {
    const subscription = getManager().onDeviceDisconnected(
      bluetoothId,
      listener
    );
    return () => subscription.remove();
  },

  startBackgroundService: startForegroundService,
  stopBackgroundService: stopForegroundService,
};
