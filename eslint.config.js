import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/jest/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['@fobless/dev', '**/dev/**'],
  message: 'Under packages/, only tests import from dev/.',
};

// The barrels add 2.5 MB of Hermes bytecode.
const BARREL_IMPORTS = {
  regex: '^(date-fns|date-fns/locale|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Import by subpath.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

function matchLayers(...layerNames) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})(/|$)`,
    message: 'Imports go one way: see docs/architecture.md.',
  };
}

export default defineConfig(
  globalIgnores(['**/build/', '**/dist/', '**/test-results/', '**/Pods/']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      // RTK Query marks an endpoint without an argument with `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
    },
  },
  {
    files: ['packages/{mobile,portal}/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['packages/mobile/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/\\S|^ +$/], JSXElement > JSXExpressionContainer > Literal',
          message:
            'Text comes from the translations. On a phone, even a space outside <Text> is an error.',
        },
      ],
    },
  },
  restrictImports(['packages/**']),
  restrictImports(
    ['packages/server/src/services/**'],
    matchLayers('routes', 'middleware', 'gateway', 'events', 'jobs')
  ),
  restrictImports(
    ['packages/server/src/db/**'],
    matchLayers('routes', 'middleware', 'gateway', 'events', 'jobs', 'services')
  ),
  restrictImports(['packages/mobile/**'], BARREL_IMPORTS),
  restrictImports(
    ['packages/{mobile,portal}/src/screens/**'],
    BARREL_IMPORTS,
    matchLayers('store', 'services')
  ),
  restrictImports(
    ['packages/{mobile,portal}/src/components/**'],
    BARREL_IMPORTS,
    matchLayers('screens', 'store', 'services')
  ),
  restrictImports(
    ['packages/{mobile,portal}/src/hooks/**'],
    BARREL_IMPORTS,
    matchLayers('screens')
  ),
  restrictImports(
    ['packages/{mobile,portal}/src/store/**'],
    BARREL_IMPORTS,
    matchLayers('screens', 'components', 'hooks')
  ),
  restrictImports(
    ['packages/mobile/src/services/**'],
    BARREL_IMPORTS,
    matchLayers('screens', 'components', 'hooks', 'store')
  ),
  {
    files: ['**/*.{js,cjs,mjs}', ...TEST_FILES],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['packages/mobile/jest/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // React Native's tools load their configuration as CommonJS.
    files: ['packages/mobile/**/*.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  }
);
