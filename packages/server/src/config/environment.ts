import dotenv from 'dotenv';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Port 0 lets the system choose a free one. */
export const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Returns the process environment, completed from `.env` in the working directory. */
export function loadEnvironment(): Environment {
  const error: NodeJS.ErrnoException | undefined = dotenv.config({
    quiet: true,
  }).error;
  if (error && error.code !== 'ENOENT') {
    throw new Error(`Cannot read .env: ${error.message}`);
  }
  return process.env;
}

/** Throws an error that names each missing or invalid variable. An empty one counts as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment
): Output {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== '')
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ code, path, message }) => {
    const name = String(path[0]);
    const isMissing = variables[name] === undefined && code !== 'custom';
    return isMissing ? `${name} is missing` : `${name} is invalid: ${message}`;
  });
  throw new Error(`Invalid configuration:\n  ${problems.join('\n  ')}`);
}

export function isLoopbackUrl(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

/** Splits a comma-separated list, and drops blanks and repeats. */
export function splitList(text: string): string[] {
  const items = text.split(',').map(item => item.trim());
  return [...new Set(items)].filter(item => item !== '');
}

export function createListSchema(
  itemSchema: z.ZodType<string, string>
): z.ZodType<string[], string | undefined> {
  return z.string().default('').transform(splitList).pipe(z.array(itemSchema));
}
