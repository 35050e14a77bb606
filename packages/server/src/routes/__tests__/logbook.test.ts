import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import { describe, expect, it } from 'vitest';
import {
  createTestDriver,
  createTestUser,
  getTestTime,
  setUpTestServer,
} from '../../__tests__/support';
import {
  createEarlierDriver,
  driveTestTrip,
  editTestTrip,
  pairPricedCar,
  storeTestRecords,
} from '../../__tests__/support/trips';

setUpTestServer();

const XLSX_HEADER_ROW_NUMBER = 4;

async function createDescribedTrip(locale, changes = {}, tripFields = {}) {
  const owner = await createTestUser({ locale, displayName: 'Anna' });
  const { car } = await pairPricedCar({ owner });
  await editTestTrip(owner, await driveTestTrip(car, tripFields), changes);
  return { owner, car };
}

function downloadLogbook(user, car, query) {
  return user.api
    .get(`/cars/${car.id}/logbook`)
    .query(query)
    .responseType('blob')
    .expect(200);
}

async function downloadCsvText(user, car, filter = {}) {
  return (
    await downloadLogbook(user, car, { format: 'csv', ...filter })
  ).body.toString();
}

async function downloadCsvRows(user, car, filter) {
  return parse(await downloadCsvText(user, car, filter), {
    bom: true,
    columns: true,
  });
}

async function downloadSheet(user, car, sheetName) {
  const { body } = await downloadLogbook(user, car, { format: 'xlsx' });
  const workbook = await new ExcelJS.Workbook().xlsx.load(body);
  return workbook.getWorksheet(sheetName);
}

/** Returns the rows below the header, each as an object by column header. */
async function downloadSheetRows(user, car, sheetName) {
  const sheet = await downloadSheet(user, car, sheetName);
  const [headers, ...rows] = sheet
    .getSheetValues()
    .slice(XLSX_HEADER_ROW_NUMBER);
  return rows
    .filter(Boolean)
    .map(row =>
      Object.fromEntries(
        row.flatMap((value, index) => [[headers[index], value]])
      )
    );
}

describe('the CSV logbook', () => {
  it('has a BOM, commas and decimal points in English', async () => {
    const { owner, car } = await createDescribedTrip('en', {
      origin: 'Home',
      destination: 'Pilsen',
    });

    expect(await downloadCsvText(owner, car)).toBe(
      '\uFEFFNo.,Date,Start,End,Driver,Origin,Destination,Odometer start (km),Odometer end (km),' +
        'Distance (km),Fuel (L),Consumption (L/100 km),Cost (EUR),Purpose,Note,Odometer gap before (km)\r\n' +
        '1,2027-01-08,11:00,12:00,Unknown,Home,Pilsen,1000,1100,100,6.5,6.5,10.73,No purpose,,\r\n'
    );
  });

  it("prefers the requested language to the user's", async () => {
    const { owner, car } = await createDescribedTrip('en');

    expect(await downloadCsvText(owner, car, { locale: 'de' })).toContain(
      'Nr.;Datum;'
    );
  });

  it.each([
    ['cs', 'Neznámý', 'Služební'],
    ['de', 'Unbekannt', 'Geschäftlich'],
    ['pl', 'Nieznany', 'Służbowy'],
  ])(
    'has semicolons, decimal commas and the note in one cell in %s',
    async (locale, driver, purpose) => {
      const { owner, car } = await createDescribedTrip(locale, {
        purpose: 'business',
        note: 'Plzeň; "servis"',
      });

      expect((await downloadCsvText(owner, car)).split('\r\n')[1]).toBe(
        `1;08.01.2027;11:00;12:00;${driver};;;1000;1100;100;6,5;6,5;10,73;${purpose};"Plzeň; ""servis""";`
      );
    }
  );

  it.each(['=1+1', '+420', '-2+3', '@SUM(A1)'])(
    'keeps the note %s from becoming a formula',
    async note => {
      const { owner, car } = await createDescribedTrip('en', { note });

      expect(await downloadCsvRows(owner, car)).toMatchObject([
        { Note: `'${note}` },
      ]);
    }
  );

  it('writes a negative odometer gap as a number', async () => {
    const { owner, car } = await createDescribedTrip('en');
    await driveTestTrip(car, { startAt: getTestTime('07:00'), startKm: 902.5 });

    expect(
      (await downloadCsvRows(owner, car))[1]['Odometer gap before (km)']
    ).toBe('-2.5');
  });

  it("puts a trip at 23:30 UTC on 31 December in Prague's January", async () => {
    const { owner, car } = await createDescribedTrip(
      'en',
      {},
      { startAt: '2026-12-31T23:30:00Z' }
    );

    expect(
      await downloadCsvRows(owner, car, { month: '2027-01' })
    ).toMatchObject([{ Date: '2027-01-01', Start: '00:30' }]);
  });

  it('numbers the trips through several batches', async () => {
    const { owner, car } = await pairPricedCar();
    await storeTestRecords(
      car,
      Array.from({ length: 120 }, (_, index) => ({
        sequenceNumber: index,
        recordedAt: new Date(Date.UTC(2027, 0, 2, 0, index)).toISOString(),
        status: { engineOn: index % 2 === 0, odometerKm: 1000 + index },
      }))
    );

    expect((await downloadCsvRows(owner, car)).at(-1)).toMatchObject({
      'No.': '60',
      'Odometer end (km)': '1119',
    });
  });

  it("has no trip from before a driver's access", async () => {
    const { car } = await createDescribedTrip('en');

    expect(await downloadCsvRows(await createTestDriver(car), car)).toEqual([]);
  });
});

