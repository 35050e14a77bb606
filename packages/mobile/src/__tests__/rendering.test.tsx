import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { LanguageProvider } from '../context/LanguageProvider';
import { PlatformContext } from '../context/PlatformContext';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { CarCard } from '../screens/cars/CarCard';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { api } from '../store/api';
import { carsApi } from '../store/carsApi';
import { statusReceived } from '../store/carsSlice';
import { backend, pressControl } from './support';
import { createSignedInStore } from './support/store';

const Tab = createBottomTabNavigator();

let car;
let otherCar;
let owner;
let store;
let phone;
const renderedIds = new Set();

beforeAll(async () => {
  ({ owner, car } = await backend.pairCar());
  ({ car: otherCar } = await backend.pairCar({ owner }));
});

beforeEach(async () => {
  ({ store, phone } = await createSignedInStore(owner, car));
  await loadCars();
});

function loadCars() {
  return store.dispatch(
    carsApi.endpoints.listCars.initiate(undefined, { forceRefetch: true })
  );
}

function wrapInProfiler(id, element) {
  return (
    <Profiler key={id} id={id} onRender={() => renderedIds.add(id)}>
      {element}
    </Profiler>
  );
}

/** Renders offline, so that no response causes a render. */
async function renderOffline(children) {
  store.dispatch(api.internalActions.onOffline());
  render(
    <PlatformContext value={phone}>
      <phone.SafeAreaProvider>
        <StoreProvider store={store}>
          <LanguageProvider>
            <NavigationContainer>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </NavigationContainer>
          </LanguageProvider>
        </StoreProvider>
      </phone.SafeAreaProvider>
    </PlatformContext>
  );
  await act(() =>
    Promise.all(store.dispatch(api.util.getRunningQueriesThunk()))
  );
  // The store reports the results of queries in the next frame.
  await act(() => new Promise(requestAnimationFrame));
}

/** Mounts all five tabs, with the dashboard in front. */
function renderTabs() {
  return renderOffline(
    <Tab.Navigator
      screenOptions={{ lazy: false, headerShown: false }}
      screenLayout={({ route, children }) =>
        wrapInProfiler(route.name, children)
      }
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
    </Tab.Navigator>
  );
}

/** Leaves in `renderedIds` the Profilers that the event has rendered. */
function receiveStatus({ status }) {
  renderedIds.clear();
  const updatedAt = new Date().toISOString();
  act(() => {
    store.dispatch(
      statusReceived({ ...status, updatedAt, engineOn: true, speedKmh: 87 })
    );
  });
}

describe('A status event', () => {
  it('renders only the card of its car', async () => {
    await renderOffline(
      [car, otherCar].map(({ id }) =>
        wrapInProfiler(id, <CarCard carId={id} />)
      )
    );

    receiveStatus(otherCar);

    expect([...renderedIds]).toEqual([otherCar.id]);
  });

  it('renders only the tab in front', async () => {
    await renderTabs();

    receiveStatus(car);

    expect([...renderedIds]).toEqual(['Dashboard']);
  });

  it('renders no tab of another car', async () => {
    await renderTabs();

    receiveStatus(otherCar);

    expect([...renderedIds]).toEqual([]);
  });

  it('reaches a hidden tab when that is shown', async () => {
    await renderTabs();
    receiveStatus(car);

    await pressControl(/^Map/);

    expect(await screen.findByText(/87.km\/h/)).toBeOnTheScreen();
  });
});

describe('A poll of the car list', () => {
  it('keeps the identity of an unchanged car', async () => {
    const [cachedCar] = store.getState().cars.items;

    await loadCars();

    expect(store.getState().cars.items[0]).toBe(cachedCar);
  });
});
