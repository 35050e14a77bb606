import { getBookingRefusal } from '@fobless/shared';
import type { AccessDetails, Car } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/layout/Columns';
import { isAccessCurrent } from '../../helpers/accessTerms';
import { getOpenRentalWarning } from '../../helpers/rentalWarning';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSheet } from '../../hooks/useSheet';
import { ExtendRentalSheet } from './ExtendRentalSheet';
import { RentalEndNotice } from './RentalEndNotice';

interface OwnerActionsProps {
  car: Car;
  access: AccessDetails;
  now: Date;
}

/** Edit and Extend, for as long as each applies to `access`. */
export function OwnerActions({
  car,
  access,
  now,
}: OwnerActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const extendSheet = useSheet();
  const isNarrow = useIsNarrowLayout();
  const { rental } = access;
  const canEdit = isAccessCurrent(access, now);
  const canExtend =
    rental !== null &&
    getBookingRefusal(car.access, rental, 'extend', now) === null;
  const warning = rental && getOpenRentalWarning(car, rental, now);

  if (warning) {
    return <RentalEndNotice car={car} rental={rental} warning={warning} />;
  }
  return (
    (canEdit || canExtend) && (
      <>
        <Columns>
          {canEdit && (
            <Button
              variant="soft"
              icon={isNarrow ? undefined : Pencil}
              label={t('sharing.details.edit')}
              onPress={() => navigation.navigate('EditAccess', { access })}
            />
          )}
          {canExtend && (
            <Button
              icon={isNarrow ? undefined : TimerReset}
              label={t('sharing.rental.extend')}
              onPress={extendSheet.openSheet}
            />
          )}
        </Columns>
        {rental && (
          <ExtendRentalSheet {...extendSheet.sheetProps} rental={rental} />
        )}
      </>
    )
  );
}
