import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAuthActions, useUser } from '../../hooks/useAuth';
import { useSheet } from '../../hooks/useSheet';
import type { ScreenProps } from '../../navigation/types';
import { RecognitionRows } from '../recognition/RecognitionRows';
import { WatchAndVoiceRow } from '../voice/WatchAndVoiceRow';
import { AppearanceRow } from './AppearanceRow';
import { LanguageRow } from './LanguageRow';
import { NotificationSection } from './NotificationSection';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { signOut } = useAuthActions();
  const signOutSheet = useSheet();

  return (
    <ScrollScreen>
      <ListCard>
        <ListRow
          leading={<Avatar displayName={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('Account')}
        />
      </ListCard>
      <ListCard>
        <LanguageRow />
        <AppearanceRow />
        <WatchAndVoiceRow />
        <RecognitionRows />
      </ListCard>
      <NotificationSection />
      <ListCard>
        <ListRow
          tone="danger"
          title={t('settings.signOut.action')}
          onPress={signOutSheet.openSheet}
        />
      </ListCard>
      <ConfirmSheet
        {...signOutSheet.sheetProps}
        icon={LogOut}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={signOut}
      />
    </ScrollScreen>
  );
}
