import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useUser } from '../../hooks/useAuth';

export function UnconfirmedEmailBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, isEmailConfirmed } = useUser();
  if (isEmailConfirmed) {
    return null;
  }
  return (
    <Banner
      icon={Mail}
      tone="primary"
      title={t('settings.confirmEmail.title')}
      message={t('settings.confirmEmail.bannerMessage', { email })}
      action={{
        label: t('settings.confirmEmail.action'),
        onPress: () => navigation.navigate('ConfirmEmail', {}),
      }}
    />
  );
}
