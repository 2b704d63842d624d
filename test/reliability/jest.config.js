const { projects } = require('../../jest.config');

const { transformIgnorePatterns } = projects[0];

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/reliability'],
  testMatch: ['**/*.spec.js'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  maxWorkers: 1,
  globalSetup: '<rootDir>/test/reliability/globalSetup.js',
  transformIgnorePatterns,
  // Node runs the rest of the syntax itself, and faster than the app preset's output.
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};
