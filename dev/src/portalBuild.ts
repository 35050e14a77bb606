// Builds the portal into the directory that the server serves, so it runs under the real headers.
import path from 'node:path';
import { build } from 'vite';
import type { BuildEnvironmentOptions } from 'vite';

const PORTAL_DIRECTORY = path.join(
  import.meta.dirname,
  '../../packages/portal'
);

export function buildPortal(
  options?: BuildEnvironmentOptions
): ReturnType<typeof build> {
  return build({ root: PORTAL_DIRECTORY, logLevel: 'warn', build: options });
}

/** Builds now and after each change of the source. Returns the function that stops it. */
export async function watchPortal(): Promise<() => Promise<void>> {
  const watcher = await buildPortal({
    watch: {},
    sourcemap: true,
    chunkSizeWarningLimit: Infinity,
  });
  if (!('close' in watcher)) {
    throw new Error('Vite returned no watcher for build.watch');
  }
  return () => watcher.close();
}
