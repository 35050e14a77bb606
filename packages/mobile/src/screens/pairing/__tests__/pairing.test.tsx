import { screen } from '@testing-library/react-native';
import {
  backend,
  fillFields,
  launchApp,
  pressControl,
} from '../../../__tests__/support';

const CAR_FIELDS = {
  'Car name': 'Golf',
  Make: 'Volkswagen',
  Model: 'Golf',
  Plate: '1ab 2345',
  Year: '2021',
};

async function submitUnit({ serial, activationCode }) {
  const user = await backend.createUser();
  await launchApp({ user });
  await pressControl('Pair unit');
  await fillFields({
    'Serial number': serial,
    'Activation code': activationCode,
  });
  await pressControl('Continue');
  return user;
}

describe('Pair unit', () => {
  it('shows a wrong code beside its field', async () => {
    await submitUnit({
      ...(await backend.createUnit()),
      activationCode: 'K7QD-92MX-4TPA',
    });

    expect(
      await screen.findByText(/That serial number and code don't match/)
    ).toBeOnTheScreen();
  });

  it('needs an answer to the start permit question', async () => {
    await submitUnit(await backend.createUnit({ tier: 'standard' }));

    await fillFields(CAR_FIELDS);
    await pressControl('Add car');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('tells an unconfirmed user that invites appear after confirming', async () => {
    await launchApp({
      user: await backend.createUser({ isEmailConfirmed: false }),
    });

    await pressControl('Pair unit');
    await screen.findByLabelText('Serial number');

    expect(
      screen.getByText(/Invites appear after you confirm/)
    ).toBeOnTheScreen();
  });
});
