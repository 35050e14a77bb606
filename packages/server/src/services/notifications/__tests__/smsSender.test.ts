import { createServer } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createKannelSmsSender } from '../smsSender';
import {
  attemptTestSend,
  SHORT_TIMEOUT_MS,
  startRecordingServer,
} from './senderSupport';

const SMS = { to: '+420601123456', text: 'Zjištěna nehoda & 100 %' };

async function sendTestSms(reply, timeoutMs) {
  const { host, requests } = await startRecordingServer(createServer(), reply);
  const sender = createKannelSmsSender({
    SMS_GATEWAY_URL: `http://${host}/cgi-bin/sendsms?username=fobless&password=secret&from=Fobless`,
  });
  const failure = await attemptTestSend(
    signal => sender.sendSms(SMS, signal),
    timeoutMs
  );
  return { failure, request: requests[0] };
}

describe('the Kannel sender', () => {
  it("adds the number and the text, as UCS-2, to the operator's parameters", async () => {
    const { request } = await sendTestSms({ status: 202 });

    const query = new URLSearchParams(request.url.split('?')[1]);
    expect(Object.fromEntries(query)).toEqual({
      username: 'fobless',
      password: 'secret',
      from: 'Fobless',
      to: '+420601123456',
      text: 'Zjištěna nehoda & 100 %',
      coding: '2',
      charset: 'UTF-8',
    });
  });

  it.each([
    [202, null],
    [403, 'unavailable'],
    [503, 'unavailable'],
  ])('reports status %i as the failure %s', async (status, expectedFailure) => {
    expect((await sendTestSms({ status })).failure).toBe(expectedFailure);
  });

  it('times out if the gateway does not answer', async () => {
    expect((await sendTestSms(null, SHORT_TIMEOUT_MS)).failure).toBe('timeout');
  });
});
