import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  backend,
  fillFields,
  launchAsOwner,
  pressControl,
} from '../../../__tests__/support';

async function openCarDetails() {
  const { owner, car } = await launchAsOwner('CarDetails');
  return () => backend.callApi(owner, 'GET', `/cars/${car.id}`);
}

async function requireStartPermit() {
  fireEvent(
    await screen.findByRole('switch', { name: 'Require a start permit' }),
    'valueChange',
    true
  );
}

describe('Car details', () => {
  it('saves a price typed with a decimal comma', async () => {
    await openCarDetails();
    await pressControl('Edit details');

    await fillFields({ 'Price per litre': '1,729' });
    await pressControl('Save');

    expect(await screen.findByText('1.729 EUR')).toBeOnTheScreen();
  });

  it('saves a time zone that was found by its city', async () => {
    const getStoredCar = await openCarDetails();
    await pressControl('Edit details');

    await pressControl(/^Time zone:/);
    await fillFields({ 'Search for a city': 'são paulo' });
    fireEvent.press(await screen.findByRole('radio', { name: /Sao Paulo/ }));
    await pressControl('Save');

    await waitFor(async () =>
      expect((await getStoredCar()).timeZone).toBe('America/Sao_Paulo')
    );
  });

  it('follows a change that another phone makes', async () => {
    const { owner, car } = await launchAsOwner('CarDetails');
    await screen.findByText('1.65 EUR');

    await backend.callApi(owner, 'PATCH', `/cars/${car.id}`, {
      fuelPricePerLitre: 1.729,
    });

    expect(await screen.findByText('1.729 EUR')).toBeOnTheScreen();
  });

  it('shows a spinner while the start permit setting is being saved', async () => {
    await openCarDetails();

    await requireStartPermit();

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('saves the start permit setting', async () => {
    const getStoredCar = await openCarDetails();

    await requireStartPermit();

    await waitFor(async () =>
      expect((await getStoredCar()).isStartPermitRequired).toBe(true)
    );
  });

  it("offers the export of this car's whole logbook before deleting it", async () => {
    const { car, phone } = await launchAsOwner('CarDetails');
    const { portalUrl } = await backend.callApi(null, 'GET', '/server-info');
    await pressControl('Delete car');

    await pressControl('Export the logbook first');

    await waitFor(() =>
      expect(phone.links.outgoingItems).toEqual([
        `${portalUrl}?car=${car.id}&period=all`,
      ])
    );
  });

  it('says why the logbook cannot be exported without a connection', async () => {
    await launchAsOwner('CarDetails', { switches: { online: false } });
    await pressControl('Delete car');

    await pressControl('Export the logbook first');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  });

  it('shows a new activation code after deleting the car', async () => {
    await openCarDetails();

    await pressControl('Delete car');
    await pressControl('Delete for good');

    expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeOnTheScreen();
  });
});
