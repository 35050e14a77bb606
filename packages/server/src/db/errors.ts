import pg from 'pg';
import { describeError } from '../helpers/runMain';

const DEADLOCK_DETECTED = '40P01';

/** SQLSTATE classes and codes that describe the database's state, not the statement. */
const UNAVAILABLE_CODE_PREFIXES = [
  '08', // Connection exception
  '25006', // Read-only, as a standby is during a failover
  '25P03', // Idle transaction timeout
  '53', // Out of connections, memory or disk
  '57', // Statement timeout, shutdown or startup
  '58', // I/O error
];

/** The operation may succeed later. It may also have committed, with the answer lost. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super(`The database is unavailable: ${describeError(cause)}`, { cause });
  }
}

function isUnavailability(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_CODE_PREFIXES.some(prefix =>
      error.code?.startsWith(prefix)
    );
  }
  // pg reports timeouts and lost connections as plain errors without a code.
  // Its only other errors are those of a value that it cannot convert.
  return !(error instanceof TypeError || error instanceof RangeError);
}

/** Rethrows an error from pg, as a `DatabaseUnavailableError` if that is its cause. */
export function rethrowDatabaseError(error: unknown): never {
  throw isUnavailability(error) ? new DatabaseUnavailableError(error) : error;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}
