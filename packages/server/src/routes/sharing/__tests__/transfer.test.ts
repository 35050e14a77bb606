import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestCommand,
  createTestDriver,
  getError,
  pairTestCar,
  setUpTestServer,
} from '../../../__tests__/support';
import {
  createTestBooking,
  createTestRenter,
  listItems,
} from '../../../__tests__/support/sharing';

setUpTestServer();

function requestOffer(owner, car, user) {
  return owner.api.post(`/cars/${car.id}/transfer`).send({ userId: user.id });
}

function requestAcceptance(user, car) {
  return user.api.post(`/cars/${car.id}/transfer/accept`);
}

async function setUpOffer() {
  const { owner, unit, car } = await pairTestCar();
  const driver = await createTestDriver(car);
  await requestOffer(owner, car, driver).expect(204);
  return { owner, unit, car, driver };
}

describe('an offer to transfer a car', () => {
  it("shows in the driver's car list", async () => {
    const { driver } = await setUpOffer();

    const [car] = await listItems(driver, '/cars');

    expect(car.access).toMatchObject({
      role: 'driver',
      transferOfferedAt: '2027-01-08T12:00:00.000Z',
    });
  });

  it('cannot go to a renter', async () => {
    const { owner, car } = await pairTestCar();
    const renter = await createTestRenter(owner, car, '12:00', '16:00');

    const response = await requestOffer(owner, car, renter);

    expect(getError(response).fields).toEqual({ userId: 'invalid' });
  });

  it('ends when the owner cancels it', async () => {
    const { owner, car, driver } = await setUpOffer();

    await owner.api.delete(`/cars/${car.id}/transfer`).expect(204);

    await requestAcceptance(driver, car).expect(409);
  });

  it('ends when the driver declines it', async () => {
    const { car, driver } = await setUpOffer();

    await driver.api.post(`/cars/${car.id}/transfer/decline`).expect(204);

    await requestAcceptance(driver, car).expect(409);
  });

  it('ends when the car is offered to another driver', async () => {
    const { owner, car, driver } = await setUpOffer();

    await requestOffer(owner, car, await createTestDriver(car)).expect(204);

    await requestAcceptance(driver, car).expect(409);
  });

  it("ends with the driver's access", async () => {
    const { owner, car, driver } = await setUpOffer();

    await owner.api.delete(`/access/${driver.accessId}`).expect(204);

    await requestAcceptance(driver, car).expect(403);
  });
});

describe('an accepted transfer', () => {
  it('makes the driver the owner of a car with the same unit and details', async () => {
    const { car, driver } = await setUpOffer();

    const { body } = await requestAcceptance(driver, car);

    expect(body).toMatchObject({
      ownerId: driver.id,
      unitId: car.unitId,
      plate: '4AX 2291',
    });
  });

  it('passes on no access, booking or activity', async () => {
    const { owner, car, driver } = await setUpOffer();
    await createTestBooking(owner, car, '14:00', '15:00');

    const { id: carId } = (await requestAcceptance(driver, car)).body;

    expect(await listItems(driver, '/access', { carId })).toMatchObject([
      { userId: driver.id },
    ]);
    expect(await listItems(driver, '/bookings', { carId })).toEqual([]);
    expect(await listItems(driver, `/cars/${carId}/activity`)).toEqual([]);
  });

  it("sends the new owner's commands over the unit's open connection", async () => {
    const { unit, car, driver } = await setUpOffer();
    const connection = await connectTestUnit(unit);
    const { body: newCar } = await requestAcceptance(driver, car);

    await createTestCommand(driver, newCar, 'lock');

    expect((await connection.waitForMessage('command')).commandType).toBe(
      'lock'
    );
  });

  it('lets the former owner delete their account', async () => {
    const { owner, car, driver } = await setUpOffer();
    await owner.api.delete('/me').expect(409);

    await requestAcceptance(driver, car).expect(200);

    await owner.api.delete('/me').expect(204);
  });
});
