import { createTestCommand } from '../../../__tests__/support';

export const accessCases = [
  {
    route: 'GET /cars/:id',
    sendRequest: (api, { car }) => api.get(`/cars/${car.id}`),
    expected: { driver: 'allowed' },
  },
  {
    route: 'PATCH /cars/:id',
    sendRequest: (api, { car }) =>
      api.patch(`/cars/${car.id}`).send({ name: 'Renamed' }),
  },
  {
    route: 'DELETE /cars/:id',
    sendRequest: (api, { car }) => api.delete(`/cars/${car.id}`),
  },
  {
    route: 'GET /cars/:id/status',
    sendRequest: (api, { car }) => api.get(`/cars/${car.id}/status`),
    expected: { driver: 'allowed' },
  },
  {
    route: 'POST /cars/:id/commands',
    sendRequest: (api, { car }) =>
      api.post(`/cars/${car.id}/commands`).send({ type: 'unlock' }),
    expected: { driver: 'permissionMissing' },
  },
  {
    route: 'GET /commands/:id',
    createFixture: async ({ owner, car }) => ({
      command: await createTestCommand(owner, car, 'lock'),
    }),
    sendRequest: (api, { command }) => api.get(`/commands/${command.id}`),
  },
  {
    route: 'DELETE /cars/:id/pending-immobilize',
    sendRequest: (api, { car }) =>
      api.delete(`/cars/${car.id}/pending-immobilize`),
  },
];

export const nonCarRoutes = [
  'GET /health',
  'GET /server-info',
  'GET /link/:type',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/magic-link',
  'POST /auth/magic-link/verify',
  'POST /auth/password-reset',
  'POST /auth/password-reset/verify',
  'POST /auth/limited-token',
  'POST /auth/logout',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'POST /me/password',
  'POST /me/email-confirmation',
  'POST /me/email-confirmation/verify',
  'GET /me/sessions',
  'DELETE /me/sessions/:id',
  'GET /me/default-car',
  'POST /units/pair',
  'POST /cars',
  'GET /cars',
];
