// `npm run unit:add-ons`: activates and deactivates a unit's add-ons.
import { z } from 'zod';
import { runInTransaction } from '../db/query';
import { changeAddOns } from '../services/addOns/changeAddOns';
import { getLockedUnit } from '../services/units/lockedUnit';
import { defineScript } from './defineScript';
import { addOnListOptionSchema } from './options';

const optionsSchema = z
  .object({
    serial: z.string('required'),
    activate: addOnListOptionSchema,
    deactivate: addOnListOptionSchema,
  })
  .refine(
    ({ activate, deactivate }) =>
      !deactivate.some(addOn => activate.includes(addOn)),
    { path: ['deactivate'], error: 'must not repeat an add-on of --activate' }
  );

export const changeAddOnsScript = defineScript(
  optionsSchema,
  async function* (pool, { serial, ...changes }) {
    yield await runInTransaction(pool, async db => {
      const unit = await getLockedUnit(db, serial);
      const addOns = await changeAddOns(db, unit, changes);
      return { serial: unit.serial, tier: unit.tier, addOns };
    });
  }
);
