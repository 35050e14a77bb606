import {
  addDriver,
  createBooking,
  createRelativeSlot,
  createRentalOptions,
} from '@fobless/dev/src/testing/sharing';
import { HOUR_MS, SHARING_RESOURCE_TYPES } from '@fobless/shared';
import { waitFor } from '@testing-library/react-native';
import { setUpRequestLog } from '../../__tests__/support/requests';
import { backend, createSignedInStore } from '../../__tests__/support/store';
import { accessApi } from '../accessApi';
import { api } from '../api';
import { carsApi } from '../carsApi';
import { clockAdvanced } from '../carsSlice';
import { createAppStore } from '../createAppStore';
import { sessionStarted } from '../sessionActions';
import { tripsApi } from '../tripsApi';

const POSITION = { lat: 50.123456, lon: 14.4 };

const { countRequests } = setUpRequestLog();

/** Returns a store that has cached the car's status and trips for `user`, and has then gone offline. */
async function createOfflineStore(user, carId) {
  const platform = {
    device: { getLanguageTags: () => ['en-GB'] },
    keystore: { getToken: async () => user.token },
    storage: { getItem: async () => null, setItem: async () => undefined },
  };
  const { store, persistor } = createAppStore(platform, {
    defaultServerUrl: backend.serverUrl,
  });
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  store.dispatch(sessionStarted(user));
  await store.dispatch(carsApi.endpoints.listCars.initiate()).unwrap();
  await store.dispatch(carsApi.endpoints.getCarStatus.initiate(carId)).unwrap();
  await store
    .dispatch(tripsApi.endpoints.listTrips.initiate({ carId }))
    .unwrap();
  store.dispatch(api.internalActions.onOffline());
  return store;
}

async function createRenterStore() {
  const { owner, car } = await backend.pairCar({ status: POSITION });
  const { driver } = await addDriver(
    backend,
    owner,
    car,
    createRentalOptions(createRelativeSlot(0, 30))
  );
  return { store: await createOfflineStore(driver, car.id), carId: car.id };
}

describe('an offline phone at the end of a rental', () => {
  it('replaces the car with a notice', async () => {
    const { store } = await createRenterStore();

    store.dispatch(clockAdvanced(Date.now() + HOUR_MS));

    expect(store.getState().cars).toMatchObject({
      items: [],
      endedAccesses: [{ carName: 'Octavia', reason: 'rentalEnded' }],
    });
  });

  it("deletes every copy of the car's position", async () => {
    const { store } = await createRenterStore();
    expect(JSON.stringify(store.getState())).toContain('50.123456');

    store.dispatch(clockAdvanced(Date.now() + HOUR_MS));

    expect(JSON.stringify(store.getState())).not.toContain('50.123456');
  });

  it('deletes the cached trips', async () => {
    const { store, carId } = await createRenterStore();

    store.dispatch(clockAdvanced(Date.now() + HOUR_MS));

    expect(
      tripsApi.endpoints.listTrips.select({ carId })(store.getState()).data
    ).toBeUndefined();
  });

  // The server's clock has not advanced, so it would still return the trips.
  it("does not request the car's trips again", async () => {
    const { store, carId } = await createRenterStore();
    store.dispatch(clockAdvanced(Date.now() + HOUR_MS));
    store.dispatch(api.internalActions.onOnline());

    const { error } = await store.dispatch(
      tripsApi.endpoints.getCurrentTrip.initiate(carId)
    );

    expect(error).toEqual({ code: 'notFound' });
  });
});

describe('an offline phone at the end of a required booking', () => {
  it('keeps the car without its status', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car, {
      requiresBooking: true,
    });
    await createBooking(backend, owner, {
      carId: car.id,
      userId: driver.id,
      ...createRelativeSlot(0, 30),
    });
    const store = await createOfflineStore(driver, car.id);

    store.dispatch(clockAdvanced(Date.now() + HOUR_MS));

    expect(store.getState().cars.items).toMatchObject([
      { status: null, access: { denial: 'bookingRequired' } },
    ]);
  });
});

describe('an online phone whose access is revoked', () => {
  it("does not refetch the car's sharing summary with the car list", async () => {
    const { owner, car } = await backend.pairCar();
    const { driver, driverCar } = await addDriver(backend, owner, car);
    const { store } = await createSignedInStore(driver, driverCar);
    await store.dispatch(
      accessApi.endpoints.getSharingSummary.initiate(car.id)
    );
    await store.dispatch(carsApi.endpoints.listCars.initiate());
    await backend.callApi(owner, 'DELETE', `/access/${driverCar.access.id}`);

    store.dispatch(api.util.invalidateTags(SHARING_RESOURCE_TYPES));
    await waitFor(() =>
      expect(store.dispatch(api.util.getRunningQueriesThunk())).toEqual([])
    );

    expect(countRequests('/sharing')).toBe(1);
  });
});
