import { describe, expect, it } from 'vitest';
import { createApiClient, setUpTestServer } from '../../__tests__/support';
import { appLinksConfigSchema } from '../../config/appLinks';
import { parseEnvironment } from '../../config/environment';

const FINGERPRINT = Array(32).fill('AB').join(':');

setUpTestServer(() => ({
  environment: {
    IOS_APP_IDS: 'ABCDE12345.com.fobless',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
}));

describe('association files', () => {
  it('gives the iOS app the links under /link only', async () => {
    const { body } = await createApiClient()
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /^application\/json/);

    expect(body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.com.fobless'], components: [{ '/': '/link/*' }] },
    ]);
  });

  it('names the Android app with its fingerprint in upper case', async () => {
    const { body } = await createApiClient().get(
      '/.well-known/assetlinks.json'
    );

    expect(body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'com.fobless',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});

describe('app link configuration', () => {
  it('names no app by default', () => {
    expect(parseEnvironment(appLinksConfigSchema, {})).toMatchObject({
      IOS_APP_IDS: [],
      ANDROID_CERT_FINGERPRINTS: [],
    });
  });

  it.each([
    ['IOS_APP_IDS', 'com.fobless'],
    ['ANDROID_APP_ID', 'fobless'],
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ])('rejects %s=%s', (name, value) => {
    expect(() =>
      parseEnvironment(appLinksConfigSchema, { [name]: value })
    ).toThrow(`${name} is invalid`);
  });
});
