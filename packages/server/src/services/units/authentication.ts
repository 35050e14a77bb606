import { timingSafeEqual } from 'node:crypto';
import { typedCodeSchema } from '@fobless/shared';
import type { Context } from '../../context';
import { createBatcher } from '../../helpers/batcher';
import { hashSecret } from '../../helpers/secrets';
import { selectWebSocketUnitKeys } from './queries';

/** Resolves with the unit's id, or with null if the credentials are wrong. */
type UnitAuthenticator = (
  serial: string,
  unitKey: string
) => Promise<string | null>;

/** Looks keys up in batches, because a whole fleet reconnects after a restart. */
export function createUnitAuthenticator({ pool }: Context): UnitAuthenticator {
  const loadKeys = createBatcher(async (serials: string[]) => {
    const keys = await selectWebSocketUnitKeys(pool, serials);
    return new Map(keys.map(key => [key.normalizedSerial, key]));
  });

  return async (serial, unitKey) => {
    const { data: normalizedSerial } = typedCodeSchema.safeParse(serial);
    if (!normalizedSerial) {
      return null;
    }
    const key = (await loadKeys(normalizedSerial)).get(normalizedSerial);
    return key && timingSafeEqual(key.keyHash, hashSecret(unitKey))
      ? key.unitId
      : null;
  };
}
