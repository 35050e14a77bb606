// Activation codes, which let a user pair a unit once.
import { HOUR_MS, normalizeCode } from '@fobless/shared';
import type { PairUnitRequest, UnitCapabilities } from '@fobless/shared';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/ApiError';
import { generateCode, hashSecret } from '../../helpers/secrets';
import type { RateLimit } from '../rateLimiter';
import { selectUnpairedUnit } from './queries';
import type { UnpairedUnit } from './queries';

const CODE_GROUP_COUNT = 3;

const PAIRING_FAILURES_PER_USER: RateLimit = {
  name: 'pairingFailures',
  maxCount: 10,
  windowMs: HOUR_MS,
};

export function generateActivationCode(): {
  activationCode: string;
  activationCodeHash: Buffer;
} {
  const activationCode = generateCode(CODE_GROUP_COUNT);
  return {
    activationCode,
    activationCodeHash: hashSecret(normalizeCode(activationCode)),
  };
}

/** One error for every cause, so that it does not reveal which serials exist. */
export function createPairingError(): ApiError {
  return new ApiError(
    'pairingInvalid',
    'serial and code do not match an unpaired unit',
    {
      fields: { code: 'pairingInvalid' },
    }
  );
}

export function getUnpairedUnit(
  { pool, rateLimiter }: Context,
  userId: string,
  { serial, code }: PairUnitRequest
): Promise<UnpairedUnit> {
  return rateLimiter.countFailure(
    PAIRING_FAILURES_PER_USER,
    userId,
    async () => {
      const unit = await selectUnpairedUnit(pool, serial, hashSecret(code));
      if (!unit) {
        throw createPairingError();
      }
      return unit;
    }
  );
}

/** Checks a serial and code without using the code up. */
export async function validatePairing(
  context: Context,
  userId: string,
  request: PairUnitRequest
): Promise<UnitCapabilities> {
  const { id, ...capabilities } = await getUnpairedUnit(
    context,
    userId,
    request
  );
  return capabilities;
}
