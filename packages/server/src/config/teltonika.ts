import { z } from 'zod';
import { createListSchema, portSchema } from './environment';

const cidrSchema = z.union([z.cidrv4(), z.cidrv6()], {
  error: 'expected address ranges such as 10.20.0.0/16',
});

export const teltonikaConfigSchema = z
  .object({
    TELTONIKA_PORT: portSchema.optional(),
    TELTONIKA_ALLOWED_CIDRS: createListSchema(cidrSchema),
    TELTONIKA_TLS_CERT_FILE: z.string().optional(),
    TELTONIKA_TLS_KEY_FILE: z.string().optional(),
  })
  .refine(
    config =>
      config.TELTONIKA_PORT === undefined ||
      config.TELTONIKA_ALLOWED_CIDRS.length > 0,
    {
      path: ['TELTONIKA_ALLOWED_CIDRS'],
      error:
        'required with TELTONIKA_PORT, because an IMEI does not authenticate a tracker',
    }
  )
  .refine(
    config =>
      (config.TELTONIKA_TLS_CERT_FILE === undefined) ===
      (config.TELTONIKA_TLS_KEY_FILE === undefined),
    {
      path: ['TELTONIKA_TLS_KEY_FILE'],
      error: 'expected together with TELTONIKA_TLS_CERT_FILE',
    }
  );
