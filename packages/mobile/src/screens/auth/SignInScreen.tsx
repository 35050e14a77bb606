import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/artwork/Logo';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSessionEndReason } from '../../hooks/useAuth';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useServerSetting } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/theme';
import { SignInForm } from './SignInForm';
import { SignInOptions } from './SignInOptions';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const { serverUrl } = useServerSetting();
  const endReason = useSessionEndReason();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FormScreen>
        {/* A small phone needs the space for the link to registration. */}
        <View style={!isNarrow && styles.logo}>
          <Logo size={isNarrow ? 44 : 64} />
        </View>
        <FormHeading
          title={t('auth.signIn.title')}
          message={t('auth.signIn.message')}
        />
        {(endReason === 'expired' || endReason === 'accountDeleted') && (
          <Banner
            icon={Info}
            tone="primary"
            title={t(`auth.sessionEnded.${endReason}`)}
          />
        )}
        {serverUrl ? (
          <SignInForm />
        ) : (
          <Button
            label={t('auth.server.choose')}
            onPress={() => navigation.navigate('ServerAddress')}
          />
        )}
        <SignInOptions />
      </FormScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  logo: { marginTop: spacing.xl },
});
