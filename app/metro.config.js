const { copyFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const RULES = path.resolve(__dirname, '../rules');
const RULES_PREFIX = '#rules/';

// MapLibre's worker cannot be bundled, so it is served from public/ as its package ships it.
const MAP_WORKER = 'maplibre-gl-worker.mjs';
copyFileSync(
  require.resolve(`maplibre-gl/dist/${MAP_WORKER}`),
  path.join(__dirname, 'public', MAP_WORKER),
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [RULES];

config.resolver.resolveRequest = (context, name, platform) => {
  if (name.startsWith(RULES_PREFIX)) {
    return { type: 'sourceFile', filePath: path.join(RULES, name.slice(RULES_PREFIX.length)) };
  }
  // The packages that rules/ imports come from the app's own copies, so none is bundled twice.
  const isPackageOfRules = context.originModulePath.startsWith(RULES) && !name.startsWith('.');
  const origin = isPackageOfRules ? { ...context, originModulePath: __filename } : context;
  return context.resolveRequest(origin, name, platform);
};

module.exports = config;
