/** Lint rules, including the direction in which folders may import each other. */
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** A folder of src/ imports only from those after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'rules',
  'data',
  'types',
  'theme',
  'config',
];
const TOOLING = ['dev', 'test', 'bench'];

const outside = (folders, message) => ({
  regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`,
  message,
});
const forbidImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const notTheApp = outside([...TOOLING, 'backend'], 'The app shares only @nearlands/contract.');
const nativeAdapters = {
  regex: '^\\..*/native/',
  message: 'Only index.js imports the phone adapters.',
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/dist', 'coverage', 'screenshots']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,contract,backend/src,dev}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // Redux Toolkit types functions that are meant to be destructured as methods.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**', 'contract/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: "React Native's version accepts anything and misreads hosts.",
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { property: 'toSorted', message: 'Hermes lacks it.' },
        ...['url', 'httpUrl'].map(property => ({
          object: 'z',
          property,
          message: 'It relies on URL.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/components/common/LiveRegion.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="aria-live"]',
          message: 'Use LiveRegion: aria-live alone is not announced on iOS or Android.',
        },
      ],
    },
  },
  forbidImports(['src/**'], notTheApp, nativeAdapters),
  ...APP_LAYERS.map((layer, index) =>
    forbidImports(
      [`src/${layer}/**`],
      notTheApp,
      nativeAdapters,
      outside(['App', ...APP_LAYERS.slice(0, index)], 'Imports run downward.'),
    ),
  ),
  forbidImports(
    ['backend/src/**', 'contract/**'],
    outside([...TOOLING, 'src', 'backend'], 'App and server share only @nearlands/contract.'),
  ),
  forbidImports(
    ['dev/**'],
    nativeAdapters,
    outside(['test', 'bench'], 'dev/ runs without the tests.'),
  ),
);
