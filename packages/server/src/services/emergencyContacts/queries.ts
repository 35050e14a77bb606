import type { EmergencyContact } from '@fobless/shared';
import { queryOptionalRow, queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

export type ContactFields = Pick<
  EmergencyContact,
  'label' | 'phone' | 'email' | 'locale'
>;

interface ContactIds {
  carId: string;
  contactId: string;
}

const CONTACT_COLUMNS = `
  id, car_id AS "carId", label, phone, email, locale, created_at AS "createdAt"`;

/** Returns the car's contacts oldest first. */
export function selectContacts(
  db: Database,
  carId: string
): Promise<EmergencyContact[]> {
  return queryRows(
    db,
    `SELECT ${CONTACT_COLUMNS} FROM emergency_contacts WHERE car_id = $1 ORDER BY created_at, label`,
    [carId]
  );
}

export function selectContact(
  db: Database,
  { carId, contactId }: ContactIds
): Promise<EmergencyContact | null> {
  return queryOptionalRow(
    db,
    `SELECT ${CONTACT_COLUMNS} FROM emergency_contacts WHERE car_id = $1 AND id = $2`,
    [carId, contactId]
  );
}

export function insertContact(
  db: Database,
  carId: string,
  { label, phone, email, locale }: ContactFields,
  now: Date
): Promise<EmergencyContact> {
  return queryRow(
    db,
    `INSERT INTO emergency_contacts (car_id, label, phone, email, locale, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${CONTACT_COLUMNS}`,
    [carId, label, phone, email, locale, now]
  );
}

export function updateContactRow(
  db: Database,
  contactId: string,
  { label, phone, email, locale }: ContactFields
): Promise<EmergencyContact> {
  return queryRow(
    db,
    `UPDATE emergency_contacts SET label = $2, phone = $3, email = $4, locale = $5
     WHERE id = $1
     RETURNING ${CONTACT_COLUMNS}`,
    [contactId, label, phone, email, locale]
  );
}

export async function deleteContactRow(
  db: Database,
  contactId: string
): Promise<void> {
  await queryRows(db, 'DELETE FROM emergency_contacts WHERE id = $1', [
    contactId,
  ]);
}
