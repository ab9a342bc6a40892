const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A folder may import only from those after it. */
const LAYERS = [
  'app',
  'tasks',
  'components',
  'hooks',
  'store',
  'lib',
  'widgets',
  'constants',
  'data',
];

const notInHermes = { message: 'Hermes lacks this.' };

module.exports = defineConfig([
  globalIgnores(['dist', 'dist-*', 'android', 'ios', '.expo', 'test-results']),
  expo,
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, above) => ({
            target: layer,
            from: LAYERS.slice(0, above + 1),
          })),
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', ...notInHermes },
        { object: 'Object', property: 'groupBy', ...notInHermes },
        { object: 'crypto', property: 'randomUUID', ...notInHermes },
        { property: 'toSorted', ...notInHermes },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal/])',
          message: 'A phone draws no text outside <Text>, though a browser does.',
        },
      ],
      'no-console': 'error',
    },
  },
  { files: ['lib/report.ts'], rules: { 'no-console': 'off' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**', 'e2e/**', 'bench/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['__tests__/**', 'e2e/**', 'bench/**', 'scripts/**', '*.js', '*.mjs'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
