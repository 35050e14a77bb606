import { screen } from '@testing-library/react-native';
import {
  backend,
  launchDashboard,
  pressControl,
} from '../../../__tests__/support';

describe('Command sheet', () => {
  it.each([
    ['Siren', 'Sound the siren', 'The siren is sounding'],
    ['Immobilize', 'Immobilize now', 'Octavia is immobilized'],
  ])(
    'runs %s after a second confirmation',
    async (button, confirmation, expectedTitle) => {
      await launchDashboard();

      await pressControl(button);
      await pressControl(confirmation);

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    }
  );

  it.each([/^Remote start$/, /^Heater$/])(
    'warns about closed garages before %s',
    async name => {
      await launchDashboard();

      await pressControl('Climate');
      await pressControl(name);

      expect(
        await screen.findByText('Never in a closed garage')
      ).toBeOnTheScreen();
    }
  );

  it("explains the unit's refusal", async () => {
    await launchDashboard({
      status: { locked: false, doors: { trunk: true } },
    });

    await pressControl('Lock');

    expect(
      await screen.findByText(/A door or the trunk is open/)
    ).toBeOnTheScreen();
  });

  it('reports the result after the sheet was closed', async () => {
    const { car } = await launchDashboard();
    await backend.runSimulatorAction(car, 'offline');
    await pressControl('Unlock');
    await pressControl('Close');

    await backend.runSimulatorAction(car, 'offline');

    expect(
      await screen.findByRole('alert', { name: 'Octavia is unlocked' })
    ).toBeOnTheScreen();
  });
});
