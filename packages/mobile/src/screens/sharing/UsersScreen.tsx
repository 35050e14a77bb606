import type { AccessDetails, Car } from '@fobless/shared';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { PageFooter } from '../../components/PageFooter';
import { ListSkeleton } from '../../components/Skeleton';
import {
  listAcceptedRentals,
  listActiveDrivers,
} from '../../helpers/accessTerms';
import { useCurrentAccesses, useEndedAccesses } from '../../hooks/useAccess';
import { useSelectedCar } from '../../hooks/useCars';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { AccessRow, InviteRow } from './AccessRow';

interface AccessSectionProps {
  title: string;
  accesses: AccessDetails[];
  now: Date;
}

function AccessSection({
  title,
  accesses,
  now,
}: AccessSectionProps): ReactNode {
  return (
    accesses.length > 0 && (
      <ListCard title={title}>
        {accesses.map(access =>
          access.state === 'invited' ? (
            <InviteRow key={access.id} access={access} now={now} />
          ) : (
            <AccessRow key={access.id} access={access} now={now} />
          )
        )}
      </ListCard>
    )
  );
}

interface CurrentAccessesProps {
  car: Car;
  accesses: AccessDetails[];
  now: Date;
}

function CurrentAccesses({
  car,
  accesses,
  now,
}: CurrentAccessesProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  return (
    <>
      <ListCard title={t('sharing.users.withAccess')}>
        <ListRow
          leading={<Avatar displayName={car.owner.displayName} />}
          title={t('sharing.users.you', { name: car.owner.displayName })}
          subtitle={t('sharing.users.fullControl')}
          trailing={!isNarrow && <Badge label={t('sharing.roles.owner')} />}
        />
        {listActiveDrivers(accesses).map(access => (
          <AccessRow key={access.id} access={access} now={now} />
        ))}
      </ListCard>
      <AccessSection
        title={t('sharing.users.rentals')}
        accesses={listAcceptedRentals(accesses)}
        now={now}
      />
      <AccessSection
        title={t('sharing.users.invited')}
        accesses={accesses.filter(access => access.state === 'invited')}
        now={now}
      />
    </>
  );
}

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCar();
  const now = useNow();
  const { data: accesses, error, refetch } = useCurrentAccesses(car);
  const endedAccesses = useEndedAccesses(car.id);

  function refetchAccesses(): Promise<unknown> {
    return Promise.all([refetch(), endedAccesses.refetch()]);
  }

  if (!accesses) {
    return (
      <ScrollScreen>
        <LoadingState error={error} onRetry={refetchAccesses}>
          <ListSkeleton rowCount={3} />
        </LoadingState>
      </ScrollScreen>
    );
  }

  const inviteButton = (
    <Button
      icon={UserRoundPlus}
      label={t('sharing.users.invite')}
      onPress={() => navigation.navigate('Invite')}
    />
  );
  return (
    <ScrollScreen onRefresh={refetchAccesses}>
      <ConnectionBanner error={error} message={t('sharing.mayBeOutdated')} />
      {accesses.some(access => access.role !== 'owner') ? (
        <>
          {inviteButton}
          <CurrentAccesses car={car} accesses={accesses} now={now} />
        </>
      ) : (
        <EmptyState
          illustration={
            <IconTile icon={UsersRound} tone="primary" shape="largeCircle" />
          }
          title={t('sharing.users.emptyTitle')}
          message={t('sharing.users.emptyMessage')}
        >
          {inviteButton}
        </EmptyState>
      )}
      <AccessSection
        title={t('sharing.users.earlier')}
        accesses={endedAccesses.data ?? []}
        now={now}
      />
      <PageFooter list={endedAccesses} />
    </ScrollScreen>
  );
}
