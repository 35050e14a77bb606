// One attempt to hand a message to a mail server, SMS gateway or push service.
import { once } from 'node:events';
import { SECOND_MS } from '@fobless/shared';
import type { DeliveryFailure } from '@fobless/shared';
import type { Logger } from 'pino';

export const SEND_TIMEOUT_MS = 20 * SECOND_MS;

/** A failure with a known cause. Any other error of a sender counts as `unavailable`. */
export class SendError extends Error {
  constructor(
    readonly failure: DeliveryFailure,
    message: string
  ) {
    super(message);
  }
}

async function rejectOnAbort(signal: AbortSignal): Promise<void> {
  await once(signal, 'abort');
  signal.throwIfAborted();
}

/**
 * Returns why `send` failed, or null if it succeeded. After `timeoutMs` it
 * aborts the signal and returns, also if `send` ignores the signal.
 */
export async function attemptSend(
  logger: Logger,
  send: (signal: AbortSignal) => Promise<void>,
  timeoutMs = SEND_TIMEOUT_MS
): Promise<DeliveryFailure | null> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => {
    controller.abort(new SendError('timeout', `No answer in ${timeoutMs} ms`));
  }, timeoutMs);
  try {
    await Promise.race([rejectOnAbort(signal), send(signal)]);
    return null;
  } catch (error) {
    logger.warn({ err: error }, 'Failed to send a message');
    return error instanceof SendError ? error.failure : 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
