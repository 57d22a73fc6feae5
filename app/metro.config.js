const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const RULES = path.resolve(__dirname, '../rules');
const RULES_PREFIX = '#rules/';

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
