import { describe, expect, it } from 'vitest';
import {
  createTestUser,
  getError,
  pairTestCar,
  server,
  setUpTestServer,
} from '../../__tests__/support';
import {
  createTestContact,
  requestContactCreation,
} from '../../__tests__/support/alerts';
import { replaceSenders } from '../../__tests__/support/push';

setUpTestServer();

function getContactPath({ carId, id }) {
  return `/cars/${carId}/emergency-contacts/${id}`;
}

describe('POST /cars/:id/emergency-contacts', () => {
  it("stores a national number in E.164, with the owner's language", async () => {
    const { owner, car } = await pairTestCar({
      owner: await createTestUser({ locale: 'cs' }),
    });

    const contact = await createTestContact(owner, car, {
      phone: '601 123 456',
      region: 'cz',
      email: '',
    });

    expect(contact).toMatchObject({
      label: 'Mum',
      phone: '+420601123456',
      email: null,
      locale: 'cs',
    });
  });

  it.each([
    [{ phone: ' ', email: '' }, { email: 'phoneOrEmailRequired' }],
    [{ phone: '601 123 456' }, { phone: 'invalidPhone' }],
    [{ email: 'mum@' }, { email: 'invalidEmail' }],
    [{ label: ' ', email: 'mum@example.com' }, { label: 'required' }],
  ])('refuses %j with %j', async (fields, expectedErrors) => {
    const { owner, car } = await pairTestCar();

    const response = await requestContactCreation(owner, car, fields);

    expect(getError(response).fields).toEqual(expectedErrors);
  });

  it('asks for an email if SMS is not configured', async () => {
    const { owner, car } = await pairTestCar();
    replaceSenders({ smsSender: null });

    const response = await requestContactCreation(owner, car, {
      phone: '+420601123456',
    });

    expect(getError(response).fields).toEqual({ email: 'smsUnavailable' });
  });

  it('accepts 10 of 11 simultaneous contacts', async () => {
    const { owner, car } = await pairTestCar();

    const responses = await Promise.all(
      Array.from({ length: 11 }, () =>
        requestContactCreation(owner, car, { email: 'mum@example.com' })
      )
    );

    expect(responses.filter(({ ok }) => !ok).map(getError)).toEqual([
      { status: 409, code: 'limitReached' },
    ]);
  });
});

describe('an existing emergency contact', () => {
  it('keeps the fields that a change leaves out', async () => {
    const { owner, car } = await pairTestCar();
    const contact = await createTestContact(owner, car, {
      phone: '+420601123456',
    });

    const { body } = await owner.api
      .patch(getContactPath(contact))
      .send({ label: 'Dad' });

    expect(body).toEqual({ ...contact, label: 'Dad' });
  });

  it('cannot lose its only address', async () => {
    const { owner, car } = await pairTestCar();
    const contact = await createTestContact(owner, car);

    const response = await owner.api
      .patch(getContactPath(contact))
      .send({ email: null });

    expect(getError(response).fields).toEqual({
      email: 'phoneOrEmailRequired',
    });
  });

  it('leaves the list when it is deleted', async () => {
    const { owner, car } = await pairTestCar();
    const deletedContact = await createTestContact(owner, car);
    const otherContact = await createTestContact(owner, car);

    await owner.api.delete(getContactPath(deletedContact)).expect(204);

    const { body } = await owner.api.get(`/cars/${car.id}/emergency-contacts`);
    expect(body.items).toEqual([otherContact]);
  });

  it("is not found through another owner's car", async () => {
    const { owner, car } = await pairTestCar();
    const { id } = await createTestContact(owner, car);
    const other = await pairTestCar();

    await other.owner.api
      .delete(getContactPath({ carId: other.car.id, id }))
      .expect(404);
  });
});

describe('a test message', () => {
  it('says that it is not an emergency', async () => {
    const { owner, car } = await pairTestCar();
    const contact = await createTestContact(owner, car);

    await owner.api.post(`${getContactPath(contact)}/test`).expect(200);

    expect(server.outbox.listMessages('mail', contact.email)).toMatchObject([
      { title: 'Fobless test, not an emergency' },
    ]);
  });

  it('reports the outcome for each address', async () => {
    const { owner, car } = await pairTestCar();
    const contact = await createTestContact(owner, car, {
      phone: '+420601123456',
      email: 'mum@example.com',
    });
    replaceSenders({
      smsSender: { sendSms: () => Promise.reject(new Error('ECONNREFUSED')) },
    });

    const { body } = await owner.api.post(`${getContactPath(contact)}/test`);

    expect(body.attempts).toEqual([
      { channel: 'sms', address: '+420601123456', failure: 'unavailable' },
      { channel: 'mail', address: 'mum@example.com', failure: null },
    ]);
  });

  it('is refused after 10 in an hour', async () => {
    const { owner, car } = await pairTestCar();
    const path = `${getContactPath(await createTestContact(owner, car))}/test`;
    await Promise.all(
      Array.from({ length: 10 }, () => owner.api.post(path).expect(200))
    );

    await owner.api.post(path).expect(429);
  });
});
