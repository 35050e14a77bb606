// `npm run unit:replace-secret`: gives a unit a new activation code or key.
import { z } from 'zod';
import { runInTransaction } from '../db/query';
import { getLockedUnit } from '../services/units/lockedUnit';
import {
  replaceActivationCode,
  replaceUnitKey,
} from '../services/units/replaceSecrets';
import { defineScript } from './defineScript';

const optionsSchema = z.object({
  serial: z.string('required'),
  secret: z.enum(['activation-code', 'key']),
});

export const replaceSecretScript = defineScript(
  optionsSchema,
  async function* (pool, { serial, secret }) {
    yield await runInTransaction(pool, async db => {
      const unit = await getLockedUnit(db, serial);
      return secret === 'key'
        ? { serial: unit.serial, unitKey: await replaceUnitKey(db, unit) }
        : {
            serial: unit.serial,
            activationCode: await replaceActivationCode(db, unit),
          };
    });
  }
);
