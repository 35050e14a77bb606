import { joinDetails } from '@fobless/shared';
import type { ActivityEntry } from '@fobless/shared';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { DayListScreen } from '../../components/layout/DayListScreen';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { describeActivity } from '../../helpers/activityTexts';
import { useActivity } from '../../hooks/useAccess';
import { useSelectedCar } from '../../hooks/useCars';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTermsFormat } from '../../hooks/useTermsFormat';

function ActivityRow({ entry }: { entry: ActivityEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { formatTerms } = useTermsFormat();
  const isNarrow = useIsNarrowLayout();
  const time = formatTime(entry.createdAt);
  const { icon, tone, title, actorName, reason } = describeActivity(t, entry);
  const setsTerms =
    entry.type === 'inviteSent' || entry.type === 'accessUpdated';
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={joinDetails(
        isNarrow && time,
        actorName,
        reason,
        setsTerms && formatTerms(entry.terms)
      )}
      trailing={
        !isNarrow && (
          <Text variant="caption" tone="neutral">
            {time}
          </Text>
        )
      }
    />
  );
}

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const activity = useActivity(useSelectedCar().id);
  return (
    <DayListScreen
      list={activity}
      getTime={entry => entry.createdAt}
      renderRow={entry => <ActivityRow key={entry.id} entry={entry} />}
      header={
        activity.data && (
          <ConnectionBanner
            error={activity.error}
            message={t('sharing.mayBeOutdated')}
          />
        )
      }
      emptyState={
        <EmptyState
          illustration={<IconTile icon={History} shape="largeCircle" />}
          title={t('sharing.activity.emptyTitle')}
          message={t('sharing.activity.emptyMessage')}
        />
      }
    />
  );
}
