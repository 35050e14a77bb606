import type { Session } from '@fobless/shared';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormat } from '../../context/FormatContext';
import { useAccountActions, useSessions } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useNow } from '../../hooks/useNow';

interface DeviceRowProps {
  session: Session;
}

function DeviceRow({ session }: DeviceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const now = useNow();
  const { endSession } = useAccountActions();
  const name = session.deviceName ?? t('settings.devices.unnamed');
  const signOut = useAction(
    () => endSession(session.id),
    t('settings.devices.signedOut', { name })
  );
  const isNarrow = useIsNarrowLayout();
  const fullLabel = `${t('settings.devices.signOut')}: ${name}`;
  const signOutButton = isNarrow ? (
    <IconButton
      onPress={signOut.run}
      variant="link"
      icon={LogOut}
      label={fullLabel}
    />
  ) : (
    <LinkButton
      onPress={signOut.run}
      tone="danger"
      label={t('settings.devices.signOut')}
      accessibilityLabel={fullLabel}
    />
  );

  return (
    <ListRow
      leading={
        <IconTile
          icon={session.isLimited ? Watch : Smartphone}
          tone={session.isCurrent ? 'primary' : 'neutral'}
        />
      }
      title={name}
      subtitle={
        session.isCurrent
          ? t('settings.devices.current')
          : t('settings.devices.lastUsed', {
              age: formatAge(session.lastUsedAt, now),
            })
      }
      trailing={
        signOut.isRunning ? (
          <ActivityIndicator aria-label={t('common.loading')} />
        ) : (
          !session.isCurrent && signOutButton
        )
      }
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: sessions, error, refetch } = useSessions();
  return (
    <ScrollScreen onRefresh={refetch}>
      {sessions && (
        <ListCard footnote={t('settings.devices.footnote')}>
          {sessions.map(session => (
            <DeviceRow key={session.id} session={session} />
          ))}
        </ListCard>
      )}
      {!sessions && (
        <LoadingState error={error} onRetry={refetch}>
          <ListSkeleton rowCount={3} />
        </LoadingState>
      )}
    </ScrollScreen>
  );
}
