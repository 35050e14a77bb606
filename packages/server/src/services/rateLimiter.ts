// Rate limits that hold across processes, counted in PostgreSQL.
import { SECOND_MS } from '@fobless/shared';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rethrowDatabaseError } from '../db/errors';
import { ApiError } from '../helpers/ApiError';
import { hashSecret } from '../helpers/secrets';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Hashed, because a key can be an email address and can exceed the column. */
function hashKey(key: string): string {
  return hashSecret(key).toString('base64url');
}

/** Uses its own pool connection, so call it outside any transaction. */
export class RateLimiter {
  private readonly storesByName = new Map<string, RateLimiterPostgres>();
  private readonly lastAttemptsByKey = new Map<string, Promise<unknown>>();

  constructor(private readonly pool: Pool) {}

  /** Counts one use of `limit` by `key`, and throws a 429 past `maxCount`. */
  async countUse(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.getStore(limit).consume(hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        rethrowDatabaseError(rejection);
      }
      throw new ApiError(
        'rateLimited',
        `Rate limit ${limit.name} (${limit.maxCount} in ${limit.windowMs / SECOND_MS} s) exceeded`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS) }
      );
    }
  }

  /**
   * Runs `attempt`, and counts it only if it throws. It is counted first and
   * refunded afterwards, so that parallel guesses cannot pass the limit.
   * Attempts with one key run in turn, so that parallel successes cannot reach it.
   */
  async countFailure<Result>(
    limit: RateLimit,
    key: string,
    attempt: () => Promise<Result>
  ): Promise<Result> {
    const queueKey = `${limit.name} ${key}`;
    const queuedAttempt = Promise.allSettled([
      this.lastAttemptsByKey.get(queueKey),
    ]).then(async () => {
      await this.countUse(limit, key);
      const result = await attempt();
      await this.getStore(limit)
        .reward(hashKey(key))
        .catch(rethrowDatabaseError);
      return result;
    });
    this.lastAttemptsByKey.set(queueKey, queuedAttempt);
    try {
      return await queuedAttempt;
    } finally {
      if (this.lastAttemptsByKey.get(queueKey) === queuedAttempt) {
        this.lastAttemptsByKey.delete(queueKey);
      }
    }
  }

  private getStore({
    name,
    maxCount,
    windowMs,
  }: RateLimit): RateLimiterPostgres {
    const store =
      this.storesByName.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowMs / SECOND_MS,
      });
    this.storesByName.set(name, store);
    return store;
  }
}
