const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

const inFolder = (name) => new RegExp(`^${path.join(__dirname, name).replace(/\W/g, '\\$&')}([\\\\/]|$)`);
config.resolver.blockList = [config.resolver.blockList, ['.data', 'dist', 'test-results'].map(inFolder)].flat();

config.resolver.assetExts.push('woff2');

// On two cores Metro would use only one.
config.maxWorkers = Math.max(config.maxWorkers, 2);

// A module runs when it is first used, so the start pays only for what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A rem of 16 gives phones the browser's measures.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true });
