import { LANGUAGE_NAMES } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/LinkButton';
import { getServerHost } from '../../helpers/serverUrl';
import { useLocaleSetting, useServerSetting } from '../../hooks/useSettings';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../theme/theme';
import { LanguageSheet } from '../settings/LanguageSheet';

/** The language and the server, at the bottom of Sign in. */
export function SignInOptions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [locale] = useLocaleSetting();
  const serverHost = getServerHost(useServerSetting().serverUrl);
  const languageSheet = useSheet();

  return (
    <View style={styles.options}>
      <LinkButton
        icon={Globe}
        label={LANGUAGE_NAMES[locale]}
        accessibilityLabel={`${t('settings.language')}: ${LANGUAGE_NAMES[locale]}`}
        onPress={languageSheet.openSheet}
      />
      {serverHost !== '' && (
        <LinkButton
          icon={Server}
          label={serverHost}
          accessibilityLabel={`${t('auth.server.field')}: ${serverHost}`}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      )}
      <LanguageSheet {...languageSheet.sheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginTop: 'auto',
  },
});
