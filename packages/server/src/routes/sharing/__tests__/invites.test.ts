import {
  COMMAND_TYPES,
  getCommandRefusal,
  isCommandOffered,
} from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  connectTestUnit,
  createTestUser,
  generateTestEmail,
  getError,
  getTestTime,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../../__tests__/support';
import { waitForDeliveries } from '../../../__tests__/support/push';
import {
  createTestInvite,
  listItems,
  requestInvite,
} from '../../../__tests__/support/sharing';

setUpTestServer();

/** Returns Anna's car with an open invite to `invitee`, a new user. */
async function setUpInvite(inviteFields = {}, inviteeFields = {}) {
  const owner = await createTestUser({ displayName: 'Anna' });
  const { unit, car } = await pairTestCar({ owner });
  const invitee = await createTestUser(inviteeFields);
  const invite = await createTestInvite(owner, car, {
    inviteEmail: invitee.email,
    ...inviteFields,
  });
  return { owner, unit, car, invitee, invite };
}

describe('POST /access', () => {
  it('shows the invitee who invited them to which car', async () => {
    const { invitee } = await setUpInvite();

    expect(await listItems(invitee, '/access')).toMatchObject([
      {
        state: 'invited',
        carName: 'Octavia',
        owner: { displayName: 'Anna' },
        permissions: ['lock'],
      },
    ]);
  });

  it('reaches someone who registers later, in any letter case', async () => {
    const { owner, car } = await pairTestCar();
    const email = generateTestEmail();
    await createTestInvite(owner, car, {
      inviteEmail: ` ${email.toUpperCase()} `,
    });
    await waitForDeliveries(car);

    const invitee = await createTestUser({ email });

    expect(await listItems(invitee, '/access')).toMatchObject([
      { carId: car.id },
    ]);
  });

  it.each([
    [
      { validFrom: getTestTime('15:00'), validTo: getTestTime('14:00') },
      { validTo: 'endBeforeStart' },
    ],
    [{ validTo: getTestTime('11:00') }, { validTo: 'inPast' }],
    [{ role: 'renter' }, { validFrom: 'required', validTo: 'required' }],
    [{ role: 'owner' }, { role: 'invalid' }],
    [{ permissions: ['fly'] }, { 'permissions.0': 'invalid' }],
    [{ permissions: 7 }, { permissions: 'invalid' }],
    [{ validFrom: 'tomorrow' }, { validFrom: 'invalidTime' }],
  ])('rejects %j with %j', async (inviteFields, fields) => {
    const { owner, car } = await pairTestCar();

    const response = await requestInvite(owner, car, inviteFields);

    expect(getError(response)).toEqual({
      status: 400,
      code: 'invalidInput',
      fields,
    });
  });

  it("rejects the owner's own address", async () => {
    const { owner, car } = await pairTestCar();

    const response = await requestInvite(owner, car, {
      inviteEmail: owner.email,
    });

    expect(getError(response).fields).toEqual({ inviteEmail: 'selfInvite' });
  });

  it("rejects the owner's own address after they corrected it", async () => {
    const owner = await createTestUser({ isEmailConfirmed: false });
    const { car } = await pairTestCar({ owner });
    const email = generateTestEmail();
    await owner.api.patch('/me').send({ email }).expect(200);

    const response = await requestInvite(owner, car, { inviteEmail: email });

    expect(getError(response).fields).toEqual({ inviteEmail: 'selfInvite' });
  });

  it('returns 409 for a repeated invite', async () => {
    const { owner, car, invitee } = await setUpInvite();

    const response = await requestInvite(owner, car, {
      inviteEmail: invitee.email,
    });

    expect(getError(response)).toEqual({
      status: 409,
      code: 'alreadyInvited',
      fields: { inviteEmail: 'alreadyInvited' },
    });
  });

  it('invites someone again after they declined', async () => {
    const { owner, car, invitee, invite } = await setUpInvite();
    await invitee.api.post(`/access/${invite.id}/decline`).expect(204);

    const response = await requestInvite(owner, car, {
      inviteEmail: invitee.email,
    });

    expect(response.status).toBe(201);
  });

  it('returns 429 for the 31st invite in an hour', async () => {
    const { owner, car } = await pairTestCar();
    for (let index = 0; index < 30; index++) {
      await createTestInvite(owner, car);
    }

    expect((await requestInvite(owner, car)).status).toBe(429);
  });
});

