import { addContact } from '@fobless/dev/src/testing/alerts';
import { screen } from '@testing-library/react-native';
import {
  backend,
  fillFields,
  launchApp,
  pressControl,
} from '../../../__tests__/support';

/** Opens the emergency contacts of a car that has one, named Mum. */
async function launchContacts() {
  const { owner, car } = await backend.pairCar();
  const contact = await addContact(backend, { owner, car });
  await launchApp({ user: owner, car, route: 'Contacts' });
  return contact;
}

describe('Emergency contacts', () => {
  it('shows a refused number beside its field', async () => {
    await launchContacts();

    await pressControl('Add a contact');
    await fillFields({ Name: 'Petr', 'Mobile number': '12' });
    await pressControl('Save');

    expect(
      await screen.findByText('Enter a phone number with its country code.')
    ).toBeOnTheScreen();
  });

  it('lists an edit after saving', async () => {
    await launchContacts();

    await pressControl(/^Mum/);
    await fillFields({ Name: 'Jana' });
    await pressControl('Save');

    expect(await screen.findByText('Jana')).toBeOnTheScreen();
  });

  it('deletes a contact with unsaved edits after one confirmation', async () => {
    await launchContacts();
    await pressControl(/^Mum/);
    await fillFields({ Name: 'Jana' });

    await pressControl('Delete contact');
    await pressControl('Delete');

    expect(
      await screen.findByText('Who should hear about a crash?')
    ).toBeOnTheScreen();
  });

  it('sends a test message', async () => {
    const { email } = await launchContacts();

    await pressControl('Send a test: Mum');
    await pressControl('Send now');

    await screen.findByText('The test went out');
    expect(await backend.listMessages()).toContainEqual(
      expect.objectContaining({ channel: 'mail', to: email })
    );
  });
});
