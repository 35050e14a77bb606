import { waitFor } from '@testing-library/react-native';
import {
  backend,
  launchAsOwner,
  pressControl,
} from '../../../__tests__/support';

describe('Download my data', () => {
  it("opens a link that gives the user's data without a session", async () => {
    const { owner, phone } = await launchAsOwner('Settings');
    await pressControl(owner.displayName);

    await pressControl('Download my data');

    await waitFor(() => expect(phone.links.outgoingItems).toHaveLength(1));
    // The link has the configured public address, and the test server has another.
    const { pathname, search } = new URL(phone.links.outgoingItems[0]);
    const response = await fetch(`${backend.serverUrl}${pathname}${search}`);
    expect(await response.text()).toContain(owner.email);
  });
});
