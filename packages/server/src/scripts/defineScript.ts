import { parseArgs } from 'node:util';
import type { Pool } from 'pg';
import type { z } from 'zod';
import { databaseConfigSchema } from '../config/config';
import { parseEnvironment } from '../config/environment';
import type { Environment } from '../config/environment';
import { createLogger } from '../config/logger';
import { applyMigrations } from '../db/migrate';
import { createPool } from '../db/pool';

/** Takes the command-line arguments, and yields each result once it is stored. */
type Script = (
  args: string[],
  environment: Environment
) => AsyncIterable<object>;

/** Reads one `--name value` option for each key of `schema`. */
function parseOptions<Schema extends z.ZodObject>(
  schema: Schema,
  args: string[]
): z.output<Schema> {
  const { values, tokens } = parseArgs({
    args,
    tokens: true,
    options: Object.fromEntries(
      Object.keys(schema.shape).map(name => [name, { type: 'string' as const }])
    ),
  });
  // parseArgs keeps only the last value of a repeated option.
  const names = tokens.flatMap(token =>
    token.kind === 'option' ? token.name : []
  );
  const repeatedName = names.find((name, index) => names.indexOf(name) < index);
  if (repeatedName) {
    throw new Error(`--${repeatedName}: must be given once`);
  }
  const result = schema.safeParse(values);
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `--${String(path[0])}: ${message}`
    );
    throw new Error(problems.join('\n'));
  }
  return result.data;
}

/** Returns an operator's script, which runs on the migrated database at DATABASE_URL. */
export function defineScript<Schema extends z.ZodObject>(
  optionsSchema: Schema,
  generateResults: (
    pool: Pool,
    options: z.output<Schema>
  ) => AsyncIterable<object>
): Script {
  return async function* (args, environment) {
    const options = parseOptions(optionsSchema, args);
    const { DATABASE_URL } = parseEnvironment(
      databaseConfigSchema,
      environment
    );
    // Standard output is reserved for the script's results.
    const logger = createLogger('warn', process.stderr);
    await applyMigrations(DATABASE_URL, logger);
    const pool = createPool(DATABASE_URL, logger);
    try {
      yield* generateResults(pool, options);
    } finally {
      await pool.end();
    }
  };
}
