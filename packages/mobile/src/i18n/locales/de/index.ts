import addOns from './addOns.json';
import alerts from './alerts.json';
import auth from './auth.json';
import bookings from './bookings.json';
import cars from './cars.json';
import commands from './commands.json';
import common from './common.json';
import contacts from './contacts.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import map from './map.json';
import settings from './settings.json';
import sharing from './sharing.json';
import status from './status.json';
import trips from './trips.json';
import voice from './voice.json';

export const de = {
  addOns,
  alerts,
  auth,
  bookings,
  cars,
  commands,
  common,
  contacts,
  dashboard,
  errors,
  map,
  settings,
  sharing,
  status,
  trips,
  voice,
};
