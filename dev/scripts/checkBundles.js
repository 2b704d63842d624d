// Fails if the output of `expo export --source-maps` contains development or test code.
const fs = require('node:fs');
const path = require('node:path');

const APP_SOURCE = '/src/App.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e)\//;

const outputDirectory = process.argv[2];
const readJson = (filePath) =>
  JSON.parse(fs.readFileSync(path.join(outputDirectory, filePath), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  // Without this, a change in the format of source paths would make the check pass for any bundle.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`the ${platform} source map does not list ${APP_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`);
}
