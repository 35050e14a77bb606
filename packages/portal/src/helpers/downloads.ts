import { MINUTE_MS } from '@fobless/shared';

// Safari reads the object URL only after the user has confirmed the download.
const OBJECT_URL_LIFETIME_MS = MINUTE_MS;

/** Saves the body under the server's file name, once all of it has arrived. */
export async function saveResponseAsFile(response: Response): Promise<void> {
  const disposition = response.headers.get('Content-Disposition');
  const link = document.createElement('a');
  link.download = disposition?.match(/filename="?([^";]+)/)?.[1] ?? '';
  link.href = URL.createObjectURL(await response.blob());
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
