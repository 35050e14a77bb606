import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

export interface Download {
  /** Its extension decides the content type. */
  fileName: string;
  content: Readable;
}

function isClientAbort(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_STREAM_PREMATURE_CLOSE'
  );
}

export async function sendDownload(
  response: Response,
  { fileName, content }: Download
): Promise<void> {
  response.attachment(fileName);
  await pipeline(content, response).catch((error: unknown) => {
    if (!isClientAbort(error)) {
      throw error;
    }
  });
}
