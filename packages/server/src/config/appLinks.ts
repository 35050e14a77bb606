// The builds of the phone app that may open this server's links.
import { z } from 'zod';
import { createListSchema } from './environment';

export const appLinksConfigSchema = z.object({
  IOS_APP_IDS: createListSchema(
    z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'expected <team id>.<bundle id>')
  ),
  ANDROID_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'expected an application id such as com.fobless')
    .default('com.fobless'),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(
        /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
        'expected a SHA-256 fingerprint with colons'
      )
  ),
});
