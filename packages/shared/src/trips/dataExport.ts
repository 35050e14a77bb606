import { z } from 'zod';
import { timestampSchema } from '../common';

/** A short-lived address from which a browser downloads the user's data without signing in. */
export const dataExportLinkSchema = z.object({
  url: z.string(),
  expiresAt: timestampSchema,
});
export type DataExportLink = z.infer<typeof dataExportLinkSchema>;
