import js from '@eslint/js';
import globals from 'globals';

/** Imports run one way: app → rules, server → region, planner → rules. */
const forbidImports = (folder, banned) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ regex: `(^#|\\.\\./)(${banned})/`, message: `${folder}/ may not use it.` }] },
    ],
  },
});

export default [
  // The app has its own configuration, with Expo's rules.
  { ignores: ['app/', 'web/', '.cache/', '.data/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { ignores: ['rules/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
  forbidImports('rules', 'app|server|region|planner'),
  forbidImports('planner', 'app|server|region'),
  forbidImports('region', 'app|server|planner'),
  forbidImports('server', 'app'),
];
