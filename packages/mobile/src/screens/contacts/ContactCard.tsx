import type { EmergencyContact } from '@fobless/shared';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { formatPhoneNumber } from '../../helpers/phoneNumbers';
import { useServerInfo } from '../../hooks/useAccount';
import { useSheet } from '../../hooks/useSheet';
import { TestMessageSheet } from './TestMessageSheet';

interface ContactCardProps {
  contact: EmergencyContact;
  avatarColor: string;
  onEdit: () => void;
}

export function ContactCard({
  contact,
  avatarColor,
  onEdit,
}: ContactCardProps): ReactNode {
  const { t } = useTranslation();
  const { data: serverInfo } = useServerInfo();
  const testSheet = useSheet();
  const { label, phone, email } = contact;
  // The operator can remove the SMS gateway after the contact was saved.
  const isUnreachable = !email && serverInfo?.isSmsConfigured === false;

  return (
    <>
      <ListCard>
        <ListRow
          // A label such as `Petr (brother)` has no second initial.
          leading={
            <Avatar
              displayName={label.split(' ')[0] ?? label}
              color={avatarColor}
            />
          }
          title={label}
          subtitle={[phone && formatPhoneNumber(phone), email]
            .filter(Boolean)
            .join('\n')}
          onPress={onEdit}
        />
        {isUnreachable ? (
          <ListRow
            leading={<IconTile icon={MessageSquareOff} tone="warning" />}
            tone="warning"
            title={t('contacts.unreachable')}
            subtitle={t('errors.fields.smsUnavailable')}
          />
        ) : (
          <LinkButton
            icon={Send}
            label={t('contacts.test.action')}
            accessibilityLabel={`${t('contacts.test.action')}: ${label}`}
            onPress={testSheet.openSheet}
          />
        )}
      </ListCard>
      <TestMessageSheet contact={contact} {...testSheet.sheetProps} />
    </>
  );
}
