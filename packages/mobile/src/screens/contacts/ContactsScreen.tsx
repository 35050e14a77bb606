import {
  getPersonColorByIndex,
  MAX_EMERGENCY_CONTACT_COUNT,
} from '@fobless/shared';
import type { EmergencyContact } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServerInfo } from '../../hooks/useAccount';
import { useSelectedCar } from '../../hooks/useCars';
import { useContacts } from '../../hooks/useContacts';
import { ContactCard } from './ContactCard';

function AssistanceDeskCard(): ReactNode {
  const { t } = useTranslation();
  const { data: serverInfo } = useServerInfo();
  if (!serverInfo) {
    return null;
  }
  const { isAssistanceDeskConfigured: hasDesk } = serverInfo;
  return (
    <ListCard
      title={t('contacts.desk.section')}
      footnote={t('contacts.desk.footnote')}
    >
      <ListRow
        leading={
          <IconTile icon={Headset} tone={hasDesk ? 'success' : 'neutral'} />
        }
        title={t(hasDesk ? 'contacts.desk.present' : 'contacts.desk.absent')}
        subtitle={t(
          hasDesk ? 'contacts.desk.presentHint' : 'contacts.desk.absentHint'
        )}
      />
    </ListCard>
  );
}

interface ContactListProps {
  contacts: EmergencyContact[];
}

function ContactList({ contacts }: ContactListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = contacts.length >= MAX_EMERGENCY_CONTACT_COUNT;
  const addButton = (
    <Button
      icon={Plus}
      label={t('contacts.add')}
      isDisabled={isFull}
      onPress={() => navigation.navigate('ContactForm', {})}
    />
  );

  if (contacts.length === 0) {
    return (
      <EmptyState
        illustration={
          <IconTile icon={HeartPulse} tone="primary" shape="largeCircle" />
        }
        title={t('contacts.emptyTitle')}
        message={t('contacts.explanation')}
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <Text tone="neutral">{t('contacts.explanation')}</Text>
      {contacts.map((contact, index) => (
        <ContactCard
          key={contact.id}
          contact={contact}
          avatarColor={getPersonColorByIndex(index)}
          onEdit={() => navigation.navigate('ContactForm', { contact })}
        />
      ))}
      {addButton}
      {isFull && (
        <Text variant="caption" tone="neutral" isCentered>
          {t('errors.limitReached')}
        </Text>
      )}
    </>
  );
}

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: contacts, error, refetch } = useContacts(useSelectedCar().id);
  return (
    <ScrollScreen onRefresh={refetch}>
      {contacts && (
        <>
          <ConnectionBanner error={error} message={t('contacts.offline')} />
          <ContactList contacts={contacts} />
          <AssistanceDeskCard />
        </>
      )}
      {!contacts && (
        <LoadingState error={error} onRetry={refetch}>
          <ListSkeleton rowCount={2} />
        </LoadingState>
      )}
    </ScrollScreen>
  );
}
