import type { Trip, TripEdit } from '@fobless/shared';
import type { LogbookTexts } from '../../i18n/logbook';
import type { CarRow } from '../cars/queries';

export interface NumberedTrip extends Trip {
  number: number;
}

export interface LogbookEdit extends TripEdit {
  trip: NumberedTrip;
}

/** What a file format needs to write a logbook. */
export interface Logbook {
  car: CarRow;
  texts: LogbookTexts;
  /** Names the period and the filters, so that a printout says what it leaves out. */
  subtitle: string;
  /** Oldest first. Each batch is read when it is needed. */
  tripBatches: AsyncIterable<NumberedTrip[]>;
  listEdits: (trips: NumberedTrip[]) => Promise<LogbookEdit[]>;
}
