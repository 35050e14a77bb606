// Arranges users, units and cars for screen and end-to-end tests, over HTTP.
import { randomBytes } from 'node:crypto';
import type {
  Car,
  CarDetails,
  CarStatus,
  RegisterRequest,
  SignInResult,
  UnitActivation,
  User,
} from '@fobless/shared';
import type { SentMessage } from '../simulator/controlTypes';
import type { TestRecordRequest, TestUnitRequest } from './testApi';
import { TEST_CAR_DETAILS } from './testCarDetails';

const TEST_PASSWORD = 'correct horse battery';

const PRICED_CAR_DETAILS: CarDetails = {
  ...TEST_CAR_DETAILS,
  tankLitres: 50,
  fuelPricePerLitre: 1.65,
  timeZone: 'Europe/Prague',
};

export interface TestUser extends User {
  token: string;
  password: string;
}

interface TestCarRequest extends TestUnitRequest {
  owner?: TestUser;
  details?: Partial<CarDetails>;
}

async function sendJson<Result>(
  method: string,
  url: string,
  body?: object,
  token = ''
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token}`,
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  // The caller names the type that the endpoint documents.
  return JSON.parse(text || 'null') as Result;
}

export class BackendClient {
  constructor(
    readonly serverUrl: string,
    readonly simulatorUrl: string
  ) {}

  /** Calls the server's API as `user`, and rejects unless it succeeds. */
  callApi<Result>(
    user: { token: string } | null,
    method: string,
    path: string,
    body?: object
  ): Promise<Result> {
    return sendJson(method, `${this.serverUrl}${path}`, body, user?.token);
  }

  async createUser({
    isEmailConfirmed = true,
    email = `user-${randomBytes(4).toString('hex')}@example.com`,
    ...fields
  }: Partial<RegisterRequest> & {
    isEmailConfirmed?: boolean;
  } = {}): Promise<TestUser> {
    const request = {
      email,
      password: TEST_PASSWORD,
      displayName: 'Anna Nováková',
      ...fields,
    };
    const { token, user } = await this.callApi<SignInResult>(
      null,
      'POST',
      '/auth/register',
      request
    );
    if (isEmailConfirmed) {
      const code = await this.getMailedCode(email);
      await this.callApi({ token }, 'POST', '/me/email-confirmation/verify', {
        code,
      });
    }
    return { ...user, isEmailConfirmed, token, password: request.password };
  }

  /** Connects a simulated unit, which by default has every command and answers at once. */
  createUnit(request: TestUnitRequest = {}): Promise<UnitActivation> {
    return sendJson('POST', `${this.simulatorUrl}/test/units`, request);
  }

  /** Pairs a new unit for `owner` or a new user, and waits for its first status. */
  async pairCar({
    owner,
    details,
    ...unitRequest
  }: TestCarRequest = {}): Promise<{ owner: TestUser; car: Car }> {
    const user = owner ?? (await this.createUser());
    const { serial, activationCode: code } = await this.createUnit(unitRequest);
    const car = await this.callApi<Car>(user, 'POST', '/cars', {
      serial,
      code,
      ...PRICED_CAR_DETAILS,
      ...details,
    });
    while (!car.status?.updatedAt) {
      car.status = await this.callApi<CarStatus>(
        user,
        'GET',
        `/cars/${car.id}/status`
      );
    }
    return { owner: user, car };
  }

  /** Makes the car's unit send a record with these changes to its status. */
  sendRecord(car: Car, record: TestRecordRequest): Promise<null> {
    return sendJson(
      'POST',
      `${this.simulatorUrl}/test/units/${car.unit.serial}/records`,
      record
    );
  }

  /** Runs one control of the simulator panel. */
  runSimulatorAction(
    car: Car,
    actionName: string,
    parameters: Record<string, string> = {}
  ): Promise<null> {
    return sendJson(
      'POST',
      `${this.simulatorUrl}/actions/${actionName}/${car.unit.serial}`,
      parameters
    );
  }

  /** Sets the clock of the server and its units, relative to the real time. */
  setClockOffset(offsetMs: number): Promise<null> {
    return sendJson('POST', `${this.simulatorUrl}/test/clock`, { offsetMs });
  }

  /** Returns every mail, SMS and push, oldest first. */
  listMessages(): Promise<SentMessage[]> {
    return sendJson('GET', `${this.simulatorUrl}/test/messages`);
  }

  getMailedCode(email: string): Promise<string> {
    return sendJson('GET', `${this.simulatorUrl}/test/mailed-code/${email}`);
  }
}
