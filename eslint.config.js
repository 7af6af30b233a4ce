import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { folderCircles } from './scripts/lint/folder-circles.js';
import { layers } from './scripts/lint/layers.js';

// Highest first: each may import those after it.
const SERVER_LAYERS = ['cli', 'features', 'domain', 'platform'];
const APP_LAYERS = [
  'app',
  'components',
  'components/ui',
  'lib/hooks',
  'lib',
  'lib/wording',
  'lib/theme',
  'stores',
];
const SOURCE_FOLDERS = ['core/src', 'server/src', 'mobile/components', 'mobile/lib', 'mobile/stores'];

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'mobile/test/**'];

const workspace = (name) => ({
  regex: `^(@fitness/${name}|(\\.\\./)+${name}/.*)$`,
  message: 'The app and the server share only core, which depends on neither.',
});
const coreByPath = { regex: '^(\\.\\./)+core/', message: 'Import @fitness/core.' };
const serverData = {
  regex: '^@tanstack/|/lib/(api/client|outbox/(queue|sender)|query/client)$',
  allowTypeImports: true,
  message: 'Screens reach the server through a hook in lib/hooks.',
};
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

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((builtIn) => ({ ...builtIn, message: 'Hermes, the engine on phones, lacks it.' }));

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
  {
    files: ['{core,server,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { project: { rules: { layers, 'folder-circles': folderCircles } } },
    rules: {
      'project/layers': [
        'error',
        ...SERVER_LAYERS.map((layer) => `server/src/${layer}`),
        ...APP_LAYERS.map((layer) => `mobile/${layer}`),
      ],
      'project/folder-circles': ['error', ...SOURCE_FOLDERS],
    },
  },
  {
    files: ['mobile/{app,components}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: banImports(workspace('server'), coreByPath, iconBarrel, serverData),
  },
  {
    files: ['mobile/{app,components,lib}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/lib/{hooks,theme}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportNamedDeclaration [id.name=/^use[A-Z]/]',
          message: 'Hooks live in lib/hooks/<feature>.',
        },
      ],
    },
  },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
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
