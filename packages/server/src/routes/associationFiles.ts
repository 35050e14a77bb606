// iOS and Android read these files before they let the app open /link/* URLs.
import { z } from 'zod';
import { definePublicRoute } from './defineRoute';

const appleAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(
      z.object({
        appIDs: z.array(z.string()),
        components: z.array(z.object({ '/': z.string() })),
      })
    ),
  }),
  webcredentials: z.object({ apps: z.array(z.string()) }),
});

const assetLinkSchema = z.object({
  relation: z.array(z.string()),
  target: z.object({
    namespace: z.string(),
    package_name: z.string(),
    sha256_cert_fingerprints: z.array(z.string()),
  }),
});

export const associationFileRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'List the iOS apps that may open mailed links',
    result: appleAssociationSchema,
    handle: ({ context: { config } }) => ({
      applinks: {
        details: config.IOS_APP_IDS.map(appId => ({
          appIDs: [appId],
          components: [{ '/': '/link/*' }],
        })),
      },
      webcredentials: { apps: config.IOS_APP_IDS },
    }),
  }),
  definePublicRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'List the Android apps that may open mailed links',
    result: z.array(assetLinkSchema),
    handle: ({ context: { config } }) =>
      config.ANDROID_CERT_FINGERPRINTS.map(fingerprint => ({
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.ANDROID_APP_ID,
          sha256_cert_fingerprints: [fingerprint],
        },
      })),
  }),
];
