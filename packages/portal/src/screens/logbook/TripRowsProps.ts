import type { Trip } from '@fobless/shared';
import type { TripSelection } from '../../hooks/useTripSelection';

/** The props of both layouts of a page of trips: the table and the cards. */
export interface TripRowsProps {
  trips: Trip[];
  selection: TripSelection;
  onOpenTrip: (tripId: string) => void;
}

export interface TripRowProps extends Omit<TripRowsProps, 'trips'> {
  trip: Trip;
}
