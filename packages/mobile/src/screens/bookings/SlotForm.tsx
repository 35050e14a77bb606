import { createBookingRequestSchema } from '@fobless/shared';
import type { TimeSlot } from '@fobless/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { DividedList } from '../../components/layout/ListCard';
import { Text } from '../../components/Text';
import { useSlotConflict } from '../../hooks/useBookings';
import { useRequestForm } from '../../hooks/useRequestForm';
import { ConflictBanner } from './ConflictBanner';
import { SlotFields } from './SlotFields';

interface SlotFormProps extends PropsWithChildren {
  title: string;
  carId: string;
  /** Has an `id` if it is a booking that is being moved. */
  initialSlot: TimeSlot & { id?: string };
  footnote?: string;
  submitLabel: string;
  onSubmit: (slot: TimeSlot) => Promise<unknown>;
}

/** Asks for a free slot in a car's calendar. `children` are rows above Start and End. */
export function SlotForm({
  title,
  carId,
  initialSlot,
  footnote,
  submitLabel,
  onSubmit,
  children,
}: SlotFormProps): ReactNode {
  const form = useRequestForm({
    schema: createBookingRequestSchema,
    defaultValues: {
      carId,
      startAt: initialSlot.startAt,
      endAt: initialSlot.endAt,
    },
    sendRequest: ({ startAt, endAt }) => onSubmit({ startAt, endAt }),
  });
  const slot = form.watch();
  const { errors } = form.formState;
  const conflict = useSlotConflict(carId, { ...slot, id: initialSlot.id });

  function setSlot({ startAt, endAt }: TimeSlot): void {
    form.setValue('startAt', startAt);
    form.setValue('endAt', endAt);
    void form.trigger();
  }

  return (
    <>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <DividedList>
        {children}
        <SlotFields
          slot={slot}
          onChange={setSlot}
          startErrorCode={conflict ? undefined : errors.startAt?.message}
          endErrorCode={errors.endAt?.message}
        />
      </DividedList>
      {conflict && (
        <ConflictBanner
          conflict={conflict}
          startAt={slot.startAt}
          onUseSlot={setSlot}
        />
      )}
      <SubmitButton
        form={form}
        label={submitLabel}
        isDisabled={conflict !== null}
      />
      {footnote ? (
        <Text variant="caption" tone="neutral" isCentered>
          {footnote}
        </Text>
      ) : null}
    </>
  );
}
