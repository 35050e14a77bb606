// Sends each route a request that is valid for an owner, except for one or two values.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import {
  createTestCommand,
  createTestUnit,
  generateTestEmail,
  getTestTime,
  pairTestCar,
  queryTestDatabase,
  server,
  setUpTestServer,
  TEST_CAR_DETAILS,
  TEST_PASSWORD,
} from '../../__tests__/support';
import {
  connectAlertingCar,
  createTestContact,
} from '../../__tests__/support/alerts';
import {
  createTestBooking,
  createTestInvite,
  getTestSlot,
} from '../../__tests__/support/sharing';
import { driveTestTrip, requestEnrolment } from '../../__tests__/support/trips';
import { routes } from '..';

const SEED = 20_270_108;
const RANDOM_RUNS_PER_FIELD = 2;
const REQUEST_PARTS = ['params', 'query', 'body'];
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

/** Values at the limits of PostgreSQL and of JavaScript. */
const GENERAL_EDGE_VALUES = [
  ...[null, true, [], [null], [UNKNOWN_ID, UNKNOWN_ID], {}, { toString: 1 }],
  ...[0, -1, 1e-320, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    '__proto__',
    'with a \0 inside',
    'with a \ud800 inside',
    'x'.repeat(5000),
  ],
  // A time zone that Intl knows and PostgreSQL does not.
  'SystemV/EST5',
];

/** To a field that takes any text, these are all the same. */
const FORMATTED_EDGE_VALUES = [
  ...['1e3', 'NaN', ',', 'XXX', 'https://[', 'a\0@example.com', UNKNOWN_ID],
  ...['1970-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '0000-01-01T00:00:00Z'],
  ...['9999-12-31T23:59:59.999Z', '9999-12-31T23:59:59-23:59'],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '0000-01', '9999-12'],
  Buffer.from(`9999-12-31T23:59:59Z|${UNKNOWN_ID}`).toString('base64url'),
];

const EDGE_VALUES = [...GENERAL_EDGE_VALUES, ...FORMATTED_EDGE_VALUES];

const valueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.jsonValue(),
  fc.string({ unit: 'binary' })
);

setUpTestServer();

/** By the first segment of a path, returns the id of such an entity of the owner. */
const ID_FACTORIES = {
  access: async ({ owner, car }) => (await createTestInvite(owner, car)).id,
  alerts: async pairing => {
    const { reportEvent } = await connectAlertingCar(pairing);
    return (await reportEvent('crash')).id;
  },
  bookings: async ({ owner, car }) =>
    (await createTestBooking(owner, car, '14:00', '15:00')).id,
  commands: async ({ owner, car }) =>
    (await createTestCommand(owner, car, 'lock')).id,
  'driver-devices': async ({ owner, car }) =>
    (await requestEnrolment(owner, car)).body.id,
  trips: ({ car }) => driveTestTrip(car),
};

/** Returns, by field name, the valid values that a schema does not reveal. */
async function createKnownValues({ path }, fixture) {
  const { owner, car } = fixture;
  const { serial, activationCode } = await createTestUnit();
  const id = (await ID_FACTORIES[path.split('/')[1]]?.(fixture)) ?? car.id;
  return {
    ...TEST_CAR_DETAILS,
    ...getTestSlot('16:00', '17:00'),
    id,
    tripIds: [id],
    carId: car.id,
    contactId: (await createTestContact(owner, car)).id,
    serial,
    code: activationCode,
    email: owner.email,
    inviteEmail: generateTestEmail(),
    password: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
    permissions: ['lock'],
    connectedAt: getTestTime('12:00'),
  };
}

function listFields(route) {
  return REQUEST_PARTS.filter(part => route[part]).flatMap(part => {
    const jsonSchema = z.toJSONSchema(route[part], {
      io: 'input',
      unrepresentable: 'any',
    });
    return (jsonSchema.oneOf ?? jsonSchema.anyOf ?? [jsonSchema]).flatMap(
      ({ properties, required = [] }) =>
        Object.entries(properties).map(([name, property]) => ({
          part,
          name,
          isRequired: required.includes(name),
          defaultValue: property.const ?? property.enum?.[0] ?? 'text',
        }))
    );
  });
}

function createInput(fields, knownValues, changes) {
  const input = { params: {}, query: {}, body: {} };
  for (const { part, name, defaultValue } of fields.filter(
    field => field.isRequired
  )) {
    input[part][name] = knownValues[name] ?? defaultValue;
  }
  for (const [{ part, name }, value] of changes) {
    input[part][name] = value;
  }
  return input;
}

function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(text.toWellFormed());
}

async function getResponseStatus(
  { method, path },
  { token },
  { params, query, body }
) {
  const pathname = path.replace(/:(\w+)/g, (_match, name) =>
    encodeUrlValue(params[name])
  );
  const search = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map(item => `${name}=${encodeUrlValue(item)}`)
  );
  const response = await fetch(`${server.url}${pathname}?${search.join('&')}`, {
    method: method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
    },
    body: method === 'get' ? undefined : JSON.stringify(body),
    redirect: 'manual',
  });
  // Rejects if a download fails after its headers.
  await response.arrayBuffer();
  return response.status;
}

/** An edge value that passes validation reaches the database, so each of those is tried. */
function listAcceptedChanges(route, knownValues) {
  const fields = listFields(route);
  return fields.flatMap(field => {
    function isAccepted(value) {
      const input = createInput(fields, knownValues, [[field, value]]);
      return route[field.part].safeParse(input[field.part]).success;
    }
    const values = isAccepted('some plain text')
      ? GENERAL_EDGE_VALUES
      : EDGE_VALUES;
    return values.filter(isAccepted).map(value => [field, value]);
  });
}

describe('malformed input', () => {
  it.each(routes)('never gets a 500 from $method $path', async route => {
    const fixture = await pairTestCar();
    const knownValues = await createKnownValues(route, fixture);
    const fields = [...listFields(route), { part: 'query', name: 'unknown' }];
    const changesArbitrary = fc.array(
      fc.tuple(fc.constantFrom(...fields), valueArbitrary),
      { minLength: 1, maxLength: 2 }
    );
    const examples = listAcceptedChanges(route, knownValues).map(change => [
      [change],
    ]);

    await fc.assert(
      fc.asyncProperty(changesArbitrary, async changes => {
        await queryTestDatabase('DELETE FROM rate_limits');
        const input = createInput(fields, knownValues, changes);

        expect(
          await getResponseStatus(route, fixture.owner, input)
        ).toBeLessThan(500);
      }),
      {
        seed: SEED,
        examples,
        numRuns: examples.length + fields.length * RANDOM_RUNS_PER_FIELD,
      }
    );
  });
});
