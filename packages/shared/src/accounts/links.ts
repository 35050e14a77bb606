// Links that open the app: `<PUBLIC_URL>/link/<type>` in mail, and
// `fobless://link/<type>` from the page that the server shows for it.
import { z } from 'zod';

export const APP_URL_PREFIX = 'fobless://';

export const appLinkTypeSchema = z.enum([
  'sign-in',
  'reset-password',
  'confirm-email',
  'invite',
]);
export type AppLinkType = z.infer<typeof appLinkTypeSchema>;
