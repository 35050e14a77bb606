import { queryTestDatabase } from '../../../__tests__/support';

export const accessCases = [
  {
    route: 'POST /cars/:id/add-ons',
    async createFixture({ car }) {
      await queryTestDatabase("UPDATE units SET add_ons = '{}' WHERE id = $1", [
        car.unitId,
      ]);
      return { receipt: `fake:siren:${car.id}` };
    },
    sendRequest: (api, { car, receipt }) =>
      api.post(`/cars/${car.id}/add-ons`).send({ receipt }),
  },
];

export const nonCarRoutes = [];
