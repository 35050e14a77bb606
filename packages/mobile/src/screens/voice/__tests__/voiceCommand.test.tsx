import { addDriver } from '@fobless/dev/src/testing/sharing';
import { screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  launchApp,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';

function waitForListening({ speechRecognizer }, isListening) {
  return waitFor(() => expect(speechRecognizer.isListening).toBe(isListening));
}

async function startListening(phone) {
  await pressControl('Voice command');
  await waitForListening(phone, true);
}

describe('a voice command', () => {
  it('shows a partial result and does not act on it', async () => {
    const { phone } = await launchDashboard();
    await startListening(phone);

    phone.speechRecognizer.emitPartialResult('unlock the car');

    await screen.findByRole('heading', { name: 'Unlock the car' });
    expect(screen.queryByText('Unlocking Octavia')).toBeNull();
  });

  it('acts on the default car while another is on the dashboard', async () => {
    const { owner } = await backend.pairCar();
    const { phone } = await launchDashboard({
      owner,
      details: { name: 'Golf' },
    });
    await startListening(phone);
    await screen.findByText('Voice controls this default car, not Golf.');

    phone.speechRecognizer.emitFinalResult('lock');

    expect(await screen.findByText('Octavia is locked')).toBeOnTheScreen();
  });

  it('asks before it unlocks a car that is not on the dashboard', async () => {
    const { owner } = await backend.pairCar();
    const { phone } = await launchDashboard({
      owner,
      details: { name: 'Golf' },
    });
    await startListening(phone);

    phone.speechRecognizer.emitFinalResult('unlock');
    await pressControl('Unlock Octavia');

    expect(await screen.findByText('Octavia is unlocked')).toBeOnTheScreen();
  });

  it.each([
    ["Don't unlock", 'OK, nothing was sent'],
    ['Is it locked', 'That sounded like a question'],
    ['Unlock the trunk', "We didn't understand that"],
    ['', "We didn't hear anything"],
  ])('answers "%s" with "%s"', async (transcript, expectedTitle) => {
    const { phone } = await launchDashboard();
    await startListening(phone);

    phone.speechRecognizer.emitFinalResult(transcript);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('listens again after a failure', async () => {
    const { phone } = await launchDashboard({
      switches: { speechRecognition: false },
    });
    await pressControl('Voice command');
    await screen.findByText("Voice isn't available");
    phone.switches.speechRecognition.setIsOn(true);

    await pressControl('Try again');

    await waitForListening(phone, true);
  });

  it('stops listening when the sheet closes', async () => {
    const { phone } = await launchDashboard();
    await startListening(phone);

    await pressControl('Close');

    await waitForListening(phone, false);
  });

  it('stops listening when the phone goes offline', async () => {
    const { phone } = await launchDashboard();
    await startListening(phone);

    phone.switches.online.setIsOn(false);

    await waitForListening(phone, false);
  });

  it("leads to the system's settings when the microphone is denied", async () => {
    const { phone } = await launchDashboard({
      switches: { microphone: false },
    });
    await pressControl('Voice command');

    await pressControl('Open settings');

    expect(phone.links.outgoingItems).toEqual(['app-settings:']);
  });

  it('is refused for a driver without the lock permission', async () => {
    const { owner, car } = await backend.pairCar();
    const { driver } = await addDriver(backend, owner, car, {
      permissions: ['hazards'],
    });
    await launchApp({ user: driver, car });

    await pressControl('Voice command');

    expect(
      await screen.findByText("You can't lock or unlock Octavia")
    ).toBeOnTheScreen();
  });
});
