import { once } from 'node:events';
import { createServer } from 'node:http';
import { enableFakeTimers } from '../../__tests__/support/timers';
import { sendRequest } from '../httpClient';

// It has no request handler, so it never answers.
const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

describe('sendRequest', () => {
  it('times out after 15 s', async () => {
    enableFakeTimers();
    const onResult = jest.fn();
    const url = `http://127.0.0.1:${server.address().port}`;
    const request = sendRequest({ url }, null).then(onResult);
    await once(server, 'request');

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await request;

    expect(onResult).toHaveBeenCalledWith({ error: { code: 'timeout' } });
  });
});
