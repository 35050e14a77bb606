import { SECOND_MS } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  createTestDriver,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import { createTestInvite } from '../../__tests__/support/sharing';

setUpTestServer();

async function getDefaultCarName(user) {
  return (await user.api.get('/me/default-car').expect(200)).body.name;
}

/** Returns a driver of the car Shared, who has then paired the car Own. */
async function setUpTwoCars() {
  const { owner, car: sharedCar } = await pairTestCar({ name: 'Shared' });
  const driver = await createTestDriver(sharedCar);
  server.clock.advanceBy(SECOND_MS);
  const { car: ownCar } = await pairTestCar({ owner: driver, name: 'Own' });
  server.clock.advanceBy(SECOND_MS);
  return { owner, driver, carsByName: { Shared: sharedCar, Own: ownCar } };
}

async function transferCar(owner, car, driver) {
  const path = `/cars/${car.id}/transfer`;
  await owner.api.post(path).send({ userId: driver.id }).expect(204);
  await driver.api.post(`${path}/accept`).expect(200);
}

describe('the default car', () => {
  it('stays when the user accepts an invite to an older car', async () => {
    const { owner, car: olderCar } = await pairTestCar({ name: 'Shared' });
    server.clock.advanceBy(SECOND_MS);
    const { owner: user } = await pairTestCar({ name: 'Own' });
    const invite = await createTestInvite(owner, olderCar, {
      inviteEmail: user.email,
    });
    server.clock.advanceBy(SECOND_MS);

    await user.api.post(`/access/${invite.id}/accept`).expect(200);

    expect(await getDefaultCarName(user)).toBe('Own');
  });

  it.each([
    [null, 'Shared'],
    ['Shared', 'Shared'],
    ['Own', 'Own'],
  ])(
    'with the choice %s is still %s after a transfer to the user',
    async (chosenName, expectedName) => {
      const { owner, driver, carsByName } = await setUpTwoCars();
      const defaultCarId = chosenName && carsByName[chosenName].id;
      await driver.api.patch('/me').send({ defaultCarId }).expect(200);

      await transferCar(owner, carsByName.Shared, driver);

      expect(await getDefaultCarName(driver)).toBe(expectedName);
    }
  );
});
