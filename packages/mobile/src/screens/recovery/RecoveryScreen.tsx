import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { FallbackProps } from '../../components/ErrorBoundary';
import { IconTile } from '../../components/Icon';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useAuthActions, useIsSignedIn } from '../../hooks/useAuth';
import { useCommandActions } from '../../hooks/useCommands';

/** Replaces the whole app after a rendering error. */
export function RecoveryScreen({ onRetry }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const { closeSheet } = useCommandActions();
  const { signOut } = useAuthActions();
  // Signing out clears the cache, which ends an error that cached data causes at each start.
  const reset = useAction(() => signOut().then(onRetry));

  function restartApp(): void {
    closeSheet();
    onRetry();
  }

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <ScrollScreen>
        <EmptyState
          illustration={
            <IconTile icon={Wrench} tone="warning" shape="largeCircle" />
          }
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
        >
          <Button
            icon={RotateCw}
            label={t('common.recovery.restart')}
            onPress={restartApp}
          />
        </EmptyState>
        {isSignedIn && (
          <View>
            <Text variant="caption" tone="neutral" isCentered>
              {t('common.recovery.signOutHint')}
            </Text>
            <LinkButton
              tone="danger"
              label={t('settings.signOut.action')}
              onPress={reset.run}
              isLoading={reset.isRunning}
            />
          </View>
        )}
      </ScrollScreen>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
