import { z } from 'zod';

export const LOCALES = ['en', 'de', 'pl', 'cs'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const DEFAULT_LOCALE: Locale = 'en';
