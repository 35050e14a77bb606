import { useNavigation } from '@react-navigation/native';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useUser } from '../../hooks/useAuth';

/** An account that a sign-in link has created is named after the local part of its address. */
export function MissingNameBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, displayName } = useUser();

  return (
    email.startsWith(`${displayName}@`) && (
      <Banner
        icon={UserRoundPen}
        tone="primary"
        title={t('settings.missingName.title')}
        message={t('settings.missingName.message', { displayName })}
        action={{
          label: t('settings.missingName.action'),
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
    )
  );
}
