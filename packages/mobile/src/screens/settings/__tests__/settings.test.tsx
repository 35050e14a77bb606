import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  fillFields,
  launchApp,
  pressControl,
} from '../../../__tests__/support';

async function openSettings(user) {
  user ??= await backend.createUser();
  await launchApp({ user });
  await pressControl('Settings');
  return user;
}

async function openAccount(user) {
  const { displayName } = await openSettings(user);
  await pressControl(displayName);
}

async function choosePolish() {
  await pressControl(/Language/);
  await pressControl('Polski', 'radio');
}

async function signOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out of this phone?');
  await pressControl('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('Settings', () => {
  it('saves the language to the account', async () => {
    const user = await openSettings();

    await choosePolish();

    await waitFor(async () =>
      expect((await backend.callApi(user, 'GET', '/me')).locale).toBe('pl')
    );
  });

  it('ends the session on the server at sign-out', async () => {
    const user = await openSettings();

    await signOut();

    await expect(backend.callApi(user, 'GET', '/me')).rejects.toThrow('401');
  });

  it('ends the session on reconnecting after an offline sign-out', async () => {
    const user = await backend.createUser();
    const phone = await launchApp({ user, switches: { online: false } });
    await pressControl('Settings');
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new TypeError('Network request failed'));
    await signOut().finally(() => fetchSpy.mockRestore());
    await backend.callApi(user, 'GET', '/me');

    phone.switches.online.setIsOn(true);

    await waitFor(() =>
      expect(backend.callApi(user, 'GET', '/me')).rejects.toThrow('401')
    );
  });
});

describe('Account', () => {
  it('shows a wrong current password beside its field', async () => {
    await openAccount();
    await pressControl('Change password');

    await fillFields({
      'Current password': 'wrong password',
      'New password': 'a brand new password',
    });
    await pressControl('Save');

    expect(
      await screen.findByText("That isn't your current password.")
    ).toBeOnTheScreen();
  });

  it('signs another device out', async () => {
    const user = await backend.createUser();
    const tablet = await backend.callApi(null, 'POST', '/auth/login', {
      ...user,
      deviceName: 'iPad',
    });
    await openAccount(user);
    await pressControl('Signed-in devices');

    await pressControl('Sign out: iPad');

    await screen.findByText('iPad is signed out.');
    await expect(backend.callApi(tablet, 'GET', '/me')).rejects.toThrow('401');
  });

  it('tells an owner why the account cannot be deleted', async () => {
    await openAccount((await backend.pairCar()).owner);

    expect(
      await screen.findByText('You own 1 car. Delete or transfer it first.')
    ).toBeOnTheScreen();
  });

  it('deletes the account after a confirmation', async () => {
    await openAccount();

    await pressControl('Delete account');
    await pressControl('Delete for good');

    expect(
      await screen.findByText('Your account has been deleted.')
    ).toBeOnTheScreen();
  });

  it('confirms a deletion whose response arrives after the socket has closed', async () => {
    await openAccount();
    const sendRequest = globalThis.fetch;
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (request, options) => {
        const response = await sendRequest(request, options);
        if (request.method === 'DELETE') {
          await screen.findByText(/^Sign in to Fobless/);
          fetchSpy.mockRestore();
        }
        return response;
      });

    await pressControl('Delete account');
    await pressControl('Delete for good');

    expect(
      await screen.findByText('Your account has been deleted.')
    ).toBeOnTheScreen();
  });
});
