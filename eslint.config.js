import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'mobile/test/**'];

const workspace = (name) => ({
  regex: `^(@fitness/${name}|(\\.\\./)+${name}/.*)$`,
  message: 'The app and the server share only core, which depends on neither.',
});
const coreByPath = { regex: '^(\\.\\./)+core/', message: 'Import @fitness/core.' };
const features = { regex: '/features(/|$)', message: 'Features import the platform, never the reverse.' };
const iconBarrel = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import icons singly, from lucide-react-native/icons/<name>: the barrel bundles them all.',
};
const impure = {
  regex: `^(node:|@?react|@?expo|(${builtinModules.join('|')})$)`,
  message: 'Core runs everywhere, so it uses neither Node nor React.',
};
const banImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores([
    'dist',
    'data',
    'data-demo',
    'test-results',
    'mobile/{.expo,android,dist,ios}',
    'mobile/expo-env.d.ts',
  ]),
  {
    files: ['mobile/**/*.{js,mjs,ts,tsx}'],
    extends: [expo],
    rules: {
      ...banImports(workspace('server'), coreByPath, iconBarrel),
      // These parse every dependency, slowly, to find what tsc finds anyway.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-console': 'error',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Expo's tools load their configuration as CommonJS, and Jest's mock factories cannot import.
    files: ['mobile/*.js', 'mobile/plugins/*.js', ...TESTS.map((pattern) => ['mobile/**', pattern])],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['core/**/*.ts'], rules: banImports(workspace('server'), workspace('mobile'), impure) },
  { files: ['server/**/*.ts'], rules: banImports(workspace('mobile'), coreByPath) },
  { files: ['server/src/platform/**/*.ts'], rules: banImports(workspace('mobile'), coreByPath, features) },
  {
    files: ['{core,server}/**/*.ts'],
    ignores: [...TESTS, 'server/src/platform/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Date"][property.name="now"]',
          'NewExpression[callee.name=/^(UTC)?Date$/][arguments.length=0]',
          'CallExpression[callee.name="Date"]',
        ].map((selector) => ({ selector, message: 'Take the time from a Clock, or as an argument.' })),
      ],
    },
  },
);
