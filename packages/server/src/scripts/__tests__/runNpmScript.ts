import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { server } from '../../__tests__/support';

/** Runs an operator's script on the test database, and returns its parsed JSON lines. */
export async function runNpmScript(scriptName, ...options) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', scriptName, '--', ...options],
    {
      env: { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL },
    }
  );
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
