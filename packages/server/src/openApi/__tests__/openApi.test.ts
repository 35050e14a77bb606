import { describe, expect, it } from 'vitest';
import { routes } from '../../routes';
import { createOpenApiDocument } from '../createOpenApiDocument';

/** A `format` says the same as zod's long pattern for it. */
function omitFormatPattern(key, value) {
  return key === 'pattern' && this.format ? undefined : value;
}

describe('docs/openapi.json', () => {
  it('describes the current routes (`npm run docs:api` rewrites it)', async () => {
    const text = JSON.stringify(
      createOpenApiDocument(routes),
      omitFormatPattern,
      2
    );

    await expect(`${text}\n`).toMatchFileSnapshot(
      '../../../../../docs/openapi.json'
    );
  });
});
