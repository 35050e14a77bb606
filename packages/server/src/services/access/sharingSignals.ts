import { SHARING_RESOURCE_TYPES } from '@fobless/shared';
import type { Access, ResourceType } from '@fobless/shared';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import { selectUserByEmail } from '../accounts/userQueries';
import { selectAccessedCars } from './queries';

const RESOURCE_TYPES_WITH_NAMES: ResourceType[] = [
  ...SHARING_RESOURCE_TYPES,
  'alerts',
  'trips',
];

/** Makes every user who has the car in their list refetch. */
export function publishSharingChange(
  db: Database,
  carId: string
): Promise<void> {
  return publishSignals(
    db,
    SHARING_RESOURCE_TYPES.map(resourceType => ({
      type: 'carResourceChanged',
      carId,
      resourceType,
    }))
  );
}

/** Also reaches the invited person, whose list may not have the car. */
export async function publishAccessChange(
  db: Database,
  access: Access
): Promise<void> {
  await publishSharingChange(db, access.carId);
  const invitee = await selectUserByEmail(db, access.inviteEmail);
  if (invitee?.isEmailConfirmed) {
    await publishSignals(
      db,
      SHARING_RESOURCE_TYPES.map(resourceType => ({
        type: 'userResourceChanged',
        userId: invitee.id,
        resourceType,
      }))
    );
  }
}

/** Makes the users of the user's present and former cars refetch all that shows the user's name. */
export async function publishNameChange(
  db: Database,
  userId: string
): Promise<void> {
  const cars = await selectAccessedCars(db, userId);
  await publishSignals(
    db,
    cars.flatMap(({ carId }) =>
      RESOURCE_TYPES_WITH_NAMES.map(resourceType => ({
        type: 'carResourceChanged',
        carId,
        resourceType,
      }))
    )
  );
}
