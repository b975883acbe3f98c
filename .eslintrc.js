const forbid = (...folders) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group: folders.map(folder => `**/${folder}/**`),
          message: 'Data flows one way; see docs/architecture.md.',
        },
      ],
    },
  ],
});

const layer = (files, ...forbidden) => ({
  files,
  excludedFiles: ['**/__tests__/**'],
  rules: forbid(...forbidden),
});

const VIEW = ['screens', 'components', 'hooks', 'navigation'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  globals: { performance: 'readonly', TextEncoder: 'readonly' },
  ignorePatterns: ['/web/dist', '/test-results', '/data', '!.*.js'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    layer(['rules/**'], 'src', 'server'),
    layer(['server/**'], 'src'),
    layer(['src/**'], 'server'),
    layer([`src/{${VIEW}}/**`], 'server', 'storage', 'api'),
    layer(['src/redux/**'], 'server', ...VIEW),
    layer(['src/{storage,api,device}/**'], 'server', 'redux', ...VIEW),
    { files: ['src/**', 'rules/**'], rules: { 'no-console': 'error' } },
    {
      files: ['*.web.js', 'web/**', 'e2e/**', 'bench/**'],
      env: { browser: true },
    },
    {
      files: [
        '{server,scripts,bench,e2e}/**',
        '**/__tests__/**',
        '__mocks__/**',
      ],
      env: { node: true },
    },
  ],
};
