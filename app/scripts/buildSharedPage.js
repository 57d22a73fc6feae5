// Builds the page that a trip's link opens into the web export, as share.html.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const APP = path.resolve(__dirname, '..');
const ENTRY = 'src/sharedPage/index.js';
const WEB = 'dist/web';

const { outputs } = buildSync({
  absWorkingDir: APP,
  entryPoints: [ENTRY],
  outdir: `${WEB}/assets/share`,
  publicPath: '/assets/share',
  entryNames: '[name]-[hash]',
  bundle: true,
  splitting: true,
  minify: true,
  metafile: true,
  format: 'esm',
  charset: 'utf8',
  target: 'es2022',
  jsx: 'automatic',
  loader: { '.js': 'jsx', '.woff2': 'file' },
  alias: { '#rules': '../rules', react: 'preact/compat', 'react-dom': 'preact/compat' },
  // For the packages that rules/ imports, before the server's own are installed.
  nodePaths: [path.join(APP, 'node_modules')],
}).metafile;

const [file, { imports }] = Object.entries(outputs).find(
  ([, { entryPoint }]) => entryPoint === ENTRY,
);
const tags = [
  `<script type="module" src="${file.slice(WEB.length)}"></script>`,
  // Each would otherwise cost a round trip of its own.
  ...imports
    .filter(({ kind }) => kind === 'import-statement')
    .map((chunk) => `<link rel="modulepreload" href="${chunk.path.slice(WEB.length)}" />`),
];
const page = readFileSync(path.join(APP, 'src/sharedPage/page.html'), 'utf8');
writeFileSync(path.join(APP, WEB, 'share.html'), page.replace('<!-- scripts -->', tags.join('')));
