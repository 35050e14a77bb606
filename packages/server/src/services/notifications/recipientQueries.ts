import type { NotificationSettings, User } from '@fobless/shared';
import { queryRow, queryRows } from '../../db/query';
import type { Database } from '../../db/query';

export interface UserRecipient
  extends
    Pick<User, 'id' | 'email' | 'isEmailConfirmed' | 'locale'>,
    NotificationSettings {
  /** The user's sessions that have a push registration. */
  pushSessionIds: string[];
}

export function selectRecipients(
  db: Database,
  userIds: string[]
): Promise<UserRecipient[]> {
  return queryRows(
    db,
    `SELECT id, email, email_confirmed_at IS NOT NULL AS "isEmailConfirmed",
            locale, muted_alert_types AS "mutedAlertTypes",
            ARRAY(SELECT session_id FROM push_registrations JOIN sessions ON sessions.id = session_id
                  WHERE sessions.user_id = users.id) AS "pushSessionIds"
     FROM users WHERE id = ANY($1)`,
    [userIds]
  );
}

export function selectNotificationSettings(
  db: Database,
  userId: string
): Promise<NotificationSettings> {
  return queryRow(
    db,
    'SELECT muted_alert_types AS "mutedAlertTypes" FROM users WHERE id = $1',
    [userId]
  );
}

export async function updateNotificationSettings(
  db: Database,
  userId: string,
  { mutedAlertTypes }: NotificationSettings
): Promise<void> {
  await queryRows(db, 'UPDATE users SET muted_alert_types = $2 WHERE id = $1', [
    userId,
    mutedAlertTypes,
  ]);
}
