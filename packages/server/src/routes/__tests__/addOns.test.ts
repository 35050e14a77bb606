import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createApiClient,
  createTestUnit,
  getError,
  pairTestCar,
  requestCommand,
  server,
  setUpTestServer,
} from '../../__tests__/support';

setUpTestServer();

function createReceipt(addOn = 'siren') {
  return `fake:${addOn}:${randomUUID()}`;
}

async function pairUnit(options) {
  return pairTestCar({
    unit: await createTestUnit({ addOns: [], ...options }),
  });
}

function redeemReceipt({ owner, car }, receipt) {
  return owner.api.post(`/cars/${car.id}/add-ons`).send({ receipt });
}

function replaceVerifier(receiptVerifier) {
  const originalVerifier = server.context.receiptVerifier;
  server.context.receiptVerifier = receiptVerifier;
  onTestFinished(() => {
    server.context.receiptVerifier = originalVerifier;
  });
}

describe('POST /cars/:id/add-ons', () => {
  it('adds the add-on of the receipt to those of the unit', async () => {
    const pairing = await pairUnit({ addOns: ['siren'] });

    const { body } = await redeemReceipt(pairing, createReceipt('climate'));

    expect(body.unit.addOns).toEqual(['climate', 'siren']);
  });

  it("allows the add-on's command afterwards", async () => {
    const pairing = await pairUnit();
    await redeemReceipt(pairing, createReceipt('siren'));

    const response = await requestCommand(pairing.owner, pairing.car, 'siren');

    expect(response.status).toBe(202);
  });

  it('refuses a receipt that the store rejects', async () => {
    const response = await redeemReceipt(await pairUnit(), 'forged');

    expect(getError(response)).toEqual({ status: 400, code: 'receiptInvalid' });
  });

  it('returns 503 when the store does not answer', async () => {
    replaceVerifier({
      verifyReceipt: () => Promise.reject(new Error('ETIMEDOUT')),
    });

    const response = await redeemReceipt(await pairUnit(), createReceipt());

    expect(getError(response)).toEqual({ status: 503, code: 'unavailable' });
  });

  it('accepts a repeated receipt for the same unit', async () => {
    const pairing = await pairUnit();
    const receipt = createReceipt();
    await redeemReceipt(pairing, receipt);

    const { body } = await redeemReceipt(pairing, receipt);

    expect(body.unit.addOns).toEqual(['siren']);
  });

  it('refuses a receipt that activated another unit', async () => {
    const receipt = createReceipt();
    await redeemReceipt(await pairUnit(), receipt);

    const response = await redeemReceipt(await pairUnit(), receipt);

    expect(getError(response)).toEqual({ status: 409, code: 'receiptUsed' });
  });

  it("keeps a receipt used after its unit's car is deleted", async () => {
    const { owner, car } = await pairUnit();
    const receipt = createReceipt();
    await redeemReceipt({ owner, car }, receipt);
    await owner.api.delete(`/cars/${car.id}`).expect(200);

    const response = await redeemReceipt(await pairUnit(), receipt);

    expect(getError(response)).toEqual({ status: 409, code: 'receiptUsed' });
  });

  it('activates one unit when several redeem a receipt at once', async () => {
    const pairings = await Promise.all([pairUnit(), pairUnit(), pairUnit()]);
    const receipt = createReceipt();

    const responses = await Promise.all(
      pairings.map(pairing => redeemReceipt(pairing, receipt))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 409, 409,
    ]);
  });

  describe.each([
    ['tierUnsupported', { tier: 'basic' }],
    ['commandUnsupported', { supportedCommands: ['lock', 'unlock'] }],
    ['stateConflict', { addOns: ['siren'] }],
  ])('%s', (expectedCode, unitOptions) => {
    it(`refuses a unit with ${JSON.stringify(unitOptions)}`, async () => {
      const pairing = await pairUnit(unitOptions);

      const response = await redeemReceipt(pairing, createReceipt());

      expect(getError(response).code).toBe(expectedCode);
    });

    it('leaves the receipt valid for another unit', async () => {
      const receipt = createReceipt();
      await redeemReceipt(await pairUnit(unitOptions), receipt);

      const response = await redeemReceipt(await pairUnit(), receipt);

      expect(response.status).toBe(200);
    });
  });
});

describe('a server without a receipt verifier', () => {
  it('refuses every receipt', async () => {
    replaceVerifier(null);

    const response = await redeemReceipt(await pairUnit(), createReceipt());

    expect(getError(response)).toEqual({ status: 400, code: 'receiptInvalid' });
  });

  it('tells the app not to offer purchases', async () => {
    replaceVerifier(null);

    const { body } = await createApiClient().get('/server-info');

    expect(body.isBillingConfigured).toBe(false);
  });
});
