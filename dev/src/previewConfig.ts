// Vite's configuration for the browser preview.
import path from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import type { Backend } from './startBackend';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../app/preview');

export function createPreviewConfig(): InlineConfig {
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    logLevel: 'warn',
    // Renders react-native with react-native-web. It replaces no other module.
    plugins: [
      rnw({
        exclude: /node_modules/,
        // Only components have worklets, and a file with no plugins skips Babel.
        babel: file => ({
          plugins: file.endsWith('.tsx')
            ? ['react-native-worklets/plugin']
            : [],
        }),
      }),
    ],
    build: {
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        checks: { bundlerTimings: false },
        input: ['index.html', 'phone.html'].map(name =>
          path.join(PREVIEW_DIRECTORY, name)
        ),
      },
    },
  };
}

function createProxyRule(target: string): ProxyOptions {
  return { target, ws: true, rewrite: url => url.replace(/^\/\w+/, '') };
}

/** Puts the server and the simulator on the preview's origin, so that neither needs CORS. */
export function createPreviewProxy({
  server,
  simulatorUrl,
}: Backend): Record<string, ProxyOptions> {
  return {
    '/api/': createProxyRule(server.url),
    '/simulator/': createProxyRule(simulatorUrl),
  };
}
