import { UNAUTHENTICATED_CLOSE_CODE } from '@fobless/shared';
import type { AppEvent } from '@fobless/shared';
import type { Logger } from 'pino';
import { WebSocket } from 'ws';
import { ApiError } from '../helpers/ApiError';

// A client that falls this far behind is disconnected, and refetches when it returns.
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Loads an event at the time of sending. It throws an ApiError if the user may not see it. */
export type EventLoader = () => Promise<AppEvent>;

/** One authenticated socket at /events. It sends events in the order enqueued. */
export class EventClient {
  private readonly loadersByKey = new Map<string, EventLoader>();
  private isSending = false;

  constructor(
    readonly webSocket: WebSocket,
    readonly userId: string,
    readonly token: string,
    private readonly logger: Logger
  ) {}

  /** Replaces a waiting event of the same `key`, which keeps the queue bounded. */
  enqueueEvent(key: string, loadEvent: EventLoader): void {
    this.loadersByKey.set(key, loadEvent);
    if (!this.isSending) {
      void this.sendQueuedEvents();
    }
  }

  private async sendQueuedEvents(): Promise<void> {
    this.isSending = true;
    // A Map's iterator also visits entries that are added during the loop.
    for (const [key, loadEvent] of this.loadersByKey) {
      this.loadersByKey.delete(key);
      if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) {
        this.webSocket.terminate();
      } else if (this.webSocket.readyState === WebSocket.OPEN) {
        await this.sendEvent(loadEvent);
      }
    }
    this.isSending = false;
  }

  private async sendEvent(loadEvent: EventLoader): Promise<void> {
    try {
      this.webSocket.send(JSON.stringify(await loadEvent()));
    } catch (error) {
      const isHiddenFromUser =
        error instanceof ApiError && error.code !== 'unauthenticated';
      if (!isHiddenFromUser) {
        closeAfterError(this.webSocket, error, this.logger);
      }
    }
  }
}

/** Closes with the code for an ended session if `error` is a refusal, else abruptly. */
export function closeAfterError(
  webSocket: WebSocket,
  error: unknown,
  logger: Logger
): void {
  if (error instanceof ApiError) {
    webSocket.close(UNAUTHENTICATED_CLOSE_CODE, error.code);
  } else {
    logger.error({ err: error }, 'Closing event socket');
    webSocket.terminate();
  }
}
