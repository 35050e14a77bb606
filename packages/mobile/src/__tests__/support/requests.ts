import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '@fobless/shared';

/** Records the app's HTTP requests during each test of the calling file. */
export function setUpRequestLog() {
  let fetchSpy;

  beforeEach(() => {
    fetchSpy = jest.spyOn(globalThis, 'fetch');
  });
  afterEach(() => fetchSpy.mockRestore());

  /** Returns a promise for each request. axios passes a Request, and BackendClient a string. */
  function listResponses(pathEnd) {
    const { calls, results } = fetchSpy.mock;
    return calls.flatMap(([request], index) =>
      request.url?.endsWith(pathEnd) ? results[index].value : []
    );
  }

  /** Waits until `requestCount` requests are answered. Unlike `waitFor`, it does not advance fake timers. */
  async function waitForResponse(pathEnd, requestCount = 1) {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    while (listResponses(pathEnd).length < requestCount) {
      signal.throwIfAborted();
      await yieldToEventLoop();
    }
    await Promise.all(listResponses(pathEnd));
    // The app then reads the body.
    await yieldToEventLoop();
  }

  return {
    countRequests: pathEnd => listResponses(pathEnd).length,
    waitForResponse,
  };
}
