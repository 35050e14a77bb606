// Keeps the phone connected to the Bluetooth devices in the user's cars.
//
// The state belongs to the module, not to a component: Android unmounts the app
// when its activity closes, while the foreground service keeps JavaScript running.
import { SECOND_MS } from '@fobless/shared';
import type { Bluetooth } from '../platform/Bluetooth';
import type { Unsubscribe } from '../platform/PlatformServices';

const RETRY_DELAY_MS = 10 * SECOND_MS;

type ConnectionListener = (bluetoothId: string, isConnected: boolean) => void;

const stopFunctionsByBluetoothId = new Map<string, Unsubscribe>();
let connectionListener: ConnectionListener | undefined;

/** Connects, and does so again after each disconnection or failure. */
function maintainConnection(
  bluetooth: Bluetooth,
  bluetoothId: string
): Unsubscribe {
  let phase: 'connecting' | 'connected' | 'stopped' = 'connecting';
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnection(): void {
    if (phase === 'connecting') {
      phase = 'connected';
      connectionListener?.(bluetoothId, true);
    }
  }

  function handleFailure(): void {
    if (phase === 'connecting') {
      retryTimer = setTimeout(requestConnection, RETRY_DELAY_MS);
    }
  }

  function handleDisconnection(): void {
    if (phase === 'connected') {
      phase = 'connecting';
      connectionListener?.(bluetoothId, false);
      // No delay: iOS suspends the app before a timer would fire.
      requestConnection();
    }
  }

  function requestConnection(): void {
    bluetooth
      .connectToDevice(bluetoothId)
      .then(handleConnection, handleFailure);
  }

  const unsubscribe = bluetooth.subscribeToDisconnection(
    bluetoothId,
    handleDisconnection
  );
  requestConnection();
  return () => {
    phase = 'stopped';
    clearTimeout(retryTimer);
    unsubscribe();
    bluetooth.cancelConnection(bluetoothId);
  };
}

/** Turning Bluetooth off discards pending connections, so each power-on starts anew. */
function monitorDevice(bluetooth: Bluetooth, bluetoothId: string): Unsubscribe {
  let stopConnection: Unsubscribe | undefined;
  const unsubscribe = bluetooth.subscribeToState(state => {
    stopConnection?.();
    stopConnection =
      state === 'on' ? maintainConnection(bluetooth, bluetoothId) : undefined;
  });
  return () => {
    unsubscribe();
    stopConnection?.();
  };
}

/** Replaces the monitored devices and the listener. A device that stays keeps its connection. */
export function setMonitoredDevices(
  bluetooth: Bluetooth,
  bluetoothIds: string[],
  listener?: ConnectionListener
): void {
  connectionListener = listener;
  for (const [bluetoothId, stopMonitoring] of stopFunctionsByBluetoothId) {
    if (!bluetoothIds.includes(bluetoothId)) {
      stopMonitoring();
      stopFunctionsByBluetoothId.delete(bluetoothId);
    }
  }
  for (const bluetoothId of bluetoothIds) {
    if (!stopFunctionsByBluetoothId.has(bluetoothId)) {
      stopFunctionsByBluetoothId.set(
        bluetoothId,
        monitorDevice(bluetooth, bluetoothId)
      );
    }
  }
}

export function stopConnectionMonitor(bluetooth: Bluetooth): void {
  setMonitoredDevices(bluetooth, []);
  void bluetooth.stopBackgroundService();
}
