const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: ['../src', '../node_modules'].map((directory) => path.join(__dirname, directory)),
};
