import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import filters from './filters.json';
import logbook from './logbook.json';
import usage from './usage.json';

export const de = { auth, common, errors, filters, logbook, usage };
