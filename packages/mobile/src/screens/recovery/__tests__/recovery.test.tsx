import { raiseTestAlert } from '@fobless/dev/src/testing/alerts';
import { screen } from '@testing-library/react-native';
import {
  backend,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';
import { waitForNotification } from '../../../__tests__/support/notifications';
import { setUpRequestLog } from '../../../__tests__/support/requests';

const COMPONENT_ERROR = new Error('Component error');

const { waitForResponse } = setUpRequestLog();

async function launchFailingApp() {
  const { owner, car, phone } = await launchDashboard();
  await waitForResponse('/push-registration');
  phone.crashReporter.recordError = jest.fn();
  phone.speechRecognizer.requestAccess = () => {
    throw COMPONENT_ERROR;
  };
  await pressControl('Voice command');
  await screen.findByText('The app hit a problem');
  return { owner, car, phone };
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockReturnValue());
afterEach(() => console.error.mockRestore());

describe('an error in a component', () => {
  it('goes to the crash reporter', async () => {
    const { phone } = await launchFailingApp();

    expect(phone.crashReporter.recordError).toHaveBeenCalledWith(
      COMPONENT_ERROR
    );
  });

  it('leaves alarms showing as notifications', async () => {
    const { owner, car, phone } = await launchFailingApp();

    const alert = await raiseTestAlert(backend, { owner, car }, 'tow');

    expect(await waitForNotification(phone)).toMatchObject({
      target: { screen: 'alert', alertId: alert.id },
    });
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
