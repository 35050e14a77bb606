import { normalizeCode } from '@fobless/shared';
import type { Pool } from 'pg';
import { runInTransaction } from '../../db/query';
import { provisionUnit } from '../../services/units/provisioning';
import type {
  UnitCredentials,
  UnitOptions,
} from '../../services/units/provisioning';
import { listSupportedCommands } from './commands/commandTranslation';
import { insertTracker, selectTrackers } from './queries';
import type { TrackerOptions } from './schemas';

/** Provisions a unit that can connect only as the tracker with `options.imei`. */
export function provisionTracker(
  pool: Pool,
  options: UnitOptions & TrackerOptions,
  now: Date
): Promise<UnitCredentials> {
  const { tier, addOns, imei } = options;
  return runInTransaction(pool, async db => {
    const [existingTracker] = await selectTrackers(db, [imei]);
    if (existingTracker) {
      throw new Error(
        `IMEI ${imei} is already provisioned as unit ${existingTracker.serial}`
      );
    }
    // Stored now, because the owner may pair before the tracker first connects.
    const supportedCommands = listSupportedCommands(options);
    const credentials = await provisionUnit(
      db,
      { tier, addOns, protocol: 'teltonika', supportedCommands },
      now
    );
    await insertTracker(db, normalizeCode(credentials.serial), options);
    return credentials;
  });
}
