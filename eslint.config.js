import { defineConfig, globalIgnores } from 'eslint/config';
import nativeConfig from 'eslint-config-universe/flat/native.js';
import nodeConfig from 'eslint-config-universe/flat/node.js';
import globals from 'globals';

// Each layer imports only those after it.
const APP_LAYERS = ['navigation', 'components', 'caching', 'api', 'stores', 'device', 'utils'];
const SERVER_LAYERS = [
  'trial',
  'deletion',
  'moderation',
  'safety',
  'chat',
  'matching',
  'vip',
  'auth',
  'members',
  'media',
  'platform',
];
const APP_FEATURES = [
  'auth',
  'chat',
  'matching',
  'moderation',
  'onboarding',
  'profile',
  'safety',
  'settings',
  'vip',
];

const oneWay = (root, layers) =>
  layers.slice(1).map((layer, position) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, position + 1).map((earlier) => `${root}/${earlier}`),
  }));

const zones = [
  { target: 'rules', from: ['app', 'server'] },
  { target: 'app', from: 'server' },
  { target: 'server', from: 'app' },
  { target: ['app', 'rules', 'server'], from: ['acceptance', 'bench'] },
  { target: 'server/buildServer.js', from: 'server/trial' },
  ...oneWay('app', APP_LAYERS),
  ...oneWay('server', SERVER_LAYERS),
  ...APP_FEATURES.map((feature) => ({
    target: `app/components/${feature}`,
    from: 'app/components',
    except: [feature, 'common'],
    message: 'Features reach each other by route name.',
  })),
  {
    target: 'app/components/common',
    from: [...APP_FEATURES.map((feature) => `app/components/${feature}`), 'app/caching', 'app/api'],
    message: 'Common parts fetch nothing.',
  },
];

const TESTS = ['**/*.test.{js,jsx}', '**/testing/**'];

export default defineConfig([
  globalIgnores(['web', 'data', 'app/.expo', 'app/android', 'app/ios']),
  { files: ['app/**/*.{js,jsx}'], extends: [nativeConfig] },
  { files: ['**/*.js'], ignores: ['app/**'], extends: [nodeConfig] },
  {
    files: ['**/*.{js,jsx}'],
    settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
    rules: {
      'prettier/prettier': 'off',
      'no-undef': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The resolver does not read a package's `exports` map.
      'import/no-unresolved': [
        'error',
        { ignore: ['^eslint/config$', '^expo-status-bar$', '^@electric-sql/'] },
      ],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  { files: TESTS, rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: TESTS.map((pattern) => `app/${pattern}`),
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['app/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.web.js', 'acceptance/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
]);
