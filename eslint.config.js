import { readdirSync } from 'node:fs';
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

/** The folders of server/, lowest first. Each may import only those before it. */
const SERVER_LAYERS =
  `base db jobs realtime mail accounts idempotency notifications roads trips alerts
  payments tracking plan dispatch support invoices places booking incidents driving views people
  operator reports monitoring http routes standIn simulated wiring commands`.split(/\s+/);

/** A folder that the list lacks may use none, and none may use it. */
const holdLayer = (folder, below) => ({
  files: [`server/${folder}/**/*.js`],
  rules: {
    'no-restricted-syntax': [
      'error',
      ...SERVER_FOLDERS.filter((other) => other !== folder && !below.includes(other)).map(
        (other) => ({
          selector: `[source.value=/^(#server.|(\\.\\..)+)${other}\\u002F/]`,
          message: `server/${other}/ does not lie below server/${folder}/: see SERVER_LAYERS.`,
        }),
      ),
    ],
  },
});

const SERVER_FOLDERS = readdirSync(new URL('server', import.meta.url));
const layersBelow = (folder) => SERVER_LAYERS.slice(0, Math.max(0, SERVER_LAYERS.indexOf(folder)));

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
  ...SERVER_FOLDERS.map((folder) => holdLayer(folder, layersBelow(folder))),
];
