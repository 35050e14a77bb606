import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { createLogger } from '../../config/logger';
import { createErrorHandler } from '../../middleware/errorHandler';
import { createPortalRouter } from '../portalFiles';

let buildDirectory;

beforeAll(async () => {
  buildDirectory = await mkdtemp(path.join(tmpdir(), 'fobless-portal-'));
  await mkdir(path.join(buildDirectory, 'assets'));
  await writeFile(path.join(buildDirectory, 'index.html'), '<p>Portal</p>');
  await writeFile(path.join(buildDirectory, 'assets/index-a1b2.js'), '');
  return () => rm(buildDirectory, { recursive: true });
});

function requestFile(url, directory = buildDirectory) {
  const app = express()
    .use('/portal', createPortalRouter(directory))
    .use(createErrorHandler(createLogger('silent')));
  return supertest(app).get(url);
}

describe('portal files', () => {
  it.each(['/portal', '/portal/', '/portal/usage', '/portal/sign-in?code=A'])(
    'serves the page at %s',
    async url => {
      expect((await requestFile(url)).text).toBe('<p>Portal</p>');
    }
  );

  it('makes browsers revalidate the page', async () => {
    const response = await requestFile('/portal');

    expect(response.get('Cache-Control')).toBe('no-cache');
  });

  it('lets browsers keep an asset for a year', async () => {
    const response = await requestFile('/portal/assets/index-a1b2.js');

    expect(response.get('Cache-Control')).toBe(
      'public, max-age=31536000, immutable'
    );
  });

  it('returns 404 for an asset of an earlier build', async () => {
    expect((await requestFile('/portal/assets/index-old.js')).status).toBe(404);
  });

  it('names the build command when the portal is not built', async () => {
    const response = await requestFile(
      '/portal',
      path.join(buildDirectory, 'missing')
    );

    expect(response.body.error.message).toContain('npm run build');
  });
});
