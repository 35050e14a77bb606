import { once } from 'node:events';
import { createServer } from 'node:net';

export async function assertPortFree(port: number): Promise<void> {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch((cause: unknown) => {
    throw new Error(
      `Port ${port} is in use. Stop the other \`npm run dev\`, or whichever program listens there.`,
      { cause }
    );
  });
  await once(probe.close(), 'close');
}
