import { SECOND_MS } from '@fobless/shared';

/** How long a process waits for a peer that may have failed. */
export interface Timeouts {
  /** For a new database connection, or a free one from the pool. */
  databaseConnectionMs: number;
  /** For a statement. PostgreSQL cancels it at the same time. */
  statementMs: number;
  /** PostgreSQL ends a transaction that is idle this long, which frees the locks of a frozen or unreachable process. */
  idleTransactionMs: number;
  /** Between two checks of the LISTEN connection. */
  listenerCheckIntervalMs: number;
  /** For the answer to such a check. */
  listenerCheckMs: number;
  /** Between two pings. A half-open WebSocket is closed after one to two intervals. */
  pingIntervalMs: number;
  /** From a stop signal to the exit. Docker sends SIGKILL after 10 s. */
  shutdownMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = {
  databaseConnectionMs: 10 * SECOND_MS,
  statementMs: 30 * SECOND_MS,
  idleTransactionMs: 10 * SECOND_MS,
  listenerCheckIntervalMs: SECOND_MS,
  listenerCheckMs: 5 * SECOND_MS,
  pingIntervalMs: 30 * SECOND_MS,
  shutdownMs: 8 * SECOND_MS,
};
