import { FakeBluetooth } from '@fobless/dev/app/standIns/FakeBluetooth';
import {
  setMonitoredDevices,
  stopConnectionMonitor,
} from '../connectionMonitor';

const BLUETOOTH_IDS = ['C4:7C:8D:6A:21:0F'];

let bluetooth;
let events;

function recordEvent(_bluetoothId, isConnected) {
  events.push(isConnected ? 'connected' : 'disconnected');
}

async function startMonitor(listener = recordEvent) {
  setMonitoredDevices(bluetooth, BLUETOOTH_IDS, listener);
  await jest.advanceTimersByTimeAsync(0);
}

async function toggleSwitchOffAndOn(name) {
  bluetooth.switches[name].setIsOn(false);
  bluetooth.switches[name].setIsOn(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  const items = new Map();
  bluetooth = new FakeBluetooth({
    getItem: key => items.get(key),
    setItem: (key, value) => items.set(key, value),
  });
  events = [];
});

afterEach(() => {
  stopConnectionMonitor(bluetooth);
  jest.useRealTimers();
});

describe('connection monitor', () => {
  it('reconnects when the phone returns to the car', async () => {
    await startMonitor();

    await toggleSwitchOffAndOn('nearCar');

    expect(events).toEqual(['connected', 'disconnected', 'connected']);
  });

  it('reconnects when Bluetooth is turned on again', async () => {
    await startMonitor();

    await toggleSwitchOffAndOn('bluetooth');

    expect(events).toEqual(['connected', 'connected']);
  });

  it('retries a failed attempt after 10 s', async () => {
    jest
      .spyOn(bluetooth, 'connectToDevice')
      .mockRejectedValueOnce(new Error('GATT status 133'));
    await startMonitor();
    expect(events).toEqual([]);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(events).toEqual(['connected']);
  });

  it('keeps the connection when the listener is replaced', async () => {
    await startMonitor(() => undefined);
    await startMonitor();

    bluetooth.switches.nearCar.setIsOn(false);

    expect(events).toEqual(['disconnected']);
  });

  it('stops monitoring a device that is no longer listed', async () => {
    await startMonitor();
    setMonitoredDevices(bluetooth, [], recordEvent);

    await toggleSwitchOffAndOn('nearCar');

    expect(events).toEqual(['connected']);
  });
});
