import type { Trip } from '@fobless/shared';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useUser } from '../../hooks/useAuth';
import { useSheet } from '../../hooks/useSheet';
import { useSaveTrip } from '../../hooks/useTrips';

interface ClaimButtonProps {
  trip: Trip;
}

/** Lets a driver claim an Unknown trip. It asks first, because only the owner can undo a claim. */
export function ClaimButton({ trip }: ClaimButtonProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const saveTrip = useSaveTrip(trip.id);
  const sheet = useSheet();
  return (
    <>
      {trip.canClaim && (
        <Button label={t('trips.claim.action')} onPress={sheet.openSheet} />
      )}
      <ConfirmSheet
        {...sheet.sheetProps}
        icon={UserRoundCheck}
        tone="primary"
        title={t('trips.claim.title')}
        message={t('trips.claim.message')}
        confirmLabel={t('trips.claim.confirm')}
        onConfirm={() => saveTrip({ driverUserId: user.id })}
      />
    </>
  );
}