describe('an unconfirmed user', () => {
  it('sees no invite', async () => {
    const { invitee } = await setUpInvite({}, { isEmailConfirmed: false });

    expect(await listItems(invitee, '/access')).toEqual([]);
  });

  it.each(['accept', 'decline'])('cannot %s an invite', async answer => {
    const { invitee, invite } = await setUpInvite(
      {},
      { isEmailConfirmed: false }
    );

    const response = await invitee.api.post(`/access/${invite.id}/${answer}`);

    expect(getError(response)).toEqual({
      status: 403,
      code: 'emailUnconfirmed',
    });
  });
});

describe('POST /access/:id/accept', () => {
  it('enables only lock and unlock for a driver with the lock permission', async () => {
    const { invitee, invite } = await setUpInvite({ permissions: ['lock'] });

    await invitee.api.post(`/access/${invite.id}/accept`).expect(200);

    const [car] = await listItems(invitee, '/cars');
    expect(COMMAND_TYPES.filter(type => !getCommandRefusal(car, type))).toEqual(
      ['lock', 'unlock']
    );
  });

  it('offers the release of an immobilized car to the owner and not to the driver', async () => {
    const { owner, unit, invitee, invite } = await setUpInvite();
    await (await connectTestUnit(unit)).storeRecord({ immobilized: true });

    await invitee.api.post(`/access/${invite.id}/accept`).expect(200);

    const [ownerCar] = await listItems(owner, '/cars');
    const [driverCar] = await listItems(invitee, '/cars');
    expect(isCommandOffered(ownerCar, 'release')).toBe(true);
    expect(isCommandOffered(driverCar, 'release')).toBe(false);
  });

  it('keeps the first acceptance time on a repeat', async () => {
    const { invitee, invite } = await setUpInvite();
    await invitee.api.post(`/access/${invite.id}/accept`).expect(200);
    server.clock.setTime(getTestTime('13:00'));

    const { body } = await invitee.api.post(`/access/${invite.id}/accept`);

    expect(body.acceptedAt).toBe('2027-01-08T12:00:00.000Z');
  });

  it('refuses a revoked invite', async () => {
    const { owner, invitee, invite } = await setUpInvite();
    await owner.api.delete(`/access/${invite.id}`).expect(204);

    const response = await invitee.api.post(`/access/${invite.id}/accept`);

    expect(getError(response)).toEqual({ status: 403, code: 'accessRevoked' });
  });

  it('refuses an expired invite', async () => {
    const { invitee, invite } = await setUpInvite({
      validTo: getTestTime('13:00'),
    });
    server.clock.setTime(getTestTime('13:00'));

    const response = await invitee.api.post(`/access/${invite.id}/accept`);

    expect(getError(response)).toEqual({ status: 403, code: 'accessExpired' });
  });
});

describe('POST /access/:id/resend', () => {
  it('updates the time sent', async () => {
    const { owner, invite } = await setUpInvite();
    server.clock.setTime(getTestTime('13:00'));

    const { body } = await owner.api.post(`/access/${invite.id}/resend`);

    expect(body.inviteSentAt).toBe('2027-01-08T13:00:00.000Z');
  });

  it('returns 429 for the fourth resend in an hour', async () => {
    const { owner, invite } = await setUpInvite();
    for (let index = 0; index < 3; index++) {
      await owner.api.post(`/access/${invite.id}/resend`).expect(200);
    }

    await owner.api.post(`/access/${invite.id}/resend`).expect(429);
  });

  it('returns 409 for an accepted invite', async () => {
    const { owner, invitee, invite } = await setUpInvite();
    await invitee.api.post(`/access/${invite.id}/accept`).expect(200);

    await owner.api.post(`/access/${invite.id}/resend`).expect(409);
  });
});
