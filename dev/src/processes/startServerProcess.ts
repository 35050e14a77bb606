// Runs the server in a child process, which a test or a benchmark can signal.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '@fobless/server/config/environment';
import type { Timeouts } from '@fobless/server/config/timeouts';
import type { RunningServer } from '@fobless/server/startServer';
import { buildServerEntry } from './buildServerEntry';

export interface ServerProcessOptions {
  /** The whole configuration: the process reads neither its environment nor `.env`. */
  environment: Environment;
  /** The process's clock runs from this time. The default is the system's. */
  startTime?: string;
  timeouts?: Partial<Timeouts>;
}

export type ServerPorts = Pick<
  RunningServer,
  'port' | 'teltonikaPort' | 'metricsPort'
>;

interface ServerProcess extends ServerPorts {
  url: string;
  sendSignal(signal: NodeJS.Signals): void;
  /** Resolves with the exit status, or with null if the signal itself ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

let bundleFile: Promise<string> | undefined;

/** Resolves when the server listens, and rejects if the process exits first. */
export async function startServerProcess(
  options: ServerProcessOptions
): Promise<ServerProcess> {
  bundleFile ??= buildServerEntry();
  const child = fork(await bundleFile, [JSON.stringify(options)], {
    execArgv: [],
  });
  const exitStatus = once(child, 'exit').then(() => child.exitCode);
  const ports = await new Promise<ServerPorts>((resolve, reject) => {
    child.once('message', resolve);
    exitStatus.then(status => {
      reject(new Error(`The server exited with status ${String(status)}`));
    }, reject);
  });
  return {
    ...ports,
    url: `http://127.0.0.1:${ports.port}`,
    sendSignal: signal => child.kill(signal),
    stop(signal) {
      child.kill(signal);
      return exitStatus;
    },
  };
}
