const { defineConfig } = require('@playwright/test');
const baseConfig = require('../playwright.config');

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

module.exports = defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.js',
  projects: VIEWPORTS.flatMap((viewport) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    }))
  ),
});
