// Arranges drivers, renters and bookings for screen and end-to-end tests.
import { MINUTE_MS, PERMISSIONS } from '@fobless/shared';
import type {
  AccessDetails,
  Booking,
  Car,
  CreateAccessRequest,
  CreateBookingRequest,
  TimeSlot,
} from '@fobless/shared';
import type { BackendClient, TestUser } from './BackendClient';

/** The defaults are a new user, the driver role, every permission and no time limit. */
interface TestAccessOptions extends Partial<CreateAccessRequest> {
  user?: TestUser;
  displayName?: string;
}

/** Invites a user to `car`, and leaves the invite open. */
export async function inviteUser(
  backend: BackendClient,
  owner: TestUser,
  car: Car,
  { user, displayName = 'Tomáš Novák', ...terms }: TestAccessOptions = {}
): Promise<{ user: TestUser; access: AccessDetails }> {
  const invitee = user ?? (await backend.createUser({ displayName }));
  const access = await backend.callApi<AccessDetails>(
    owner,
    'POST',
    '/access',
    {
      carId: car.id,
      inviteEmail: invitee.email,
      role: 'driver',
      permissions: PERMISSIONS,
      ...terms,
    }
  );
  return { user: invitee, access };
}

/** Invites a user and accepts for them. `driverCar` is `car` as that user sees it. */
export async function addDriver(
  backend: BackendClient,
  owner: TestUser,
  car: Car,
  options: TestAccessOptions = {}
): Promise<{ driver: TestUser; driverCar: Car }> {
  const { user, access } = await inviteUser(backend, owner, car, options);
  await backend.callApi(user, 'POST', `/access/${access.id}/accept`);
  const driverCar = await backend.callApi<Car>(user, 'GET', `/cars/${car.id}`);
  return { driver: user, driverCar };
}

export function createBooking(
  backend: BackendClient,
  user: TestUser,
  request: CreateBookingRequest
): Promise<Booking> {
  return backend.callApi(user, 'POST', '/bookings', request);
}

/** Returns a slot whose ends are the given numbers of minutes from now. */
export function createRelativeSlot(
  startMinutes: number,
  endMinutes: number
): TimeSlot {
  const nowMs = Date.now();
  return {
    startAt: new Date(nowMs + startMinutes * MINUTE_MS).toISOString(),
    endAt: new Date(nowMs + endMinutes * MINUTE_MS).toISOString(),
  };
}

/** Returns the options with which `inviteUser` and `addDriver` make a rental. */
export function createRentalOptions({
  startAt,
  endAt,
}: TimeSlot): TestAccessOptions {
  return {
    displayName: 'Marek Kovář',
    role: 'renter',
    permissions: ['lock', 'start', 'viewLocation', 'hazards'],
    validFrom: startAt,
    validTo: endAt,
  };
}
