import { createTestCommand } from '../../../__tests__/support';
import {
  connectAlertingCar,
  createTestContact,
} from '../../../__tests__/support/alerts';

async function createAlertFixture(pairedCar) {
  const { reportEvent } = await connectAlertingCar(pairedCar);
  return { alert: await reportEvent('crash') };
}

async function createContactFixture({ owner, car }) {
  const contact = await createTestContact(owner, car);
  return { contactPath: `/cars/${car.id}/emergency-contacts/${contact.id}` };
}

export const accessCases = [
  {
    route: 'GET /alerts',
    sendRequest: (api, { car }) => api.get(`/alerts?carId=${car.id}`),
    expected: { driver: 'allowed' },
  },
  {
    route: 'GET /alerts/:id',
    createFixture: createAlertFixture,
    sendRequest: (api, { alert }) => api.get(`/alerts/${alert.id}`),
    expected: { driver: 'allowed' },
  },
  {
    route: 'POST /alerts/:id/ack',
    createFixture: createAlertFixture,
    sendRequest: (api, { alert }) => api.post(`/alerts/${alert.id}/ack`),
    expected: { driver: 'allowed' },
  },
  {
    route: 'GET /alerts/:id/deliveries',
    createFixture: createAlertFixture,
    sendRequest: (api, { alert }) => api.get(`/alerts/${alert.id}/deliveries`),
  },
  {
    route: 'GET /cars/:id/emergency-contacts',
    sendRequest: (api, { car }) =>
      api.get(`/cars/${car.id}/emergency-contacts`),
  },
  {
    route: 'POST /cars/:id/emergency-contacts',
    sendRequest: (api, { car }) =>
      api
        .post(`/cars/${car.id}/emergency-contacts`)
        .send({ label: 'Mum', email: 'mum@example.com' }),
  },
  {
    route: 'PATCH /cars/:id/emergency-contacts/:contactId',
    createFixture: createContactFixture,
    sendRequest: (api, { contactPath }) =>
      api.patch(contactPath).send({ label: 'Dad' }),
  },
  {
    route: 'DELETE /cars/:id/emergency-contacts/:contactId',
    createFixture: createContactFixture,
    sendRequest: (api, { contactPath }) => api.delete(contactPath),
  },
  {
    route: 'POST /cars/:id/emergency-contacts/:contactId/test',
    createFixture: createContactFixture,
    sendRequest: (api, { contactPath }) => api.post(`${contactPath}/test`),
  },
  {
    route: 'POST /commands/:id/notify',
    createFixture: async ({ owner, car }) => ({
      command: await createTestCommand(owner, car, 'hazards'),
    }),
    sendRequest: (api, { command }) =>
      api.post(`/commands/${command.id}/notify`),
  },
];

export const nonCarRoutes = [
  'PUT /me/push-registration',
  'DELETE /me/push-registration',
  'GET /me/notification-settings',
  'PUT /me/notification-settings',
];
