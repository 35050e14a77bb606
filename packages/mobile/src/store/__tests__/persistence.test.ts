import { SECOND_MS } from '@fobless/shared';
import { backend, createSignedInStore } from '../../__tests__/support/store';
import { enableFakeTimers } from '../../__tests__/support/timers';
import { api } from '../api';
import { statusReceived } from '../carsSlice';
import { settingsChanged } from '../settingsSlice';

let owner;
let car;
let store;
let writeSpy;

beforeAll(async () => {
  ({ owner, car } = await backend.pairCar());
});

beforeEach(async () => {
  enableFakeTimers();
  const app = await createSignedInStore(owner, car);
  store = app.store;
  writeSpy = jest.spyOn(app.phone.storage, 'setItem');
});

function receiveStatus(speedKmh) {
  store.dispatch(statusReceived({ ...car.status, speedKmh }));
}

describe('Persistence', () => {
  it('writes once for 30 status events in 30 s', () => {
    for (let speedKmh = 1; speedKmh <= 30; speedKmh += 1) {
      receiveStatus(speedKmh);
      jest.advanceTimersByTime(SECOND_MS);
    }

    expect(writeSpy).toHaveBeenCalledTimes(1);
  });

  it('writes the last status on entering the background', () => {
    receiveStatus(87.654321);

    store.dispatch(api.internalActions.onFocusLost());

    expect(writeSpy.mock.lastCall[1]).toContain('87.654321');
  });

  it('writes a setting at once', () => {
    store.dispatch(settingsChanged({ appearance: 'dark' }));

    expect(writeSpy.mock.lastCall[1]).toContain('dark');
  });
});
