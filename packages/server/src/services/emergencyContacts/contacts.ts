// The people whom a crash notifies besides the car's users. Only the owner manages them.
import { MAX_EMERGENCY_CONTACT_COUNT } from '@fobless/shared';
import type {
  CreateEmergencyContactRequest,
  EmergencyContact,
  Page,
  UpdateEmergencyContactRequest,
} from '@fobless/shared';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/query';
import type { Database } from '../../db/query';
import { publishSignals } from '../../db/signals';
import {
  ApiError,
  createInvalidInputError,
  createNotFoundError,
} from '../../helpers/ApiError';
import { normalizePhoneNumber } from '../../helpers/phoneNumbers';
import { requireOwnerAccess } from '../access/accessControl';
import type { CarScope } from '../access/accessControl';
import { selectUser } from '../accounts/userQueries';
import { lockCar } from '../cars/queries';
import {
  deleteContactRow,
  insertContact,
  selectContact,
  selectContacts,
  updateContactRow,
} from './queries';
import type { ContactFields } from './queries';

/** Converts `phone` to E.164, and throws unless this server can reach the contact. */
function parseContactFields(
  { smsSender }: Context,
  { region, ...fields }: ContactFields & { region?: string }
): ContactFields {
  const phone = fields.phone && normalizePhoneNumber(fields.phone, region);
  if (fields.phone && !phone) {
    throw createInvalidInputError({ phone: 'invalidPhone' });
  }
  if (!fields.email && !phone) {
    throw createInvalidInputError({ email: 'phoneOrEmailRequired' });
  }
  if (!fields.email && !smsSender) {
    throw createInvalidInputError({ email: 'smsUnavailable' });
  }
  return { ...fields, phone };
}

/** Runs one change of the car's contacts at a time, and tells the owner's other phones. */
function changeContacts<Result>(
  { pool }: Context,
  scope: CarScope,
  change: (db: Database) => Promise<Result>
): Promise<Result> {
  const { userId, carId } = scope;
  return runInTransaction(pool, async db => {
    await lockCar(db, carId);
    await requireOwnerAccess(db, scope);
    await publishSignals(db, [
      {
        type: 'userResourceChanged',
        userId,
        resourceType: 'emergencyContacts',
      },
    ]);
    return change(db);
  });
}

/** Loads a contact of the car without checking access. */
export async function getContactRow(
  db: Database,
  carId: string,
  contactId: string
): Promise<EmergencyContact> {
  const contact = await selectContact(db, { carId, contactId });
  if (!contact) {
    throw createNotFoundError('Emergency contact', contactId);
  }
  return contact;
}

export async function listContacts(
  { pool }: Context,
  scope: CarScope
): Promise<Page<EmergencyContact>> {
  await requireOwnerAccess(pool, scope);
  return { items: await selectContacts(pool, scope.carId), nextCursor: null };
}

export function createContact(
  context: Context,
  scope: CarScope,
  request: CreateEmergencyContactRequest
): Promise<EmergencyContact> {
  const { userId, carId, now } = scope;
  return changeContacts(context, scope, async db => {
    const contacts = await selectContacts(db, carId);
    if (contacts.length >= MAX_EMERGENCY_CONTACT_COUNT) {
      throw new ApiError(
        'limitReached',
        `Car ${carId} already has ${contacts.length} emergency contacts`
      );
    }
    const { locale } = await selectUser(db, userId);
    const defaults = { phone: null, email: null, locale };
    const fields = parseContactFields(context, { ...defaults, ...request });
    return insertContact(db, carId, fields, now);
  });
}

export function updateContact(
  context: Context,
  scope: CarScope,
  contactId: string,
  changes: UpdateEmergencyContactRequest
): Promise<EmergencyContact> {
  return changeContacts(context, scope, async db => {
    const contact = await getContactRow(db, scope.carId, contactId);
    const fields = parseContactFields(context, { ...contact, ...changes });
    return updateContactRow(db, contact.id, fields);
  });
}

export function deleteContact(
  context: Context,
  scope: CarScope,
  contactId: string
): Promise<void> {
  return changeContacts(context, scope, async db => {
    const contact = await getContactRow(db, scope.carId, contactId);
    await deleteContactRow(db, contact.id);
  });
}
