// The server's environment variables. .env.example describes each one.
import { z } from 'zod';
import { appLinksConfigSchema } from './appLinks';
import {
  createListSchema,
  isLoopbackUrl,
  parseEnvironment,
  portSchema,
} from './environment';
import type { Environment } from './environment';
import { notificationsConfigSchema } from './notifications';
import { teltonikaConfigSchema } from './teltonika';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

function isOriginUrl(url: string): boolean {
  const { href, origin } = new URL(url);
  return href === `${origin}/`;
}

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** The values of Express's `trust proxy` setting. */
const trustProxySchema = z.union(
  [
    z.coerce.number().int().min(0),
    z.stringbool(),
    createListSchema(proxyAddressSchema),
  ],
  { error: 'expected a hop count, loopback or a list of IP addresses' }
);

const coreConfigSchema = z.object({
  ...databaseConfigSchema.shape,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(
      url => url.startsWith('https:') || isLoopbackUrl(url),
      'expected https:// for a host other than loopback'
    )
    // The portal's files, its cookie and the app's link files are all at the root.
    .refine(
      isOriginUrl,
      'expected only a scheme, a host and a port, with no path'
    )
    .transform(url => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z
    .string()
    .regex(/[^\s<>@]+@[^\s<>@]+/, 'expected an email address'),
  OPERATOR_EMAIL: z.email().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_PORT: portSchema.optional(),
  TRUST_PROXY: trustProxySchema.default(false),
  LOG_LEVEL: z
    .enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'])
    .default('info'),
  RECORD_RETENTION_DAYS: z.coerce.number().int().min(1).default(90),
});

export const configSchema = coreConfigSchema
  .and(appLinksConfigSchema)
  .and(notificationsConfigSchema)
  .and(teltonikaConfigSchema);

export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
