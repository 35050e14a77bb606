import { parseArgs } from 'node:util';
import type { Pool } from 'pg';
import type { z } from 'zod';
import { databaseConfigSchema } from '../config/config';
import { loadEnvironment, parseEnvironment } from '../config/environment';
import { createLogger } from '../config/logger';
import { applyMigrations } from '../db/migrate';
import { createPool } from '../db/pool';
import { runMain } from '../helpers/runMain';

/** Reads one `--name value` option for each key of `schema`. */
function parseOptions<Schema extends z.ZodObject>(
  schema: Schema
): z.output<Schema> {
  const { values } = parseArgs({
    options: Object.fromEntries(
      Object.keys(schema.shape).map(name => [name, { type: 'string' as const }])
    ),
  });
  const result = schema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `--${String(path[0])}: ${message}`
    );
    throw new Error(problems.join('\n'));
  }
  return result.data;
}

/** Runs an operator's script on the migrated database at DATABASE_URL. */
export function runScript<Schema extends z.ZodObject>(
  optionsSchema: Schema,
  script: (pool: Pool, options: z.output<Schema>) => Promise<void>
): void {
  runMain(async () => {
    const options = parseOptions(optionsSchema);
    const { DATABASE_URL } = parseEnvironment(
      databaseConfigSchema,
      loadEnvironment()
    );
    // Standard output is reserved for the script's result.
    const logger = createLogger('warn', process.stderr);
    await applyMigrations(DATABASE_URL, logger);
    const pool = createPool(DATABASE_URL, logger);
    await script(pool, options);
    await pool.end();
  });
}
