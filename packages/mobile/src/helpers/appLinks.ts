import { appLinkTypeSchema } from '@fobless/shared';
import type { AppLinkType } from '@fobless/shared';

export interface AppLink {
  type: AppLinkType;
  code?: string;
}

/** Reads `<server or scheme>/link/<type>?code=…`. Returns null for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const { data: type } = appLinkTypeSchema.safeParse(
    /\/link\/([\w-]+)/.exec(url)?.[1]
  );
  return type ? { type, code: /[?&]code=([\w-]+)/.exec(url)?.[1] } : null;
}
