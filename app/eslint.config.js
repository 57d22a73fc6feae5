const expo = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'public/'] },
  ...expo,
  {
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^#rules/'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'On a phone, a space outside <Text> is an error.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'lucide-react-native', message: 'Import icons one by one.' }],
          patterns: [
            { regex: '(^#|\\.\\./)(server|region)/', message: 'The app shares rules/ only.' },
          ],
        },
      ],
    },
  },
  { files: ['*.js', 'scripts/**', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
];
