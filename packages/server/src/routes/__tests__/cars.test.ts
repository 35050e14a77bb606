import { carSchema } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestUnit,
  createTestUser,
  getError,
  getTestStatus,
  getTestTime,
  pairTestCar,
  requestPairing,
  server,
  setUpTestServer,
} from '../../__tests__/support';

setUpTestServer();

function requestValidation(user, serial, code) {
  return user.api.post('/units/pair').send({ serial, code });
}

describe('POST /units/pair', () => {
  it('accepts serial and code in any case, with spaces for dashes', async () => {
    const { serial, activationCode } = await createTestUnit({
      tier: 'standard',
      addOns: ['siren'],
    });

    const response = await requestValidation(
      await createTestUser(),
      ` ${serial.toLowerCase().replaceAll('-', '')}`,
      activationCode.toLowerCase().replaceAll('-', ' ')
    );

    expect(response.body).toMatchObject({
      tier: 'standard',
      addOns: ['siren'],
    });
  });

  it('does not use the code up', async () => {
    const [user, unit] = [await createTestUser(), await createTestUnit()];
    await requestValidation(user, unit.serial, unit.activationCode).expect(200);

    expect((await requestPairing(user, unit)).status).toBe(201);
  });

  it('refuses the code of a paired unit', async () => {
    const { owner, unit } = await pairTestCar();

    const response = await requestValidation(
      owner,
      unit.serial,
      unit.activationCode
    );

    expect(getError(response)).toEqual({
      status: 400,
      code: 'pairingInvalid',
      fields: { code: 'pairingInvalid' },
    });
  });

  it('returns 429 after 10 failures', async () => {
    const [user, unit] = [await createTestUser(), await createTestUnit()];
    for (let count = 0; count < 10; count += 1) {
      await requestValidation(user, unit.serial, 'WRONG').expect(400);
    }

    expect((await requestPairing(user, unit)).status).toBe(429);
  });
});

describe('POST /cars', () => {
  it('returns a car that matches the published schema', async () => {
    const { car } = await pairTestCar();

    expect(carSchema.parse(car)).toEqual(car);
  });

  it('gives a unit to one of two simultaneous requests', async () => {
    const unit = await createTestUnit();
    const users = [await createTestUser(), await createTestUser()];

    const responses = await Promise.all(
      users.map(user => requestPairing(user, unit))
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      201, 400,
    ]);
  });

  it('reads numbers with a decimal comma', async () => {
    const { car } = await pairTestCar({
      tankLitres: '52,5',
      fuelPricePerLitre: '1,659',
    });

    expect(car).toMatchObject({ tankLitres: 52.5, fuelPricePerLitre: 1.659 });
  });

  it('stores SQL and markup in a name as text', async () => {
    const name = "<b>'); DROP TABLE cars; --";

    expect((await pairTestCar({ name })).car.name).toBe(name);
  });

  it.each([
    [{ name: '  ' }, { name: 'required' }],
    [{ year: 22 }, { year: 'invalidYear' }],
    [{ fuelType: 'steam' }, { fuelType: 'invalid' }],
    [{ tankLitres: 'fifty' }, { tankLitres: 'invalidNumber' }],
    [{ fuelPricePerLitre: -1 }, { fuelPricePerLitre: 'outOfRange' }],
    [{ currency: '€' }, { currency: 'invalidCurrency' }],
    [{ timeZone: 'Europe/Atlantis' }, { timeZone: 'invalidTimeZone' }],
  ])(
    'names the invalid field of %j and keeps the code valid',
    async (details, fields) => {
      const [user, unit] = [await createTestUser(), await createTestUnit()];

      const response = await requestPairing(user, unit, details);

      expect(getError(response)).toEqual({
        status: 400,
        code: 'invalidInput',
        fields,
      });
      await requestPairing(user, unit).expect(201);
    }
  );

  it('refuses to require a start permit on a Basic unit', async () => {
    const unit = await createTestUnit({ tier: 'basic' });

    const response = await requestPairing(await createTestUser(), unit, {
      isStartPermitRequired: true,
    });

    expect(getError(response).code).toBe('tierUnsupported');
  });
});

