import type { EmergencyContact } from '@fobless/shared';
import { renderMail } from '../mail/renderMessage';
import type { Message } from '../mail/renderMessage';
import type { OutgoingMessage } from '../notifications/deliveryQueries';

type ContactMessage = OutgoingMessage & { channel: 'mail' | 'sms' };

/** Returns one message for each address of the contact. */
export function createContactMessages(
  { phone, email }: Pick<EmergencyContact, 'phone' | 'email'>,
  smsText: string,
  mailMessage: Message
): ContactMessage[] {
  const messages: ContactMessage[] = [];
  if (phone) {
    const content = { to: phone, text: smsText };
    messages.push({ channel: 'sms', address: phone, content });
  }
  if (email) {
    const content = renderMail(email, mailMessage);
    messages.push({ channel: 'mail', address: email, content });
  }
  return messages;
}
