import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Unlink from 'lucide-react-native/icons/unlink';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { DarkCard } from '../../components/layout/DarkCard';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { usePlatform } from '../../context/PlatformContext';
import { useAction } from '../../hooks/useAction';
import {
  useCompanionState,
  useConnectCompanion,
} from '../../hooks/useCompanion';
import { useDefaultCar } from '../../hooks/useDefaultCar';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/theme';
import { WatchPreview } from './WatchPreview';

const BADGE_BY_STATE = {
  ready: { icon: Check, tone: 'success' },
  appMissing: { icon: Download, tone: 'primary' },
  notPaired: { icon: Watch, tone: 'neutral' },
  disconnected: { icon: Unlink, tone: 'warning' },
} as const;

/** What the watch shows, whether it works, and what to do if it does not. */
export function WatchCard(): ReactNode {
  const { t } = useTranslation();
  const { companion } = usePlatform();
  const state = useCompanionState();
  const defaultCar = useDefaultCar();
  const isNarrow = useIsNarrowLayout();
  const reconnect = useAction(
    useConnectCompanion(),
    t('voice.watch.reconnected')
  );

  return (
    <DarkCard style={styles.card}>
      <View style={isNarrow ? styles.column : styles.row}>
        <WatchPreview
          car={state === 'disconnected' ? undefined : defaultCar}
          isRound={companion.system === 'android'}
        />
        <View style={[styles.texts, !isNarrow && styles.textsInRow]}>
          <Text role="heading" variant="heading" isCentered={isNarrow}>
            {t(`voice.watch.names.${companion.system}`)}
          </Text>
          {state ? (
            <>
              <Badge
                {...BADGE_BY_STATE[state]}
                label={t(`voice.watch.${state}.label`)}
              />
              <Text variant="caption" tone="neutral" isCentered={isNarrow}>
                {t(`voice.watch.${state}.message`)}
              </Text>
            </>
          ) : (
            <Skeleton>
              <SkeletonBlock width={96} height={24} />
            </Skeleton>
          )}
        </View>
      </View>
      {state === 'disconnected' && (
        <Button
          label={t('voice.watch.reconnect')}
          onPress={reconnect.run}
          isLoading={reconnect.isRunning}
        />
      )}
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { alignItems: 'center' },
  texts: { alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  textsInRow: { flex: 1, alignItems: 'flex-start' },
});
