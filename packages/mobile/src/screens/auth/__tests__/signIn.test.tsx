import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  backend,
  fillFields,
  launchApp,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';

async function signIn(email, password) {
  await fillFields({ Email: email, Password: password });
  await pressControl('Sign in');
}

describe('Sign in', () => {
  it('leads to the car list', async () => {
    const { owner } = await backend.pairCar();
    await launchApp();

    await signIn(` ${owner.email.toUpperCase()} `, owner.password);

    expect(
      await screen.findByRole('button', { name: /4AX 2291/ })
    ).toBeOnTheScreen();
  });

  it('leads to Pair unit for a user without a car', async () => {
    const user = await backend.createUser();
    await launchApp();

    await signIn(user.email, user.password);

    expect(await screen.findByLabelText('Serial number')).toBeOnTheScreen();
  });

  it('shows a refusal inline and keeps the address', async () => {
    await launchApp();

    await signIn('nobody@example.com', 'wrong password');

    expect(
      await screen.findByText("That email and password don't match.")
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'nobody@example.com'
    );
  });

  it.each([
    ['a refusal', 'nobody@example.com', "That email and password don't match."],
    ["a field's error", '', 'This is required.'],
  ])('has VoiceOver speak %s', async (_description, email, expectedText) => {
    await launchApp();

    await signIn(email, 'wrong password');

    await waitFor(() =>
      expect(
        AccessibilityInfo.announceForAccessibilityWithOptions
      ).toHaveBeenCalledWith(expectedText, { queue: true })
    );
  });

  it('says so when the server cannot be reached', async () => {
    await launchApp({ switches: { online: false } });

    await signIn('anna@example.com', 'any password');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  });

  it('keeps the token out of the persisted store', async () => {
    const user = await backend.createUser();
    const phone = await launchApp();

    await signIn(user.email, user.password);

    await waitFor(async () =>
      expect(await phone.storage.getItem('persist:fobless')).toContain(
        user.email
      )
    );
    expect(await phone.storage.getItem('persist:fobless')).not.toContain(
      await phone.keystore.getToken()
    );
  });

  it("starts in the phone's language", async () => {
    await launchApp({ languageTags: ['sk-SK', 'cs-CZ'] });

    expect(
      await screen.findByRole('button', { name: 'Přihlásit se' })
    ).toBeOnTheScreen();
  });

  it('asks for the server first if the build names none', async () => {
    await launchApp({ buildConfig: { defaultServerUrl: '' } });

    await pressControl('Connect to your server');
    await fillFields({ 'Server address': `${backend.serverUrl}/` });
    await pressControl('Connect');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});

describe('mailed links', () => {
  async function openMagicLink(email) {
    const phone = await launchApp();
    await fillFields({ Email: email });
    await pressControl('Email me a sign-in link');
    await screen.findByText('Check your email');
    phone.links.receiveUrl(
      `fobless://link/sign-in?code=${await backend.getMailedCode(email)}`
    );
  }

  it('signs in when a magic link is opened', async () => {
    const { owner } = await backend.pairCar();

    await openMagicLink(owner.email);

    expect(await screen.findByText('Your cars')).toBeOnTheScreen();
  });

  it('shows that a link is being sent again', async () => {
    const { email } = await backend.createUser();
    await launchApp();
    await fillFields({ Email: email });
    await pressControl('Email me a sign-in link');

    fireEvent.press(
      await screen.findByRole('button', { name: 'Send it again' })
    );

    expect(screen.getByRole('button', { name: 'Send it again' })).toBeBusy();
  });

  it('asks an unconfirmed owner for the plate', async () => {
    const owner = await backend.createUser({ isEmailConfirmed: false });
    await backend.pairCar({ owner });
    await openMagicLink(owner.email);

    await fillFields({ Plate: '4ax2291' });
    await pressControl('Sign in');

    expect(await screen.findByText('Your cars')).toBeOnTheScreen();
  });

  it('resets the password with a typed code', async () => {
    const { owner } = await backend.pairCar();
    await launchApp();
    await fillFields({ Email: owner.email });
    await pressControl('Forgot password?');
    await pressControl('Send the link');

    await fillFields({ 'New password': 'a brand new password' });
    await fillFields({
      'Code from the email': await backend.getMailedCode(owner.email),
    });
    await pressControl('Save and sign in');

    expect(await screen.findByText('Your cars')).toBeOnTheScreen();
  });

  it('confirms the address when its link launches the app', async () => {
    const user = await backend.createUser({ isEmailConfirmed: false });
    const code = await backend.getMailedCode(user.email);

    (await launchApp({ user })).links.receiveUrl(
      `https://cars.example.com/link/confirm-email?code=${code}`
    );

    expect(
      await screen.findByText('Your email is confirmed.')
    ).toBeOnTheScreen();
  });
});

describe('an ended session', () => {
  it('returns to Sign in on a 401', async () => {
    const user = await backend.createUser();

    await launchApp({ user: { ...user, token: 'revoked' } });

    expect(await screen.findByText(/You've been signed out/)).toBeOnTheScreen();
  });

  it('clears the token and the cached cars', async () => {
    const { owner, phone } = await launchDashboard();

    await backend.callApi(owner, 'POST', '/auth/logout');

    await waitFor(async () =>
      expect(await phone.storage.getItem('persist:fobless')).not.toContain(
        'Octavia'
      )
    );
    expect(await phone.keystore.getToken()).toBeNull();
  });
});
