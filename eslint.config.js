const reactNativeConfig = require('@react-native/eslint-config/flat')
const importPlugin = require('eslint-plugin-import')
const importSortPlugin = require('eslint-plugin-simple-import-sort')

// Each layer imports only from the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'redux', 'api', 'global', 'domain']

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: [...LAYERS.slice(0, index), 'native', 'App.tsx'].map((name) => `src/${name}`),
}))

const KIT_DIRECTORIES = ['forms', 'hooks', 'kit', 'layout', 'sheets']

const kitZone = {
  target: KIT_DIRECTORIES.map((name) => `src/components/${name}`),
  from: 'src/components',
  except: KIT_DIRECTORIES,
  message: 'The shared kit imports no feature.',
}

const HERMES_MESSAGE = 'Hermes lacks it, although Node and the browser preview have it.'
const HERMES_ABSENT_SYNTAX = { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }
const HERMES_ABSENT_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
]

const OVERSIZED_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.6 MB.',
  },
  {
    name: 'moment-timezone',
    message: 'Import domain/time/moment; the full zone data adds 0.7 MB.',
  },
]

module.exports = [
  { ignores: ['android/', 'ios/', 'out/', 'server/', 'src/generated/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,ts,tsx}'],
    plugins: { import: importPlugin, 'simple-import-sort': importSortPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
    rules: {
      'import/no-duplicates': 'error',
      'prefer-const': 'error',
      'react/jsx-sort-props': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, kitZone, { target: '.', from: ['benchmarks', 'dev', 'test'] }] },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'structuredClone', message: HERMES_MESSAGE }],
      'no-restricted-imports': ['error', ...OVERSIZED_IMPORTS],
      'no-restricted-properties': [
        'error',
        ...HERMES_ABSENT_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', HERMES_ABSENT_SYNTAX],
    },
  },
  {
    files: ['src/{components,screens}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        HERMES_ABSENT_SYNTAX,
        {
          selector: "CallExpression[callee.name=/^selectRecord/] > Literal[value='meeting']",
          message:
            'A meeting record may have no title or date. Use selectMeeting or selectMeetings.',
        },
      ],
    },
  },
  {
    files: ['dev/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: 'dev', from: ['benchmarks', 'test'] }] },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: OVERSIZED_IMPORTS,
          patterns: ['react', 'react-*', '@reduxjs/*', 'axios', 'i18next'],
        },
      ],
    },
  },
]
