// Loopback servers that stand at the far end of each sender's real protocol.
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';
import { createLogger } from '../../../config/logger';
import { attemptSend } from '../attemptSend';

export const SHORT_TIMEOUT_MS = 50;

export const CRASH_PAYLOAD = {
  id: 'alert-1',
  title: 'Octavia: Zjištěna nehoda',
  body: 'Zkuste se spojit s řidičem.',
  channel: 'crash',
  target: { screen: 'cars' },
};

export async function generateLoopbackCertificate() {
  const pems = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
    ],
  });
  return { key: pems.private, cert: pems.cert };
}

/**
 * Runs an HTTP/1 or HTTP/2 server until the test ends. It keeps each request,
 * and answers with `reply`, or never if `reply` is null.
 */
export async function startRecordingServer(server, reply) {
  const requests = [];
  const sockets = [];
  server.on('connection', socket => sockets.push(socket));
  server.on('request', (request, response) => {
    buffer(request).then(
      body => {
        requests.push({ url: request.url, headers: request.headers, body });
        if (reply) {
          response.writeHead(reply.status).end(reply.body);
        }
      },
      () => response.destroy()
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    sockets.forEach(socket => socket.destroy());
    server.close();
  });
  return { host: `127.0.0.1:${server.address().port}`, requests };
}

export function attemptTestSend(send, timeoutMs) {
  return attemptSend(createLogger('silent'), send, timeoutMs);
}
