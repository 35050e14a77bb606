export const DATA_COLUMNS = [
  'date',
  'time',
  'route',
  'odometer',
  'distance',
  'fuel',
  'cost',
  'driver',
  'purpose',
  'note',
] as const;

// The checkbox before the data, and the details button after it.
const CONTROL_COLUMN_COUNT = 2;

export const COLUMN_COUNT = DATA_COLUMNS.length + CONTROL_COLUMN_COUNT;
