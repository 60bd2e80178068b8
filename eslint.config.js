import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP = './app/src';

/** Imports run one way: each target may not import from the folders listed with it. */
const layers = [
  { target: './domain', from: ['./client', './server', './app', './bench'] },
  { target: './client/src', from: ['./server', './app', './bench'] },
  { target: './server/src', from: ['./client', './app', './bench'] },
  { target: APP, from: ['./server', './bench'] },
  { target: `${APP}/components`, from: [`${APP}/screens`, `${APP}/stores`, `${APP}/features`, './client'] },
  { target: `${APP}/components/atoms`, from: [`${APP}/components/molecules`] },
  { target: `${APP}/theme`, from: [`${APP}/components`, `${APP}/screens`, `${APP}/stores`, `${APP}/features`] },
  { target: `${APP}/stores`, from: [`${APP}/components`, `${APP}/screens`, `${APP}/features`] },
  { target: `${APP}/features`, from: [`${APP}/screens`] },
];

export default defineConfig([
  globalIgnores(['app/dist', 'app/.expo', '.cache']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { extensions: ['.js', '.jsx', '.json'] },
        node: { extensions: ['.js', '.jsx'], preserveSymlinks: false },
      },
      'import/ignore': ['node_modules/(?!@pos/)'],
    },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layers }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/src/**', 'domain/src/**', 'client/src/**'], languageOptions: { globals: globals.node } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
]);
