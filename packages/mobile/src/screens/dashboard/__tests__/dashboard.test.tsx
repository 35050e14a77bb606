import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';

describe('Car dashboard', () => {
  it('follows a door that opens', async () => {
    const { car } = await launchDashboard();

    await backend.sendRecord(car, { status: { doors: { fr: true } } });

    expect(
      await screen.findByLabelText('Front right door: Open')
    ).toBeOnTheScreen();
  });

  it('shows a door that the unit does not report as unknown', async () => {
    await launchDashboard({ status: { doors: { fl: false } } });

    expect(screen.getByLabelText('Rear left door: Unknown')).toBeOnTheScreen();
  });

  it.each([
    [{ locked: false }, 'Parked and unlocked'],
    [{ engineOn: true }, 'Engine running with no driver'],
    [{ immobilized: true }, 'Immobilized'],
  ])('for the status %j warns "%s"', async (status, expectedText) => {
    await launchDashboard({ status });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('enables commands when the connection returns', async () => {
    const { phone } = await launchDashboard({ switches: { online: false } });

    phone.switches.online.setIsOn(true);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled()
    );
  });

  it('says that the car needs a start permit', async () => {
    await launchDashboard({ details: { isStartPermitRequired: true } });

    expect(screen.getByText(/^This car starts only after/)).toBeOnTheScreen();
  });

  it('shows a start permit until the engine starts', async () => {
    const { car } = await launchDashboard();
    await pressControl('Start permit');
    await pressControl('Close');
    await screen.findByText(/^Ready for one start until/);

    await backend.sendRecord(car, { status: { engineOn: true } });

    await screen.findByLabelText('Engine: Running');
    expect(screen.queryByText(/^Ready for one start until/)).toBeNull();
  });
});
