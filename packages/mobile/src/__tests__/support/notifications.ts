import { waitFor } from '@testing-library/react-native';
import { backend } from './store';

/** Delivers the server's pushes until the phone shows one, and returns it. */
export async function waitForNotification({ pushChannel, notifications }) {
  await waitFor(async () => {
    await pushChannel.deliverPushes(backend.simulatorUrl);
    expect(notifications.shownMessages).toHaveLength(1);
  });
  return notifications.shownMessages[0];
}