describe('GET /cars', () => {
  it("lists only the user's cars", async () => {
    const { owner, car } = await pairTestCar();
    await pairTestCar();

    expect((await owner.api.get('/cars')).body).toEqual({
      items: [car],
      nextCursor: null,
    });
  });

  it('continues from a cursor', async () => {
    const { owner } = await pairTestCar({ name: 'First' });
    server.clock.advanceBy(1);
    await pairTestCar({ owner, name: 'Second' });
    const { body: firstPage } = await owner.api.get('/cars?limit=1');

    const { body } = await owner.api.get(
      `/cars?limit=1&cursor=${firstPage.nextCursor}`
    );

    expect(body).toMatchObject({
      items: [{ name: 'Second' }],
      nextCursor: null,
    });
  });

  it.each([
    ['limit=201', { limit: 'outOfRange' }],
    ['cursor=garbage', { cursor: 'invalid' }],
  ])('refuses %s', async (query, fields) => {
    const user = await createTestUser();

    expect(getError(await user.api.get(`/cars?${query}`)).fields).toEqual(
      fields
    );
  });
});

describe('PATCH /cars/:id', () => {
  it('changes only the given fields', async () => {
    const { owner, car } = await pairTestCar({
      tankLitres: 50,
      fuelPricePerLitre: 1.65,
    });
    await owner.api
      .patch(`/cars/${car.id}`)
      .send({ name: 'Family car', tankLitres: null })
      .expect(200);

    const { body } = await owner.api.get(`/cars/${car.id}`);

    expect(body).toEqual({ ...car, name: 'Family car', tankLitres: null });
  });

  it('sends a changed start permit setting to the unit', async () => {
    const { owner, unit, car } = await pairTestCar();
    const connection = await connectTestUnit(unit);

    await owner.api
      .patch(`/cars/${car.id}`)
      .send({ isStartPermitRequired: true });

    expect(await connection.waitForMessage('config')).toEqual({
      type: 'config',
      isStartPermitRequired: true,
    });
  });
});

describe('DELETE /cars/:id', () => {
  async function deleteAndPairAgain({ owner, car }) {
    const { body: unit } = await owner.api
      .delete(`/cars/${car.id}`)
      .expect(200);
    return pairTestCar({ unit });
  }

  it('gives a new code that pairs the unit again', async () => {
    const first = await pairTestCar();

    const second = await deleteAndPairAgain(first);

    expect(second.car.unitId).toBe(first.car.unitId);
  });

  it("gives the next car none of the deleted car's position", async () => {
    const first = await pairTestCar();
    await (
      await connectTestUnit(first.unit)
    ).storeRecord({ lat: 50.08, lon: 14.42 });

    const second = await deleteAndPairAgain(first);

    expect(second.car.status.lat).toBeNull();
  });

  it('drops a record from before the deletion that arrives before the next pairing', async () => {
    const { owner, unit, car } = await pairTestCar();
    const { body: activation } = await owner.api.delete(`/cars/${car.id}`);
    const connection = await connectTestUnit(unit);

    await connection.storeRecord(
      { lat: 50.08, lon: 14.42 },
      { recordedAt: getTestTime('11:59') }
    );

    const second = await pairTestCar({ unit: activation });
    expect(second.car.status.lat).toBeNull();
  });

  it('acknowledges and drops a late record from before the deletion', async () => {
    const first = await pairTestCar();
    const { owner, car } = await deleteAndPairAgain(first);
    const connection = await connectTestUnit(first.unit);

    await connection.storeRecord(
      { lat: 50.08, lon: 14.42 },
      { recordedAt: getTestTime('11:59') }
    );

    expect((await getTestStatus(owner, car)).updatedAt).toBeNull();
  });
});
