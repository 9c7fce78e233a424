const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_LAYERS = ['./src/navigation', './src/components', './src/hooks', './src/contexts'];
const ADAPTERS = ['./src/services/device', './src/services/ai'];

// Imports run one way: screens -> hooks -> services -> storage and rules -> types.
const LAYER_ZONES = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
  { target: UI_LAYERS, from: [...ADAPTERS, './src/services/storage'] },
  { target: ['./src/services/*.ts', './src/services/!(device|ai)/**'], from: ADAPTERS },
  { target: './src/components', from: ['./src/navigation', './src/services'] },
  { target: './src/hooks', from: ['./src/navigation', './src/components'] },
  { target: './src/services', from: UI_LAYERS },
  {
    target: ['./src/rules', './src/types', './src/utils', './src/constants'],
    from: [...UI_LAYERS, './src/services'],
  },
  { target: ['./src/types', './src/utils', './src/constants'], from: './src/rules' },
];

const DEVICE_MODULES = {
  group: ['expo-*', '!expo-font', '!expo-status-bar', '@react-native-async-storage/*'],
  message: 'Import native device modules only in src/services/device.',
};
const UI_MODULES = {
  group: ['react', 'react-*', '@react-navigation/*', '@expo/*'],
  message: 'Services and rules do not depend on React.',
};
const SQL_MODULES = {
  group: ['drizzle-orm', 'drizzle-orm/*'],
  message: 'Write SQL only in src/services/storage.',
};

const UNSUPPORTED_INTL_APIS = ['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
  object: 'Intl',
  property,
  message: 'Hermes does not implement this API.',
}));

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-properties': ['error', ...UNSUPPORTED_INTL_APIS],
    },
  },
  restrictImports(['src/**'], [DEVICE_MODULES, SQL_MODULES]),
  restrictImports(['src/services/**', 'src/rules/**'], [DEVICE_MODULES, SQL_MODULES, UI_MODULES]),
  restrictImports(['src/services/storage/**'], [DEVICE_MODULES, UI_MODULES]),
  restrictImports(['src/services/device/**'], [SQL_MODULES]),
]);
