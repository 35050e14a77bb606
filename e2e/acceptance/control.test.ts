import { DEFAULT_COMMAND_TIMING } from '@fobless/dev/src/simulator/UnitSimulator';
import { MINUTE_MS } from '@fobless/shared';
import { expect, test } from '../support/fixtures';

test('check 1: a new account pairs a car, which is listed with its tier and status', async ({
  phone,
  backend,
}) => {
  const unit = await backend.createUnit({
    tier: 'standard',
    status: { fuelPct: 68 },
  });
  await phone.launchApp();

  await phone.tapButton('Create an account');
  await phone.fillFields({
    'Your name': 'Jana',
    Email: `${unit.serial}@example.com`,
    Password: 'a long enough password',
  });
  await phone.tapButton('Create account');
  await phone.fillFields({
    'Serial number': unit.serial.toLowerCase(),
    'Activation code': unit.activationCode,
  });
  await phone.tapButton('Continue');
  await phone.fillFields({
    'Car name': 'Golf',
    Make: 'Volkswagen',
    Model: 'Golf',
    Plate: '1ab 2345',
    Year: '2021',
  });
  await phone.getByRole('radio', 'No').click();
  await phone.tapButton('Add car');
  await phone.tapButton('Golf');

  await expect(phone.getButton(/1AB 2345/)).toHaveText(
    /Golf.*Locked.*Engine off.*Standard.*68%.*12\.6\sV.*Just now/
  );
});

test('check 2: one tap on Lock reaches done, and the dashboard shows locked', async ({
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar({
    status: { locked: false },
    timing: DEFAULT_COMMAND_TIMING,
  });
  await phone.launchApp(owner, car);

  await phone.tapButton('Lock');

  await expect(
    phone.getByRole('group', 'Car responded: complete')
  ).toBeVisible();
  await expect(phone.getByRole('group', 'Done: complete')).toBeVisible();
  await expect(phone.getByRole('heading', 'Locked')).toBeVisible();
});

test('check 3: an offline phone shows the last status with its age, and disables commands', async ({
  page,
  phone,
  backend,
}) => {
  await backend.setClockOffset(-3 * MINUTE_MS);
  const { owner } = await backend.pairCar();
  await phone.launchApp(owner);
  await phone.tapText('Octavia');
  await page.waitForFunction(() =>
    /selectedCarId\\":\\"/.test(localStorage['persist:fobless'])
  );

  await page.route('**/api/**', route => route.abort());
  await phone.setSwitch('online', false);
  await page.reload();

  await expect(phone.getText('Parked · updated 3 min ago')).toBeVisible();
  await expect(phone.getText('No connection')).toBeVisible();
  for (const name of [
    'Lock',
    'Unlock',
    'Hazards',
    'Start permit',
    'Climate',
    'Siren',
    'Immobilize',
  ]) {
    await expect(phone.getButton(name)).toBeDisabled();
  }
});

test('check 4: a command that is never acked times out after 60 s', async ({
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar();
  await backend.runSimulatorAction(car, 'neverAck');
  await phone.launchApp(owner, car);
  await phone.tapButton('Unlock');
  await phone.getByRole('group', 'Sent: complete').waitFor();

  await backend.setClockOffset(MINUTE_MS);

  await expect(phone.getText('Car not reachable; try again.')).toBeVisible();
});

test('check 5: a Basic car without the add-on has no Siren button', async ({
  phone,
  backend,
}) => {
  const { owner, car } = await backend.pairCar({ tier: 'basic', addOns: [] });

  await phone.launchApp(owner, car);

  await expect(phone.getButton('Hazards')).toBeEnabled();
  await expect(phone.getButton('Siren')).toHaveCount(0);
});

test('a command reaches done by polling when the event socket is blocked', async ({
  page,
  phone,
  backend,
}) => {
  await page.routeWebSocket('**/events', socket => socket.close());
  const { owner, car } = await backend.pairCar();
  await phone.launchApp(owner, car);

  await phone.tapButton('Unlock');

  await expect(phone.getByRole('heading', 'Unlocked')).toBeVisible();
});
