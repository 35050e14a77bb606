import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const MOBILE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../packages/mobile'
);
const METRO_CONFIG_PATH = path.join(
  import.meta.dirname,
  '../app/phone/metro.config.cjs'
);

/** Starts the bundler from which debug builds of the phone app load their JavaScript. */
export function startMetro(port: number): ChildProcess {
  const packagePath = createRequire(import.meta.url).resolve(
    'react-native/package.json'
  );
  const cliPath = path.join(path.dirname(packagePath), 'cli.js');
  const options = [
    '--config',
    METRO_CONFIG_PATH,
    '--host',
    '127.0.0.1',
    '--port',
    String(port),
    '--no-interactive',
  ];
  return spawn(process.execPath, [cliPath, 'start', ...options], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
