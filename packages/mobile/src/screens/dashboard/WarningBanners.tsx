import { getStatusWarning } from '@fobless/shared';
import type { Car, CarStatus } from '@fobless/shared';
import Fan from 'lucide-react-native/icons/fan';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Power from 'lucide-react-native/icons/power';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getOpenRentalWarning } from '../../helpers/rentalWarning';
import { describeOpenings } from '../../helpers/statusTexts';
import { useSharingSummary } from '../../hooks/useAccess';
import { useAction } from '../../hooks/useAction';
import { useCarActions } from '../../hooks/useCars';
import { RentalEndNotice } from '../sharing/RentalEndNotice';

function ImmobilizerBanner({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const { cancelPendingImmobilize } = useCarActions();
  const cancel = useAction(() => cancelPendingImmobilize(car.id));
  const isOwner = car.access.role === 'owner';

  if (car.isImmobilizePending && isOwner) {
    return (
      <Banner
        icon={ShieldAlert}
        tone="danger"
        title={t('dashboard.banners.immobilizePending')}
        message={t('dashboard.banners.immobilizePendingMessage')}
        action={{
          label: t('common.cancel'),
          onPress: () => void cancel.run(),
          isLoading: cancel.isRunning,
        }}
      />
    );
  }
  return (
    car.status?.immobilized && (
      <Banner
        icon={ShieldBan}
        tone="danger"
        title={t('status.immobilized')}
        message={t(
          isOwner
            ? 'dashboard.banners.immobilizedOwnerMessage'
            : 'dashboard.banners.immobilizedDriverMessage'
        )}
      />
    )
  );
}

function StatusBanner({ status }: { status: CarStatus }): ReactNode {
  const { t } = useTranslation();
  const warning = getStatusWarning(status);

  if (warning === 'unlockedParked') {
    return (
      <Banner
        icon={LockOpen}
        tone="warning"
        title={t('dashboard.banners.unlockedParked')}
        message={describeOpenings(t, status)}
      />
    );
  }
  return (
    warning === 'runningWithoutDriver' && (
      <Banner
        icon={Power}
        tone="warning"
        title={t('dashboard.banners.runningWithoutDriver')}
        message={t(
          status.climateOn
            ? 'dashboard.banners.climateOn'
            : 'dashboard.banners.noPhoneConnected'
        )}
      />
    )
  );
}

const STATUS_WARNING_BY_RENTAL_WARNING = {
  leftUnlocked: 'unlockedParked',
  leftRunning: 'runningWithoutDriver',
} as const;

interface WarningBannersProps {
  car: Car;
  now: Date;
}

/** What is blocked, open or running. No fact is in two banners. */
export function WarningBanners({ car, now }: WarningBannersProps): ReactNode {
  const { t } = useTranslation();
  const { status } = car;
  const rental = useSharingSummary(car.id)?.ownerSummary?.endedRental;
  const rentalWarning = rental && getOpenRentalWarning(car, rental, now);
  const statusWarning = status && getStatusWarning(status);
  const isInRentalNotice =
    rentalWarning &&
    STATUS_WARNING_BY_RENTAL_WARNING[rentalWarning] === statusWarning;

  return (
    <>
      <ImmobilizerBanner car={car} />
      {rentalWarning && (
        <RentalEndNotice car={car} rental={rental} warning={rentalWarning} />
      )}
      {status && !isInRentalNotice && <StatusBanner status={status} />}
      {status?.climateOn && statusWarning !== 'runningWithoutDriver' && (
        <Banner
          icon={Fan}
          tone="primary"
          title={t('dashboard.banners.climateOn')}
        />
      )}
    </>
  );
}
