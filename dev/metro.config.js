const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { getTransformOptions } = require('../metro.config').transformer;

const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  transformer: { ...config.transformer, getTransformOptions },
  watchFolders: ['../src', '../node_modules'].map((directory) => path.join(__dirname, directory)),
};
