const { defineConfig } = require('@playwright/test');
const baseConfig = require('../playwright.config');

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

const { launchOptions } = baseConfig.use;

// The dev entry turns twice the browser's default font size into a font scale of 2.
const largeTextProject = {
  name: 'light-390-large-text',
  use: {
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, '--blink-settings=defaultFontSize=32'],
    },
  },
};

module.exports = defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.js',
  use: { deviceScaleFactor: 2 },
  projects: [
    ...VIEWPORTS.flatMap((viewport) =>
      ['light', 'dark'].map((colorScheme) => ({
        name: `${colorScheme}-${viewport.width}`,
        use: { viewport, colorScheme },
      }))
    ),
    largeTextProject,
  ],
});
