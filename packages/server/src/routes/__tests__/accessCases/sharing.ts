import {
  createTestBooking,
  createTestInvite,
  requestBooking,
  requestBookingUpdate,
  requestInvite,
} from '../../../__tests__/support/sharing';

async function createInviteFixture({ owner, car }) {
  return { invite: await createTestInvite(owner, car) };
}

async function createBookingFixture({ owner, car }) {
  return { booking: await createTestBooking(owner, car, '14:00', '15:00') };
}

function requestTransfer(api, { car, driver }) {
  return api.post(`/cars/${car.id}/transfer`).send({ userId: driver.id });
}

async function offerCarToDriver(fixture) {
  await requestTransfer(fixture.owner.api, fixture).expect(204);
}

export const accessCases = [
  {
    route: 'POST /access',
    sendRequest: (api, { car }) => requestInvite({ api }, car),
  },
  {
    route: 'GET /access',
    sendRequest: (api, { car }) => api.get(`/access?carId=${car.id}`),
  },
  {
    route: 'GET /access/:id',
    createFixture: createInviteFixture,
    sendRequest: (api, { invite }) => api.get(`/access/${invite.id}`),
  },
  {
    route: 'PATCH /access/:id',
    createFixture: createInviteFixture,
    sendRequest: (api, { invite }) =>
      api.patch(`/access/${invite.id}`).send({ permissions: ['start'] }),
  },
  {
    route: 'DELETE /access/:id',
    createFixture: createInviteFixture,
    sendRequest: (api, { invite }) => api.delete(`/access/${invite.id}`),
  },
  {
    route: 'POST /access/:id/resend',
    createFixture: createInviteFixture,
    sendRequest: (api, { invite }) => api.post(`/access/${invite.id}/resend`),
  },
  ...['accept', 'decline'].map(answer => ({
    route: `POST /access/:id/${answer}`,
    createFixture: createInviteFixture,
    sendRequest: (api, { invite }) =>
      api.post(`/access/${invite.id}/${answer}`),
    // The invite is addressed to none of the callers.
    expected: {
      revoked: 'notFound',
      expired: 'notFound',
      driver: 'notFound',
      owner: 'notFound',
    },
  })),
  {
    route: 'POST /bookings',
    sendRequest: (api, { owner, car }) =>
      requestBooking({ api }, car, '14:00', '15:00', { userId: owner.id }),
  },
  {
    route: 'GET /bookings',
    sendRequest: (api, { car }) => api.get(`/bookings?carId=${car.id}`),
    expected: { driver: 'allowed' },
  },
  {
    route: 'GET /bookings/:id',
    createFixture: createBookingFixture,
    sendRequest: (api, { booking }) => api.get(`/bookings/${booking.id}`),
    expected: { driver: 'allowed' },
  },
  {
    route: 'PATCH /bookings/:id',
    createFixture: createBookingFixture,
    sendRequest: (api, { booking }) =>
      requestBookingUpdate({ api }, booking.id, { state: 'cancelled' }),
  },
  {
    route: 'GET /cars/:id/sharing',
    sendRequest: (api, { car }) => api.get(`/cars/${car.id}/sharing`),
    expected: { driver: 'allowed' },
  },
  {
    route: 'GET /cars/:id/activity',
    sendRequest: (api, { car }) => api.get(`/cars/${car.id}/activity`),
  },
  { route: 'POST /cars/:id/transfer', sendRequest: requestTransfer },
  {
    route: 'DELETE /cars/:id/transfer',
    createFixture: offerCarToDriver,
    sendRequest: (api, { car }) => api.delete(`/cars/${car.id}/transfer`),
  },
  ...['accept', 'decline'].map(answer => ({
    route: `POST /cars/:id/transfer/${answer}`,
    sendRequest: (api, { car }) =>
      api.post(`/cars/${car.id}/transfer/${answer}`),
    // The car is offered to none of the callers.
    expected: { driver: 'stateConflict', owner: 'stateConflict' },
  })),
];

export const nonCarRoutes = [];
