import { createTextSchema, reportAs } from '@fobless/shared';
import type { z } from 'zod';

const MAX_URL_LENGTH = 200;
const SERVER_URL_PATTERN =
  /^https?:\/\/([\w-]+(\.[\w-]+)*|\[[\da-f:]+\])(:\d{1,5})?(\/[\w.~/-]*)?$/;

function normalizeServerUrl(address: string): string {
  const url = address.includes('://') ? address : `https://${address}`;
  return url
    .replace(/^\w+:\/\/[^/]+/, origin => origin.toLowerCase())
    .replace(/(\/portal)?\/*$/, '');
}

/** Reads a server's address as people type or paste it, with or without scheme and final slash. */
export function createServerUrlSchema(allowsCleartext: boolean): z.ZodString {
  return createTextSchema(MAX_URL_LENGTH)
    .min(1)
    .overwrite(normalizeServerUrl)
    .regex(SERVER_URL_PATTERN, reportAs('invalidUrl'))
    .refine(
      url => allowsCleartext || url.startsWith('https:'),
      reportAs('httpsRequired')
    );
}

export function getServerHost(serverUrl: string): string {
  return serverUrl.split('/')[2] ?? '';
}
