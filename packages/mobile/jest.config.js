const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

// Babel transforms the app, as it does for a phone, and the libraries that need
// it: React Native for Flow, and the bottom sheet for its worklets. SWC takes
// a fraction of that time for the others.
const SWC_FILES = '/node_modules/(?!@?react-native/|@gorhom/).+\\.(m?js|tsx?)$';

const SWC_OPTIONS = {
  jsc: {
    target: 'es2023',
    parser: { syntax: 'typescript', tsx: true },
    transform: {
      react: { runtime: 'automatic' },
      useDefineForClassFields: false,
    },
  },
  inputSourceMap: false,
  sourceMaps: false,
};

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: './jest/resolver.js',
  globalSetup: './jest/startBackend.js',
  globalTeardown: './jest/stopBackend.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest/setUpEnvironment.js'],
  transform: { [SWC_FILES]: ['@swc/jest', SWC_OPTIONS] },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    // These parts of those packages are plain CommonJS.
    '/lib/commonjs/',
    '/Renderer/implementations/',
  ],
  // The preset's mocks record every view, which keeps each rendered tree in memory.
  clearMocks: true,
  // React reads these for each element, and a global is slow to read in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String'],
  maxWorkers: 2,
  // The first test of a run also waits for Babel to transform the libraries.
  testTimeout: 90_000,
};
