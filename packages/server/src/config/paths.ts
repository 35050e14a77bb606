import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved by package name, which gives one result from src/ and from dist/.
const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fobless/server/package.json')
);

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');

export const PORTAL_BUILD_DIRECTORY = path.join(
  PACKAGE_DIRECTORY,
  '../portal/dist'
);
