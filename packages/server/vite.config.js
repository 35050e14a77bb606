import { defineConfig } from 'vite';

// Most dependencies stay external. @fobless/shared has no build, and inlining
// the other three drops their unused code, which would take memory.
export default defineConfig({
  build: { ssr: 'src/server.ts', target: 'node20', sourcemap: true },
  ssr: {
    noExternal: ['@fobless/shared', 'date-fns', 'libphonenumber-js', 'zod'],
  },
});
