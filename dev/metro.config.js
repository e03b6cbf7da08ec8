const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const shipped = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = shipped.transformer.getTransformOptions;
config.watchFolders = [path.dirname(__dirname)];
// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
