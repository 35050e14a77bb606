import { findBookingConflict, getRemoteData } from '@fobless/shared';
import type {
  Booking,
  BookingConflict,
  CreateBookingRequest,
  RemoteData,
  TimeSlot,
  UpdateBookingRequest,
} from '@fobless/shared';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import { getSlotDurationMs, suggestSlot } from '../helpers/timeSlots';
import { bookingsApi } from '../store/bookingsApi';
import type { BookingFilter } from '../store/bookingsApi';
import { useAppDispatch } from './useAppStore';
import { useNow } from './useNow';

const { endpoints } = bookingsApi;

export function useBookings(filter: BookingFilter): RemoteData<Booking[]> {
  return getRemoteData(bookingsApi.useListBookingsQuery(filter));
}

/** Returns the bookings from the day of `time` on, and none until they have loaded. */
export function useBookingsFrom(carId: string, time: Date): Booking[] {
  return (
    useBookings({ carId, from: startOfDay(time).toISOString() }).data ?? []
  );
}

/** Returns `booking` at once, and its latest version from then on. */
export function useLatestBooking(booking: Booking): Booking {
  return bookingsApi.useGetBookingQuery(booking.id).currentData ?? booking;
}

/** Checks `slot` against the car's calendar. Its `id` names a booking that is being moved. */
export function useSlotConflict(
  carId: string,
  slot: TimeSlot & { id?: string }
): BookingConflict | null {
  const now = useNow();
  // The range has no end, because the next free slot can lie after any later booking.
  const bookings = useBookingsFrom(carId, min([now, slot.startAt]));
  return getSlotDurationMs(slot) > 0
    ? findBookingConflict(slot, bookings, now)
    : null;
}

/** Returns a function that suggests the slot for a new booking on `day`, or the next free one if that is taken. */
export function useSuggestFreeSlot(carId: string): (day: string) => TimeSlot {
  const bookings = useBookingsFrom(carId, useNow());
  return day => {
    const now = new Date();
    const slot = suggestSlot(day, now);
    return findBookingConflict(slot, bookings, now)?.nextFreeSlot ?? slot;
  };
}

interface BookingActions {
  loadBooking: (bookingId: string) => Promise<Booking>;
  createBooking: (request: CreateBookingRequest) => Promise<Booking>;
  updateBooking: (
    bookingId: string,
    changes: UpdateBookingRequest
  ) => Promise<Booking>;
}

export function useBookingActions(): BookingActions {
  const dispatch = useAppDispatch();
  return {
    loadBooking: bookingId =>
      dispatch(
        endpoints.getBooking.initiate(bookingId, { subscribe: false })
      ).unwrap(),
    createBooking: request =>
      dispatch(endpoints.createBooking.initiate(request)).unwrap(),
    updateBooking: (bookingId, changes) =>
      dispatch(
        endpoints.updateBooking.initiate({ bookingId, changes })
      ).unwrap(),
  };
}
