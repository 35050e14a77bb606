// Vitest's global set-up. Creating and migrating a database takes longer than
// most test files, so the files of one worker share a database.
import { createTemporaryDatabase } from '@fobless/dev/src/database';

export default async function createWorkerDatabases(project) {
  const databases = await Promise.all(
    Array.from({ length: project.config.maxWorkers }, createTemporaryDatabase)
  );
  project.provide(
    'databaseUrls',
    databases.map(database => database.url)
  );
  return () => Promise.all(databases.map(database => database.drop()));
}
