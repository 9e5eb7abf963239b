import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const unshipped = {
  regex: '^[./]+/(dev|test|bench)/',
  message: 'Shipped code gets stand-ins from its entry point.',
};
const react = {regex: '^@?react($|-)', message: 'This layer runs without React.'};
const reactNative = {regex: '^@?react-nat', message: 'The panel runs without React Native.'};
const firebase = {regex: '^firebase', message: 'Only services and functions talk to Firebase.'};
const programs = {
  regex: '^[./]+/(src|functions|panel)/',
  allowTypeImports: true,
  message: 'The domain depends on none of the programs.',
};
const adapters = {
  regex: '/device/native',
  message: 'Use the port; the entry hands the adapter in.',
};

const areas = readdirSync(new URL('src/Screens', import.meta.url));
const otherAreas = area => ({
  regex: `^(\\.\\./)+(Screens/)?(${areas.filter(other => other !== area).join('|')})(/|$)`,
  message: 'One screen area never imports another.',
});

const boundary = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', {patterns: [unshipped, ...patterns]}],
  },
});

export default defineConfig(
  globalIgnores(['build', 'functions/lib', 'dev/functions/lib', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {languageOptions: {globals: globals.node}},
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  // Playwright reads a fixture's needs from its first parameter's pattern, even an empty one.
  {
    files: ['test/**'],
    rules: {'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}]},
  },
  {files: ['**/*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  boundary(['index.js', 'deployment/**', 'functions/src/**', 'src/device/**']),
  {...boundary(['App.tsx', 'src/**'], firebase, adapters), ignores: ['src/device/**']},
  boundary(['domain/**'], react, firebase, programs),
  boundary(['src/services/**'], react, adapters),
  boundary(['panel/**'], reactNative, adapters),
  areas.map(area => boundary([`src/Screens/${area}/**`], firebase, adapters, otherAreas(area))),
);
