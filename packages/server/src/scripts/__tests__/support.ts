import { execFile } from 'node:child_process';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { server } from '../../__tests__/support';

function getEnvironment() {
  return { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL };
}

/** Runs an operator's script on the test database, in this process, and returns its results. */
export function runScript(script, ...args) {
  return Readable.from(script(args, getEnvironment())).toArray();
}

/** Like `runScript`, but through `npm run`. Returns the parsed JSON lines. */
export async function runNpmScript(scriptName, ...args) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', scriptName, '--', ...args],
    { env: getEnvironment() }
  );
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
