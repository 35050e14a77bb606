// A backend on a temporary database, forked by Jest. It stops when Jest disconnects.
import { once } from 'node:events';
import { runMain } from '@fobless/server/helpers/runMain';
import { createTemporaryDatabase } from '../database';
import { startBackend } from '../startBackend';

runMain(async () => {
  const database = await createTemporaryDatabase();
  const backend = await startBackend({ databaseUrl: database.url });
  process.send?.({
    serverUrl: backend.server.url,
    simulatorUrl: backend.simulatorUrl,
  });
  await once(process, 'disconnect');
  await backend.stop();
  await database.drop();
});
