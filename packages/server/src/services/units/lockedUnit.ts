import { normalizeCode } from '@fobless/shared';
import type { Database } from '../../db/query';
import { createNotFoundError } from '../../helpers/ApiError';
import { lockUnit } from './queries';
import type { LockedUnit } from './queries';

export async function getLockedUnit(
  db: Database,
  serial: string
): Promise<LockedUnit> {
  const unit = await lockUnit(db, normalizeCode(serial));
  if (!unit) {
    throw createNotFoundError('Unit', serial);
  }
  return unit;
}
