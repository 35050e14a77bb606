import { joinDetails } from '@fobless/shared';
import type { SharingSummary } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/Icon';
import { DividedList, ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../context/FormatContext';
import { describeActivity } from '../../helpers/activityTexts';
import {
  describeCurrentHolder,
  getHolderName,
} from '../../helpers/bookingTexts';
import type { CarWithoutStatus } from '../../helpers/carEquality';
import { useSharingSummary } from '../../hooks/useAccess';
import { useSelectedCarWithoutStatus } from '../../hooks/useCars';
import { useSlotFormat } from '../../hooks/useSlotFormat';
import { useTermsFormat } from '../../hooks/useTermsFormat';

interface SummaryProps {
  /** Undefined while it is loading, or without a connection. */
  summary: SharingSummary | undefined;
}

interface CarProps {
  car: CarWithoutStatus;
}

function BookingRows({ car, summary }: SummaryProps & CarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSlot } = useSlotFormat();
  const { currentBooking, nextBooking } = summary ?? {};
  const emptyText = summary ? t('sharing.dashboard.nothingBooked') : '';

  function openCalendar(bookingId?: string): void {
    navigation.navigate('CarTabs', {
      screen: 'Bookings',
      params: { bookingId },
    });
  }

  return (
    <DividedList>
      {currentBooking && (
        <ListRow
          leading={<IconTile icon={KeyRound} tone="primary" />}
          title={describeCurrentHolder(t, currentBooking, car.access.userId)}
          subtitle={formatSlot(currentBooking)}
          onPress={() => openCalendar(currentBooking.id)}
        />
      )}
      <ListRow
        leading={<IconTile icon={CalendarDays} />}
        title={t('sharing.dashboard.nextBooking')}
        subtitle={
          nextBooking
            ? joinDetails(
                getHolderName(t, nextBooking),
                formatSlot(nextBooking)
              )
            : emptyText
        }
        onPress={() => openCalendar(nextBooking?.id)}
      />
    </DividedList>
  );
}

function UsersRow({ summary }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countTexts = (
    ['driverCount', 'renterCount', 'inviteCount'] as const
  ).flatMap(name => {
    const count = summary?.ownerSummary?.[name];
    return count ? t(`sharing.dashboard.counts.${name}`, { count }) : [];
  });
  return (
    <ListRow
      leading={<IconTile icon={UsersRound} />}
      title={t('sharing.users.title')}
      subtitle={countTexts.join(', ') || t('sharing.dashboard.usersHint')}
      onPress={() => navigation.navigate('Users')}
    />
  );
}

function ActivityRow({ summary }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const entry = summary?.ownerSummary?.latestActivity;
  return (
    <ListRow
      leading={<IconTile icon={History} />}
      title={t('sharing.activity.title')}
      subtitle={
        entry
          ? joinDetails(
              describeActivity(t, entry).title,
              'commandType' in entry && entry.actor?.displayName,
              formatDateTime(entry.createdAt)
            )
          : t('sharing.dashboard.activityHint')
      }
      onPress={() => navigation.navigate('Activity')}
    />
  );
}

function OwnAccessRow({ car: { access } }: CarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValidity } = useTermsFormat();
  return (
    <ListRow
      leading={<IconTile icon={UserRoundCheck} />}
      title={t(
        access.role === 'renter' ? 'sharing.yourRental' : 'sharing.yourAccess'
      )}
      subtitle={formatValidity(access)}
      onPress={() =>
        navigation.navigate('AccessDetails', { accessId: access.id })
      }
    />
  );
}

export const SharingSection = memo(function SharingSection(): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCarWithoutStatus();
  const summary = useSharingSummary(car.id);
  const { role } = car.access;
  return (
    <ListCard title={t('sharing.dashboard.title')}>
      {role !== 'renter' && <BookingRows car={car} summary={summary} />}
      {role !== 'owner' && <OwnAccessRow car={car} />}
      {role === 'owner' && <UsersRow summary={summary} />}
      {role === 'owner' && <ActivityRow summary={summary} />}
    </ListCard>
  );
});
