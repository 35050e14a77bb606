import { getNewBookingRefusal } from '@fobless/shared';
import type { Booking, Car, TimeSlot } from '@fobless/shared';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarSideView } from '../../components/artwork/CarSideView';
import { Avatar } from '../../components/Avatar';
import { SelectRow } from '../../components/forms/SelectRow';
import { listActiveDrivers } from '../../helpers/accessTerms';
import { useCurrentAccesses } from '../../hooks/useAccess';
import { useUser } from '../../hooks/useAuth';
import { useBookingActions } from '../../hooks/useBookings';
import { useCars } from '../../hooks/useCars';
import { useShowToast } from '../../hooks/useToast';
import { SlotForm } from './SlotForm';

interface NewBookingFormProps {
  initialCar: Car;
  initialSlot: TimeSlot;
  onSaved: (booking: Booking) => void;
}

export function NewBookingForm({
  initialCar,
  initialSlot,
  onSaved,
}: NewBookingFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const showToast = useShowToast();
  const { createBooking } = useBookingActions();
  const [{ carId, userId }, setSelection] = useState({
    carId: initialCar.id,
    userId: user.id,
  });
  const { data: cars = [] } = useCars();
  const car = cars.find(({ id }) => id === carId) ?? initialCar;
  const { data: accesses = [] } = useCurrentAccesses(car);
  const needsApproval = car.access.requiresBooking;

  const carOptions = cars
    .filter(({ access }) => getNewBookingRefusal(access, user.id) === null)
    .map(({ id, name, color }) => ({
      value: id,
      label: name,
      leading: <CarSideView color={color} width={72} />,
    }));
  const driverOptions = [
    { userId: user.id, displayName: user.displayName },
    ...listActiveDrivers(accesses),
  ].map(driver => ({
    value: driver.userId,
    label: driver.displayName,
    leading: <Avatar displayName={driver.displayName} />,
  }));

  async function saveBooking(slot: TimeSlot): Promise<void> {
    const booking = await createBooking({ ...slot, carId: car.id, userId });
    showToast({
      text:
        booking.state === 'requested'
          ? t('bookings.form.requested')
          : t('bookings.form.booked', { carName: car.name }),
      outcome: 'success',
    });
    onSaved(booking);
  }

  return (
    <SlotForm
      title={t('bookings.new')}
      carId={car.id}
      initialSlot={initialSlot}
      footnote={
        needsApproval
          ? t('bookings.form.needsApproval', {
              ownerName: car.owner.displayName,
            })
          : undefined
      }
      submitLabel={t(
        needsApproval ? 'bookings.form.request' : 'bookings.form.book'
      )}
      onSubmit={saveBooking}
    >
      <SelectRow
        title={t('bookings.form.car')}
        options={carOptions}
        value={car.id}
        onChange={newCarId =>
          setSelection({ carId: newCarId, userId: user.id })
        }
      />
      <SelectRow
        title={t('sharing.roles.driver')}
        options={driverOptions}
        value={userId}
        onChange={newUserId => setSelection({ carId, userId: newUserId })}
      />
    </SlotForm>
  );
}
