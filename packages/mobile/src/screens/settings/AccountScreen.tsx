import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useAuth';
import { useDownloadUserData } from '../../hooks/useDownloadUserData';
import type { ScreenProps } from '../../navigation/types';
import { DeleteAccountSection } from './DeleteAccountSection';
import { UnconfirmedEmailBanner } from './UnconfirmedEmailBanner';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const downloadData = useAction(useDownloadUserData());
  return (
    <ScrollScreen>
      <UnconfirmedEmailBanner />
      <ListCard title={t('settings.profile.title')}>
        <ListRow
          leading={<Avatar displayName={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ListCard>
      <ListCard title={t('dashboard.security')}>
        <ListRow
          leading={<Icon icon={KeyRound} />}
          title={t(
            user.hasPassword
              ? 'settings.password.change'
              : 'settings.password.set'
          )}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          leading={<Icon icon={Smartphone} />}
          title={t('settings.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </ListCard>
      <ListCard
        title={t('trips.userData.title')}
        footnote={t('trips.userData.hint')}
      >
        <ListRow
          leading={<Icon icon={Download} />}
          title={t('trips.userData.download')}
          trailing={
            downloadData.isRunning && (
              <ActivityIndicator aria-label={t('common.loading')} />
            )
          }
          onPress={downloadData.run}
          hasChevron={false}
          isDisabled={downloadData.isRunning}
        />
      </ListCard>
      <DeleteAccountSection />
    </ScrollScreen>
  );
}
