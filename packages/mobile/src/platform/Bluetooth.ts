import type { Unsubscribe } from './PlatformServices';

export type BluetoothState = 'on' | 'off' | 'denied' | 'unsupported';

export interface BluetoothDevice {
  /** On iOS, each phone has a different id for the same device. */
  id: string;
  name: string;
  signalStrengthDbm: number;
}

export interface ServiceNotification {
  title: string;
  body: string;
}

/** Bluetooth Low Energy, as a central. On iOS, the first call that uses the radio asks for permission. */
export interface Bluetooth {
  /** The answer arrives through `subscribeToState`. */
  requestPermission(): Promise<void>;
  /** Calls `listener` once the state is known, and on each change. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports each named, connectable device in range, possibly many times. */
  scanForDevices(
    onDevice: (device: BluetoothDevice) => void,
    onFailure: () => void
  ): Unsubscribe;
  /** Waits, without a timeout, until the device is in range and connected. */
  connectToDevice(bluetoothId: string): Promise<void>;
  /** Ends a connection or the wait for one. */
  cancelConnection(bluetoothId: string): void;
  /** Android also calls `listener` for a failed attempt. */
  subscribeToDisconnection(
    bluetoothId: string,
    listener: () => void
  ): Unsubscribe;
  /** Keeps Android from stopping the app. Call it in the foreground, with permission granted. */
  startBackgroundService(notification: ServiceNotification): Promise<void>;
  stopBackgroundService(): Promise<void>;
}
