import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/portal/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      checks: { bundlerTimings: false },
      output: {
        // Browsers keep this chunk across releases that change only the portal.
        codeSplitting: {
          groups: [{ name: 'react', test: /node_modules[\\/]react/ }],
        },
      },
    },
  },
});
