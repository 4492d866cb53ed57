const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Each layer may import only from its own and later layers. */
const layers = [
  ['navigation'],
  ['features'],
  ['components', 'sync', 'hooks'],
  ['contexts'],
  ['api', 'store'],
  ['services', 'theme', 'utils', 'config'],
];
const toPaths = (directories) => directories.map((directory) => `mobile/src/${directory}`);
const layerZones = layers.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(layers.slice(0, index + 1).flat()),
}));
const testFiles = ['**/*.test.{ts,tsx}', 'mobile/test/**', 'e2e/**'];

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', '**/*.gen.ts', 'test-results/', 'server/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['mobile/src', 'mobile/index.ts'], from: 'mobile/dev' }] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)) },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
);
