import { setTimeout } from 'node:timers/promises';
import type { Context } from '@fobless/server/context';
import { parseInput } from '@fobless/server/helpers/ApiError';
import { selectUserByEmail } from '@fobless/server/services/accounts/userQueries';
import { getCarRow, listCarIds } from '@fobless/server/services/cars/readCars';
import {
  enrolDriverDevice,
  reportDriverConnection,
} from '@fobless/server/services/drivers/driverDevices';
import {
  createTypedNumberSchema,
  emailSchema,
  SECOND_MS,
} from '@fobless/shared';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { z } from 'zod';
import { SEED_ACCOUNTS } from '../../seed/accounts';
import { deriveAllTrips } from '../../server/deriveAllTrips';
import { shiftRecentHistory } from '../shiftRecentHistory';
import { estimateDriveDurationMs, simulateDrive } from '../simulateDrive';
import type { SimulatedUnit } from '../SimulatedFleet';
import { KM_PER_LATITUDE_DEGREE } from '../SimulatedVehicle';
import type { SimulatorAction } from './SimulatorAction';
import { assertStartAllowed } from './startRefusal';

const GROUP = 'Trips';
const MAX_DISTANCE_KM = 2000;
// The drive is a loop that ends nearby, so that the car stays on the map.
const MAX_DISPLACEMENT_KM = 0.3;
// The car is parked for this long before and after the drive.
const PARKED_MARGIN_MS = 10 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_POLL_INTERVAL_MS = 20;

const driveParametersSchema = z.object({
  distanceKm: createTypedNumberSchema(z.number().min(0.1).max(MAX_DISTANCE_KM)),
  fuelLitres: createTypedNumberSchema(z.number().min(0)),
});

function assertReadyToDrive({ vehicle, simulator }: SimulatedUnit): void {
  if (!simulator.hasSignal || vehicle.status.engineOn) {
    throw new Error('A drive needs the unit online and the engine off');
  }
  assertStartAllowed(vehicle.authorizeStart());
}

async function waitForRecord(
  { pool }: Context,
  carId: string,
  recordedAt: Date
): Promise<void> {
  const signal = AbortSignal.timeout(UPLOAD_TIMEOUT_MS);
  async function isStored(): Promise<boolean> {
    const { snapshot } = await getCarRow(pool, carId);
    return snapshot !== null && new Date(snapshot.recordedAt) >= recordedAt;
  }
  while (!(await isStored())) {
    await setTimeout(UPLOAD_POLL_INTERVAL_MS, undefined, { signal });
  }
}

export const tripActions: SimulatorAction[] = [
  {
    name: 'connectPhone',
    group: GROUP,
    label: "Connect a driver's phone",
    parameters: [
      {
        name: 'email',
        label: 'Email',
        defaultValue: SEED_ACCOUNTS.driver.email,
      },
    ],
    async run({ server: { context }, fleet, unit, parameters }) {
      const { email } = parseInput(
        z.object({ email: emailSchema }),
        parameters
      );
      const user = await selectUserByEmail(context.pool, email);
      const carId = await fleet.getCarId(unit.serial);
      const now = context.clock.now();
      if (!user || !(await listCarIds(context, user.id)).includes(carId)) {
        throw new Error(
          `${email} has no access to this car. Enter the email of its owner or of a driver.`
        );
      }
      const device = await enrolDriverDevice(
        context,
        { userId: user.id, carId, now },
        {
          carId,
          deviceId: 'simulated-phone',
          bluetoothId: unit.serial,
          bluetoothName: 'Fobless unit',
        }
      );
      await reportDriverConnection(
        context,
        user.id,
        device.id,
        now.toISOString()
      );
    },
  },
  {
    name: 'driveTrip',
    group: GROUP,
    label: 'Drive a trip',
    parameters: [
      { name: 'distanceKm', label: 'Distance (km)', defaultValue: '100' },
      { name: 'fuelLitres', label: 'Fuel (L)', defaultValue: '6.5' },
    ],
    async run({ server: { context }, fleet, unit, parameters }) {
      const { distanceKm, fuelLitres } = parseInput(
        driveParametersSchema,
        parameters
      );
      const { vehicle } = unit;
      const carId = await fleet.getCarId(unit.serial);
      assertReadyToDrive(unit);
      const leadMs = estimateDriveDurationMs(distanceKm) + PARKED_MARGIN_MS;
      await deriveAllTrips(context);
      await shiftRecentHistory(context, carId, leadMs + PARKED_MARGIN_MS);

      const now = context.clock.now();
      const { lat, lon } = vehicle.status;
      const northKm = Math.min(distanceKm, MAX_DISPLACEMENT_KM);
      const records = simulateDrive(vehicle.status, {
        startAt: subMilliseconds(now, leadMs),
        distanceKm,
        fuelLitres,
        destination: { lat: lat + northKm / KM_PER_LATITUDE_DEGREE, lon },
      });
      for (const { status, recordedAt } of records) {
        vehicle.reportStatus(status, { recordedAt });
      }
      vehicle.reportStatus();
      await waitForRecord(context, carId, now);
      await deriveAllTrips(context);
    },
  },
  {
    name: 'refuel',
    group: GROUP,
    label: 'Fill the tank',
    run: ({ unit }) => unit.vehicle.reportStatus({ fuelPct: 100 }),
  },
];
