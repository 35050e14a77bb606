import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarSideView } from '../../components/artwork/CarSideView';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Card } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListScreen } from '../../components/layout/ScrollScreen';
import { LoadingState } from '../../components/LoadingState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useInvites, useOwnEndedAccesses } from '../../hooks/useAccess';
import { useAfterSignIn } from '../../hooks/useAfterSignIn';
import { useCars } from '../../hooks/useCars';
import { useOpenCarRequest } from '../../hooks/useOpenCar';
import type { ScreenProps } from '../../navigation/types';
import { MissingNameBanner } from '../settings/MissingNameBanner';
import { UnconfirmedEmailBanner } from '../settings/UnconfirmedEmailBanner';
import { EndedAccessCard } from '../sharing/EndedAccessCard';
import { InviteCard } from '../sharing/InviteCard';
import { TransferOfferCard } from '../sharing/TransferOfferCard';
import { CarCard } from './CarCard';

function CarCardSkeleton(): ReactNode {
  return (
    <Card>
      <SkeletonBlock width="40%" height={22} />
      <SkeletonBlock width="25%" height={12} />
      <SkeletonBlock height={56} />
      <SkeletonBlock width="60%" height={14} />
    </Card>
  );
}

/** Stands in for the list while it is loading, has failed or is empty. */
function CarListPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cars, error, refetch } = useCars();
  if (cars) {
    return (
      <EmptyState
        illustration={<CarSideView color="blue" width="100%" />}
        title={t('cars.empty.title')}
        message={t('cars.empty.message')}
      >
        <Button
          label={t('cars.pairing.title')}
          onPress={() => navigation.navigate('PairUnit')}
        />
        <Text variant="caption" tone="neutral" isCentered>
          {t('cars.empty.inviteHint')}
        </Text>
      </EmptyState>
    );
  }
  return (
    <LoadingState error={error} onRetry={refetch}>
      <Skeleton>
        <CarCardSkeleton />
        <CarCardSkeleton />
      </Skeleton>
    </LoadingState>
  );
}

export function CarListScreen({
  navigation,
  route,
}: ScreenProps<'CarList'>): ReactNode {
  const { t } = useTranslation();
  const { data: cars, error, refetch } = useCars();
  const hasCars = cars !== undefined && cars.length > 0;
  const invites = useInvites();
  const endedAccesses = useOwnEndedAccesses();
  const hasCards =
    hasCars || Boolean(invites.data?.length) || endedAccesses.length > 0;
  const areInvitesSettled =
    invites.data !== undefined || invites.error !== null;

  useOpenCarRequest({ navigation, route });
  useAfterSignIn(cars !== undefined && areInvitesSettled, () => {
    if (!hasCards) {
      navigation.navigate('PairUnit');
    }
  });

  return (
    <>
      <ScreenHeader title={t('cars.title')}>
        {hasCards && (
          <IconButton
            icon={Plus}
            label={t('cars.pairing.title')}
            onPress={() => navigation.navigate('PairUnit')}
          />
        )}
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      <ListScreen
        data={cars}
        renderItem={({ item }) => <CarCard carId={item.id} />}
        onRefresh={() => Promise.all([refetch(), invites.refetch()])}
        ListHeaderComponent={
          <>
            {hasCars && (
              <ConnectionBanner
                error={error}
                message={t('status.showingLastKnown')}
              />
            )}
            <UnconfirmedEmailBanner />
            <MissingNameBanner />
            {invites.data?.map(invite => (
              <InviteCard key={invite.id} invite={invite} />
            ))}
            {cars
              ?.filter(car => car.access.transferOfferedAt)
              .map(car => (
                <TransferOfferCard key={car.id} car={car} />
              ))}
            {endedAccesses.map(endedAccess => (
              <EndedAccessCard
                key={endedAccess.carId}
                endedAccess={endedAccess}
              />
            ))}
          </>
        }
        ListEmptyComponent={cars && hasCards ? null : CarListPlaceholder}
      />
    </>
  );
}
