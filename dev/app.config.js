const path = require('node:path');
const { expo } = require('../app.json');

// This directory is a second Expo project root, so production bundles contain nothing from it.
// Config plugins and store icons apply to native builds only, which use the root project.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: undefined,
  android: { ...expo.android, adaptiveIcon: undefined },
  plugins: [],
  web: { favicon: path.join(__dirname, '..', expo.icon) },
};
