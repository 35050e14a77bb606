import { z } from 'zod';

/** The public part of the operator's configuration. */
export const serverInfoSchema = z.object({
  portalUrl: z.string(),
  operatorEmail: z.string(),
  isSmsConfigured: z.boolean(),
  isAssistanceDeskConfigured: z.boolean(),
  /** False means that iPhones get no push. */
  isApnsConfigured: z.boolean(),
  /** False means that the server refuses every receipt, so the app must sell nothing. */
  isBillingConfigured: z.boolean(),
  /** The UnifiedPush servers that a phone may use. Empty means that Android phones get no push. */
  pushAllowedHosts: z.array(z.string()),
  vapidPublicKey: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
