import type { NotificationsConfig } from '../../config/notifications';
import type { Database } from '../../db/query';
import { selectContacts } from '../emergencyContacts/queries';
import type { EmergencyRecipient } from './queries';

/** Returns the car's emergency contacts, and the operator's assistance desk if there is one. */
export async function listEmergencyRecipients(
  db: Database,
  config: NotificationsConfig,
  carId: string
): Promise<EmergencyRecipient[]> {
  const contacts = await selectContacts(db, carId);
  const recipients = contacts.map<EmergencyRecipient>(
    ({ label, phone, email, locale }) => ({
      type: 'contact',
      label,
      phone,
      email,
      locale,
    })
  );
  if (config.ASSISTANCE_PHONE || config.ASSISTANCE_EMAIL) {
    recipients.push({
      type: 'assistanceDesk',
      label: null,
      phone: config.ASSISTANCE_PHONE ?? null,
      email: config.ASSISTANCE_EMAIL ?? null,
      locale: config.ASSISTANCE_LOCALE,
    });
  }
  return recipients;
}
