import {
  getEffectiveEndTime,
  HOUR_MS,
  joinDetails,
  MINUTE_MS,
} from '@fobless/shared';
import type { Booking, Car } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSharingSummary } from '../../hooks/useAccess';
import { useBookingsFrom } from '../../hooks/useBookings';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useSlotFormat } from '../../hooks/useSlotFormat';
import { TransferOfferCard } from '../sharing/TransferOfferCard';

// The same as the server's last reminder.
const ENDING_SOON_MS = 15 * MINUTE_MS;
// An any-time driver can go for weeks without an end, so the countdown starts only near it.
const DRIVER_COUNTDOWN_MS = 3 * HOUR_MS;

interface SharingBannersProps {
  car: Car;
  now: Date;
}

function TimeLeftBanner({ car, now }: SharingBannersProps): ReactNode {
  const { t } = useTranslation();
  const { formatDeadline, formatTimeSpan } = useSlotFormat();
  const { composeEmail } = useLinkActions();
  const { access } = car;
  const endTime = getEffectiveEndTime(access);
  if (endTime === null) {
    return null;
  }
  const timeLeftMs = Date.parse(endTime) - now.getTime();
  const isAnyTimeDriver = access.role === 'driver' && !access.requiresBooking;
  if (isAnyTimeDriver && timeLeftMs > DRIVER_COUNTDOWN_MS) {
    return null;
  }
  const time = formatDeadline(endTime);
  const title = t('sharing.timeLeft.title', {
    duration: formatTimeSpan(timeLeftMs),
  });
  return timeLeftMs > ENDING_SOON_MS ? (
    <Banner
      icon={Timer}
      tone="primary"
      title={title}
      message={t('sharing.timeLeft.until', { time })}
    />
  ) : (
    <Banner
      icon={Timer}
      tone="warning"
      title={title}
      message={t('sharing.timeLeft.lockBefore', { time })}
      action={{
        label: t('sharing.emailOwner'),
        onPress: () => composeEmail(car.owner.email, car.name),
      }}
    />
  );
}

interface RequestBannerProps {
  title: string;
  request: Booking;
}

function RequestBanner({ title, request }: RequestBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSlot } = useSlotFormat();
  return (
    <Banner
      icon={CalendarClock}
      tone="primary"
      title={title}
      message={joinDetails(request.displayName, formatSlot(request))}
      action={{
        label: t('sharing.view'),
        onPress: () =>
          navigation.navigate('CarTabs', {
            screen: 'Bookings',
            params: { bookingId: request.id },
          }),
      }}
    />
  );
}

function OwnRequestBanner({ car, now }: SharingBannersProps): ReactNode {
  const { t } = useTranslation();
  const request = useBookingsFrom(car.id, now).find(
    ({ accessId, state }) => accessId === car.access.id && state === 'requested'
  );
  return (
    request && (
      <RequestBanner title={t('bookings.awaitingApproval')} request={request} />
    )
  );
}

function OpenRequestsBanner({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const requests =
    useSharingSummary(car.id)?.ownerSummary?.requestedBookings ?? [];
  const [firstRequest] = requests;
  return (
    firstRequest && (
      <RequestBanner
        title={t('bookings.requestCount', { count: requests.length })}
        request={firstRequest}
      />
    )
  );
}

/** What the user must know or answer about sharing this car. */
export function SharingBanners({ car, now }: SharingBannersProps): ReactNode {
  return car.access.role === 'owner' ? (
    <OpenRequestsBanner car={car} />
  ) : (
    <>
      <TimeLeftBanner car={car} now={now} />
      {car.access.requiresBooking && <OwnRequestBanner car={car} now={now} />}
      {car.access.transferOfferedAt !== null && <TransferOfferCard car={car} />}
    </>
  );
}
