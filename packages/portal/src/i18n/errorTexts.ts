// The portal translates the codes that its requests can cause. Any other gets a general text.
import type { RequestError } from '@fobless/shared';
import type { TFunction } from 'i18next';
import { en } from './locales/en';

function hasKey<Texts extends object>(
  texts: Texts,
  key: string
): key is string & keyof Texts {
  return key in texts;
}

export function getRequestErrorText(
  t: TFunction,
  { code }: RequestError
): string {
  return t(
    `errors.requests.${hasKey(en.errors.requests, code) ? code : 'unknown'}`
  );
}

export function getFieldErrorText(t: TFunction, code: string): string {
  return t(
    `errors.fields.${hasKey(en.errors.fields, code) ? code : 'invalid'}`
  );
}