describe('the XLSX logbook', () => {
  it('is named after the car and the period', async () => {
    const { owner, car } = await createDescribedTrip('cs');

    const { headers } = await downloadLogbook(owner, car, {
      format: 'xlsx',
      month: '2027-01',
    });

    expect(headers['content-disposition']).toContain(
      'Kniha-jizd-4AX-2291-2027-01-01-2027-01-31.xlsx'
    );
  });

  it('has dates, numbers and text in typed cells', async () => {
    const { owner, car } = await createDescribedTrip('cs', {
      origin: '=1+1',
      note: 'Plzeň; "servis"',
    });

    expect(
      (await downloadSheetRows(owner, car, 'Kniha jízd'))[0]
    ).toMatchObject({
      Začátek: new Date('2027-01-08T11:00:00Z'),
      'Palivo (l)': 6.5,
      Odkud: '=1+1',
      Poznámka: 'Plzeň; "servis"',
    });
  });

  it.each([
    ['Logbook', 'Date'],
    ['Edits', 'Trip date'],
  ])('has no time of day in the %s column %s', async (sheetName, header) => {
    const { owner, car } = await createDescribedTrip(
      'en',
      { purpose: 'business' },
      { startAt: '2026-12-31T23:30:00Z' }
    );

    const [row] = await downloadSheetRows(owner, car, sheetName);

    expect(row[header]).toEqual(new Date('2027-01-01T00:00:00Z'));
  });

  it('totals the distance by purpose', async () => {
    const { owner, car } = await createDescribedTrip('en', {
      purpose: 'business',
    });
    await driveTestTrip(car, {
      startAt: getTestTime('07:00'),
      startKm: 960,
      distanceKm: 40,
    });

    const rows = await downloadSheetRows(owner, car, 'Logbook');

    expect(
      rows.slice(2, 6).map(row => [row.Destination, row['Distance (km)']])
    ).toEqual([
      ['Total', 140],
      ['Business', 100],
      ['Private', 0],
      ['No purpose', 40],
    ]);
  });

  it('totals no fuel or cost when no trip has any', async () => {
    const { owner, car } = await pairPricedCar();
    await driveTestTrip(car, { fuelLitres: null });

    const [, totalRow] = await downloadSheetRows(owner, car, 'Logbook');

    expect(totalRow).toEqual({ Destination: 'Total', 'Distance (km)': 100 });
  });

  it('names the driver in the subtitle without viewStats', async () => {
    const { car } = await pairPricedCar();
    const driver = await createEarlierDriver(car, {
      displayName: 'Tomáš',
      permissions: ['lock'],
    });

    const sheet = await downloadSheet(driver, car, 'Logbook');

    expect(sheet.getCell('A2').text).toContain('Driver: Tomáš');
  });

  it('has a sheet of edits', async () => {
    const { owner, car } = await createDescribedTrip('en', {
      purpose: 'business',
    });

    expect(await downloadSheetRows(owner, car, 'Edits')).toMatchObject([
      {
        'Trip no.': 1,
        'Edited by': 'Anna',
        Field: 'Purpose',
        'Old value': 'No purpose',
        'New value': 'Business',
      },
    ]);
  });

  it.each(['Logbook', 'Edits'])(
    'names no place in the sheet %s without viewLocation',
    async sheetName => {
      const { car } = await createDescribedTrip('en', {
        destination: 'Clinic',
      });
      const driver = await createEarlierDriver(car, {
        permissions: ['viewStats'],
      });

      expect(
        JSON.stringify(await downloadSheetRows(driver, car, sheetName))
      ).not.toContain('Clinic');
    }
  );
});
