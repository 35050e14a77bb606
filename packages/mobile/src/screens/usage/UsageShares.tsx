import { HOUR_MS, isCostKnown, joinDetails } from '@fobless/shared';
import type { Usage, UsageItem } from '@fobless/shared';
import Share from 'lucide-react-native/icons/share';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useLinkActions } from '../../hooks/useLinkActions';
import { MissingCostNote } from '../trips/MissingCostNote';

interface UsageSharesProps {
  usage: Usage;
  /** Names the car and the month in a shared summary. */
  summaryTitle: string;
  onAssignTrips: () => void;
}

export function UsageShares({
  usage,
  summaryTitle,
  onAssignTrips,
}: UsageSharesProps): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useLinkActions();
  const { formatMoney, formatDistance, formatDuration, formatPercent } =
    useFormat();
  const unknownItem = usage.items.find(item => item.userId === null);

  function formatCost(cost: number): string | null {
    return isCostKnown(usage) ? formatMoney(cost, usage.currency) : null;
  }

  function getDriverName(item: UsageItem): string {
    return item.displayName ?? t('trips.driver.unknown');
  }

  function createSummary(): string {
    const lines = [
      joinDetails(
        summaryTitle,
        formatDistance(usage.totalDistanceKm, 1),
        formatCost(usage.totalCost)
      ),
      ...usage.items.map(item =>
        joinDetails(
          getDriverName(item),
          formatDistance(item.distanceKm, 1),
          formatCost(item.cost)
        )
      ),
    ];
    if (usage.tripCountWithoutCost > 0) {
      lines.push(
        t('trips.missingCost.count', { count: usage.tripCountWithoutCost })
      );
    }
    return lines.join('\n');
  }

  return (
    <>
      <MissingCostNote tripCount={usage.tripCountWithoutCost} />
      <ListCard
        title={t('trips.usage.shares')}
        footnote={t('trips.usage.method')}
      >
        {usage.items.map(item => (
          <SplitRow
            key={String(item.userId)}
            leading={<Avatar displayName={item.displayName} />}
            title={getDriverName(item)}
            subtitle={joinDetails(
              formatDistance(item.distanceKm, 1),
              formatDuration(item.durationHours * HOUR_MS)
            )}
            titleEnd={
              isCostKnown(usage) && (
                <Text variant="bodyStrong">{formatCost(item.cost)}</Text>
              )
            }
            subtitleEnd={formatPercent(item.sharePct)}
          />
        ))}
        {unknownItem && (
          <ListRow
            leading={<IconTile icon={UserRoundSearch} tone="primary" />}
            tone="primary"
            title={t('trips.usage.assignTrips', {
              count: unknownItem.tripCount,
            })}
            onPress={onAssignTrips}
            hasChevron
          />
        )}
      </ListCard>
      <Button
        variant="surface"
        icon={Share}
        label={t('trips.usage.share')}
        onPress={() => shareText(createSummary())}
      />
    </>
  );
}
