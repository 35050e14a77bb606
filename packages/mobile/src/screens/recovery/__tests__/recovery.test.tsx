import { screen } from '@testing-library/react-native';
import { launchDashboard, pressControl } from '../../../__tests__/support';

const COMPONENT_ERROR = new Error('Component error');

async function launchFailingApp() {
  const { phone } = await launchDashboard();
  phone.crashReporter.recordError = jest.fn();
  phone.speechRecognizer.requestAccess = () => {
    throw COMPONENT_ERROR;
  };
  await pressControl('Voice command');
  await screen.findByText('The app hit a problem');
  return phone;
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockReturnValue());
afterEach(() => console.error.mockRestore());

describe('an error in a component', () => {
  it('goes to the crash reporter', async () => {
    const phone = await launchFailingApp();

    expect(phone.crashReporter.recordError).toHaveBeenCalledWith(
      COMPONENT_ERROR
    );
  });

  it('returns to the dashboard on Restart', async () => {
    await launchFailingApp();

    await pressControl('Restart the app');

    expect(
      await screen.findByRole('button', { name: 'Unlock' })
    ).toBeOnTheScreen();
  });

  it('returns to Sign in on Sign out', async () => {
    await launchFailingApp();

    await pressControl('Sign out');

    expect(
      await screen.findByRole('button', { name: 'Sign in' })
    ).toBeOnTheScreen();
  });
});
