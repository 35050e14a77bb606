// Where the household drives in a week. An outing is a trip from home and one back.
import type { Position, TripPurpose } from '@fobless/shared';
import type { SeedUsers } from './accounts';
import type { SeedCars } from './cars';

export interface Place extends Position {
  name: string;
}

export interface Outing {
  place: Place & { distanceKm: number };
  driver: keyof SeedUsers;
  purpose: TripPurpose;
  note?: string;
  /** Local hours of the day at which the two trips start. */
  hours: [number, number];
  /** Weekdays, from 0 for Sunday, and how many of them in 100 have this outing. */
  schedule:
    { weekdays: number[]; probabilityPct: number } | { dayOffset: number };
}

function createPlace(
  name: string,
  lat: number,
  lon: number,
  distanceKm: number
): Outing['place'] {
  return { name, lat, lon, distanceKm };
}

const OFFICE = createPlace('Office, Chodov', 50.0281, 14.4946, 11.4);
const WORKSHOP = createPlace('Workshop, Zličín', 50.0552, 14.2885, 18.2);
const SCHOOL = createPlace('School, Karlín', 50.0929, 14.4561, 5.8);
const SUPERMARKET = createPlace('Supermarket, Eden', 50.0678, 14.4674, 6.1);
const POOL = createPlace('Pool, Podolí', 50.0503, 14.4172, 8.3);
const AIRPORT = createPlace('Prague Airport', 50.1062, 14.2669, 19.5);
const PILSEN = createPlace('Plzeň', 49.7475, 13.3776, 96);
const SUPPLIER = createPlace('Mladá Boleslav', 50.4114, 14.9032, 61);
const COTTAGE = createPlace('Cottage, Slapy', 49.8136, 14.3958, 41);
const RENTAL_DESTINATION = createPlace('Kutná Hora', 49.9484, 15.2682, 84);

const WORKDAYS = [1, 2, 3, 4, 5];

export const OUTINGS_BY_CAR: Record<keyof SeedCars, Outing[]> = {
  exclusive: [
    // The finished rental of the sharing seed.
    {
      place: RENTAL_DESTINATION,
      driver: 'renter',
      purpose: 'private',
      hours: [8.5, 18],
      schedule: { dayOffset: -13 },
    },
    {
      place: SCHOOL,
      driver: 'driver',
      purpose: 'private',
      hours: [6.75, 7.5],
      schedule: { weekdays: WORKDAYS, probabilityPct: 65 },
    },
    {
      place: PILSEN,
      driver: 'owner',
      purpose: 'business',
      note: 'Client visit',
      hours: [9, 15],
      schedule: { weekdays: [4], probabilityPct: 60 },
    },
    {
      place: WORKSHOP,
      driver: 'driver',
      purpose: 'business',
      note: 'Site inspection',
      hours: [9.5, 12],
      schedule: { weekdays: [1, 2], probabilityPct: 70 },
    },
    {
      place: POOL,
      driver: 'bookingOnlyDriver',
      purpose: 'private',
      hours: [17.5, 19.5],
      schedule: { weekdays: [1, 3], probabilityPct: 80 },
    },
    {
      place: COTTAGE,
      driver: 'driver',
      purpose: 'private',
      hours: [9.5, 17.5],
      schedule: { weekdays: [6], probabilityPct: 55 },
    },
  ],
  standard: [
    {
      place: OFFICE,
      driver: 'owner',
      purpose: 'private',
      hours: [8, 17],
      schedule: { weekdays: [1, 2, 5], probabilityPct: 75 },
    },
    {
      place: SUPPLIER,
      driver: 'driver',
      purpose: 'business',
      note: 'Supplier meeting',
      hours: [9, 14],
      schedule: { weekdays: [3], probabilityPct: 60 },
    },
    {
      place: AIRPORT,
      driver: 'driver',
      purpose: 'private',
      hours: [18, 19],
      schedule: { weekdays: [0], probabilityPct: 30 },
    },
  ],
  basic: [
    {
      place: SUPERMARKET,
      driver: 'owner',
      purpose: 'private',
      hours: [10, 11.25],
      schedule: { weekdays: [3, 6], probabilityPct: 85 },
    },
  ],
};
