import { describe, expect, it, vi } from 'vitest';
import { DatabaseUnavailableError } from '../../db/errors';
import { createBatcher } from '../batcher';

async function listOutcomes(inputs, processBatch) {
  const results = await Promise.allSettled(
    inputs.map(createBatcher(processBatch))
  );
  return results.map(({ status }) => status);
}

describe('createBatcher', () => {
  it('rejects only the input that makes its batch fail', async () => {
    const outcomes = await listOutcomes([1, 2, 3], async inputs => {
      if (inputs.includes(2)) {
        throw new Error('Input 2 is invalid');
      }
    });

    expect(outcomes).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('tries no queued batch after the database was unavailable', async () => {
    const processBatch = vi
      .fn()
      .mockRejectedValue(new DatabaseUnavailableError('timeout'));

    await listOutcomes(Array(2500).fill(1), processBatch);

    expect(processBatch).toHaveBeenCalledTimes(1);
  });
});
