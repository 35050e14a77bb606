import { getPersonColor } from '@fobless/shared';
import type { UsageItem } from '@fobless/shared';

export function getShareColor({ displayName }: UsageItem): string {
  return displayName ? getPersonColor(displayName) : 'var(--text-secondary)';
}
