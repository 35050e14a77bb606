// `npm run unit:add-ons`: activates and deactivates a unit's add-ons, and
// prints the result as one JSON line.
import { z } from 'zod';
import { runInTransaction } from '../db/query';
import { changeAddOns, getLockedUnit } from '../services/addOns/changeAddOns';
import { addOnListOptionSchema } from './options';
import { runScript } from './runScript';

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

runScript(optionsSchema, async (pool, { serial, ...changes }) => {
  const result = await runInTransaction(pool, async db => {
    const unit = await getLockedUnit(db, serial);
    const addOns = await changeAddOns(db, unit, changes);
    return { serial: unit.serial, tier: unit.tier, addOns };
  });
  console.log(JSON.stringify(result));
});
