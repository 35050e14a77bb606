import type { Alert } from '@fobless/shared';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { ListCard, SectionTitle } from '../../components/layout/ListCard';
import { PagedListScreen } from '../../components/layout/PagedListScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { useAlertFeed } from '../../hooks/useAlerts';
import { useSelectedCar } from '../../hooks/useCars';
import { useNow } from '../../hooks/useNow';
import type { CarTabParamList } from '../../navigation/CarTabs';
import { spacing } from '../../theme/theme';
import { AlertCard } from './AlertCard';
import { EarlierAlertRow } from './EarlierAlertRow';
import { OtherCarBanners } from './OtherCarBanners';
import { PushProblemBanner } from './PushProblemBanner';

export function AlertsScreen({
  navigation,
}: BottomTabScreenProps<CarTabParamList, 'Alerts'>): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCar();
  const now = useNow();
  const feed = useAlertFeed(car.id);
  const alerts = feed.data ?? [];
  const firstEarlierIndex = alerts.findIndex(alert => alert.acknowledgedAt);

  function renderAlert(alert: Alert, index: number): ReactElement {
    const openMap = (): void =>
      navigation.navigate('Map', { alertId: alert.id });
    return alert.acknowledgedAt ? (
      <View style={styles.item}>
        {index === firstEarlierIndex && (
          <SectionTitle title={t('alerts.earlier')} />
        )}
        <EarlierAlertRow
          alert={alert}
          isFirst={index === firstEarlierIndex}
          isLast={index === alerts.length - 1}
          onPress={openMap}
        />
      </View>
    ) : (
      <View style={styles.item}>
        {index === 0 && <SectionTitle title={t('alerts.needsAttention')} />}
        <AlertCard car={car} alert={alert} now={now} onPress={openMap} />
      </View>
    );
  }

  const emptyState = (
    <EmptyState
      illustration={
        <IconTile icon={ShieldCheck} tone="success" shape="largeCircle" />
      }
      title={t('alerts.empty.title')}
      message={t(
        car.access.denial ? 'alerts.empty.crashesOnly' : 'alerts.empty.message'
      )}
    />
  );

  return (
    <>
      <ScreenHeader title={t('alerts.title')} />
      <PagedListScreen
        list={feed}
        data={alerts}
        keyExtractor={alert => alert.id}
        renderItem={({ item, index }) => renderAlert(item, index)}
        header={
          <>
            {feed.data && (
              <ConnectionBanner
                error={feed.error}
                message={t('alerts.mayBeOutdated')}
              />
            )}
            <PushProblemBanner />
            <OtherCarBanners carId={car.id} />
            {firstEarlierIndex === 0 && (
              <ListCard>
                <ListRow
                  leading={<IconTile icon={ShieldCheck} tone="success" />}
                  title={t('alerts.allAcknowledged')}
                  subtitle={car.name}
                />
              </ListCard>
            )}
          </>
        }
        emptyState={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm } });
