import { createContext, useContext } from 'react';
import type { Formatters } from '../i18n/formatters';

export const FormatContext = createContext<Formatters | null>(null);

export function useFormat(): Formatters {
  const formatters = useContext(FormatContext);
  if (!formatters) {
    throw new Error('useFormat must be called inside LanguageProvider');
  }
  return formatters;
}
