// A bundle starts in under half of the time that tsx takes to load the sources.
import { rename } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'vite';

const SOURCE_FILE = path.join(import.meta.dirname, 'serverEntry.ts');
// From here, the bundle's imports resolve to the server's versions of its dependencies.
const SERVER_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../packages/server'
);
const OUTPUT_DIRECTORY = path.join(SERVER_DIRECTORY, 'build');

/** Bundles serverEntry.ts, and returns the bundle's path. */
export async function buildServerEntry(): Promise<string> {
  // Test workers build at the same time, so each writes its own file and then renames it.
  const temporaryName = `${process.pid}.js`;
  await build({
    root: SERVER_DIRECTORY,
    configFile: false,
    logLevel: 'warn',
    build: {
      ssr: SOURCE_FILE,
      outDir: OUTPUT_DIRECTORY,
      emptyOutDir: false,
      rolldownOptions: {
        output: { entryFileNames: temporaryName, codeSplitting: false },
      },
    },
    // The external packages load native add-ons, or look for optional ones.
    ssr: { noExternal: true, external: ['@node-rs/argon2', 'pg', 'ws'] },
  });
  const bundleFile = path.join(OUTPUT_DIRECTORY, 'serverEntry.js');
  await rename(path.join(OUTPUT_DIRECTORY, temporaryName), bundleFile);
  return bundleFile;
}
