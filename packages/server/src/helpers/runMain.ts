export function describeError(error: unknown): string {
  // A failed connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('\n');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. On failure, prints the message and exits with status 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeError(error));
    process.exit(1);
  });
}

/** Resolves on SIGINT or SIGTERM. The listeners stay, because npm forwards a second copy of each. */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
