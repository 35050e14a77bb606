import { TEST_START_TIME } from '../../../__tests__/support';
import {
  driveTestTrip,
  requestEnrolment,
} from '../../../__tests__/support/trips';

// The trip is from before the driver's access, and the device is the owner's.
const HIDDEN_TRIP_RESULTS = { driver: 'notFound' };
const OWN_DEVICE_RESULTS = {
  revoked: 'notFound',
  expired: 'notFound',
  driver: 'notFound',
};

async function createTripFixture({ car }) {
  return { tripId: await driveTestTrip(car) };
}

async function createDeviceFixture({ owner, car }) {
  return { device: (await requestEnrolment(owner, car)).body };
}

function createReadCase(resourcePath, query = {}) {
  return {
    route: `GET /cars/:id/${resourcePath}`,
    sendRequest: (api, { car }) =>
      api.get(`/cars/${car.id}/${resourcePath}`).query(query),
    expected: { driver: 'allowed' },
  };
}

export const accessCases = [
  {
    route: 'GET /trips',
    sendRequest: (api, { car }) => api.get('/trips').query({ carId: car.id }),
    expected: { driver: 'allowed' },
  },
  {
    route: 'PATCH /trips',
    createFixture: createTripFixture,
    sendRequest: (api, { car, tripId }) =>
      api
        .patch('/trips')
        .send({ carId: car.id, tripIds: [tripId], purpose: 'private' }),
    expected: HIDDEN_TRIP_RESULTS,
  },
  {
    route: 'GET /trips/:id',
    createFixture: createTripFixture,
    sendRequest: (api, { tripId }) => api.get(`/trips/${tripId}`),
    expected: HIDDEN_TRIP_RESULTS,
  },
  {
    route: 'PATCH /trips/:id',
    createFixture: createTripFixture,
    sendRequest: (api, { tripId }) =>
      api.patch(`/trips/${tripId}`).send({ purpose: 'private' }),
    expected: HIDDEN_TRIP_RESULTS,
  },
  createReadCase('current-trip'),
  createReadCase('drivers'),
  createReadCase('statistics'),
  createReadCase('consumption'),
  createReadCase('logbook/totals'),
  createReadCase('logbook', { format: 'csv' }),
  {
    route: 'GET /cars/:id/usage',
    sendRequest: (api, { car }) => api.get(`/cars/${car.id}/usage`),
  },
  {
    route: 'POST /driver-devices',
    sendRequest: (api, { car }) => requestEnrolment({ api }, car),
    expected: { driver: 'allowed' },
  },
  {
    route: 'POST /driver-devices/:id/connections',
    createFixture: createDeviceFixture,
    sendRequest: (api, { device }) =>
      api
        .post(`/driver-devices/${device.id}/connections`)
        .send({ connectedAt: TEST_START_TIME }),
    expected: OWN_DEVICE_RESULTS,
  },
  {
    route: 'DELETE /driver-devices/:id',
    createFixture: createDeviceFixture,
    sendRequest: (api, { device }) =>
      api.delete(`/driver-devices/${device.id}`),
    expected: OWN_DEVICE_RESULTS,
  },
];

export const nonCarRoutes = [
  'GET /driver-devices',
  'GET /me/export',
  'POST /me/export-links',
  'GET /data-export',
];
