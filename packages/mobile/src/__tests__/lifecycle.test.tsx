import { MINUTE_MS } from '@fobless/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { backend, launchApp, launchDashboard } from './support';
import { setAppState } from './support/appState';
import { setUpRequestLog } from './support/requests';
import { enableFakeTimers } from './support/timers';

const { countRequests, waitForResponse } = setUpRequestLog();

describe('At launch, the app', () => {
  it('shows the cached dashboard before its first request', async () => {
    const { owner, car } = await backend.pairCar();
    let requestCount;
    function recordRequestCount(_id, phase) {
      if (
        phase !== 'mount' &&
        requestCount === undefined &&
        screen.queryByText('Unlock')
      ) {
        requestCount = countRequests('');
      }
    }

    await launchApp({ user: owner, car, onRender: recordRequestCount });

    await waitFor(() => expect(requestCount).toBeDefined());
    expect(requestCount).toBe(0);
  });
});

describe('The event socket', () => {
  it('closes in the background', async () => {
    const sendSpy = jest.spyOn(WebSocket.prototype, 'send');
    await launchDashboard();
    await waitFor(() => expect(sendSpy).toHaveBeenCalled());
    const [socket] = sendSpy.mock.contexts;
    sendSpy.mockRestore();

    await setAppState('background');

    await waitFor(() => expect(socket.readyState).toBe(WebSocket.CLOSED));
  });
});

describe('Polling', () => {
  /** Returns the number of requests in a minute in `appState`. */
  async function countPolls(appState) {
    const { owner, car } = await backend.pairCar();
    enableFakeTimers();
    await launchApp({ user: owner, car });
    // The event socket's `ready` causes the second request.
    await waitForResponse('/sharing', 2);
    await setAppState(appState);
    await waitForResponse('');
    const initialCount = countRequests('');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return countRequests('') - initialCount;
  }

  it('runs in the foreground', async () => {
    expect(await countPolls('active')).toBeGreaterThan(0);
  });

  it('stops in the background', async () => {
    expect(await countPolls('background')).toBe(0);
  });
});
