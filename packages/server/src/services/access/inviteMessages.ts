import { randomUUID } from 'node:crypto';
import type { AccessDetails, Locale } from '@fobless/shared';
import type { Database } from '../../db/query';
import { ACCOUNT_TEXTS } from '../../i18n/accounts';
import { INVITE_TEXTS } from '../../i18n/invites';
import { formatTimeSlot } from '../../i18n/timeSlots';
import { selectUser, selectUserByEmail } from '../accounts/userQueries';
import { getCarRow } from '../cars/readCars';
import type { Mail } from '../mail/mailSender';
import { renderMail } from '../mail/renderMessage';
import { queueMail, queueNotification } from '../notifications/queue';

interface MailOptions {
  locale: Locale;
  timeZone: string;
  serverUrl: string;
}

function formatInviteTitle(
  { role, owner, carName }: AccessDetails,
  locale: Locale
): string {
  const { formatDriverTitle, formatRenterTitle } = INVITE_TEXTS[locale];
  const formatTitle = role === 'renter' ? formatRenterTitle : formatDriverTitle;
  return formatTitle(owner.displayName, carName);
}

function renderInviteMail(
  invite: AccessDetails,
  { locale, timeZone, serverUrl }: MailOptions
): Mail {
  const texts = INVITE_TEXTS[locale];
  const rentalParagraphs = invite.rental
    ? [
        texts.formatRentalTerms(
          `${formatTimeSlot(invite.rental, locale, timeZone)} (${timeZone})`
        ),
      ]
    : [];
  return renderMail(invite.inviteEmail, {
    locale,
    title: formatInviteTitle(invite, locale),
    paragraphs: [
      ...rentalParagraphs,
      texts.formatInstructions(invite.inviteEmail),
    ],
    action: { label: texts.action, url: `${serverUrl}/link/invite` },
    notes: [
      ACCOUNT_TEXTS[locale].linkPage.formatServerNote(serverUrl),
      texts.formatSenderNote(invite.owner.email),
    ],
  });
}

/** Mails the invite, in the owner's language if the invitee has no account, and pushes it. */
export async function queueInviteMessages(
  db: Database,
  invite: AccessDetails,
  serverUrl: string,
  now: Date
): Promise<void> {
  const cause = { carId: invite.carId, key: `invite ${randomUUID()}` };
  const invitee = await selectUserByEmail(db, invite.inviteEmail);
  const { locale } = invitee ?? (await selectUser(db, invite.owner.id));
  const { timeZone } = await getCarRow(db, invite.carId);
  const mail = renderInviteMail(invite, { locale, timeZone, serverUrl });
  await queueMail(db, { ...cause, mail }, now);

  if (invitee?.isEmailConfirmed) {
    await queueNotification(
      db,
      {
        ...cause,
        userId: invitee.id,
        target: { screen: 'cars' },
        renderText: () => ({
          title: mail.subject,
          body: INVITE_TEXTS[locale].pushBody,
        }),
      },
      now
    );
  }
}
