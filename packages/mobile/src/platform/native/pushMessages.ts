import { pushPayloadSchema } from '@fobless/shared';
import type { PushPayload } from '@fobless/shared';

function parseMessage(json: unknown): PushPayload | undefined {
  try {
    return pushPayloadSchema.parse(JSON.parse(String(json)));
  } catch {
    return undefined;
  }
}

/** Wraps `listener` so that it takes JSON text. Malformed text is dropped, because another app can forge it. */
export function createJsonListener(
  listener: (message: PushPayload) => void
): (json: unknown) => void {
  return json => {
    const message = parseMessage(json);
    if (message) {
      listener(message);
    }
  };
}
