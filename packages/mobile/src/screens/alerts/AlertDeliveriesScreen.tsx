import type { Delivery } from '@fobless/shared';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LoadingState } from '../../components/LoadingState';
import { ListSkeleton } from '../../components/Skeleton';
import { useAlertDeliveries } from '../../hooks/useAlerts';
import type { ScreenProps } from '../../navigation/types';
import { DeliveryRow } from './DeliveryRow';

const RECIPIENT_TYPES = ['contact', 'assistanceDesk', 'user'] as const;

function compareRecipientNames(delivery: Delivery, other: Delivery): number {
  return (delivery.recipientName ?? '').localeCompare(
    other.recipientName ?? ''
  );
}

interface DeliveryListProps {
  deliveries: Delivery[];
}

function DeliveryList({ deliveries }: DeliveryListProps): ReactNode {
  const { t } = useTranslation();
  if (deliveries.length === 0) {
    return (
      <EmptyState
        illustration={<IconTile icon={BellOff} shape="largeCircle" />}
        title={t('alerts.deliveries.empty.title')}
        message={t('alerts.deliveries.empty.message')}
      />
    );
  }
  const types = RECIPIENT_TYPES.filter(type =>
    deliveries.some(({ recipientType }) => recipientType === type)
  );
  return types.map(type => (
    <ListCard
      key={type}
      title={t(`alerts.deliveries.recipients.${type}`)}
      footnote={
        type === types.at(-1) ? t('alerts.deliveries.footnote') : undefined
      }
    >
      {deliveries
        .filter(({ recipientType }) => recipientType === type)
        .sort(compareRecipientNames)
        .map(delivery => (
          <DeliveryRow
            key={delivery.id}
            title={
              delivery.recipientName ??
              t(`alerts.deliveries.channels.${delivery.channel}`)
            }
            delivery={delivery}
          />
        ))}
    </ListCard>
  ));
}

/** Shows the owner every message about one alert. */
export function AlertDeliveriesScreen({
  route,
}: ScreenProps<'AlertDeliveries'>): ReactNode {
  const { t } = useTranslation();
  const {
    data: deliveries,
    error,
    refetch,
  } = useAlertDeliveries(route.params.alertId);
  return (
    <ScrollScreen onRefresh={refetch}>
      {deliveries && (
        <>
          <ConnectionBanner
            error={error}
            message={t('status.showingLastKnown')}
          />
          <DeliveryList deliveries={deliveries} />
        </>
      )}
      {!deliveries && (
        <LoadingState error={error} onRetry={refetch}>
          <ListSkeleton rowCount={3} />
        </LoadingState>
      )}
    </ScrollScreen>
  );
}
