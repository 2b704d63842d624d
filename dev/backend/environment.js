const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');

/** Adds the variables in .env to `process.env`, without replacing those already set. */
function loadEnvironment() {
  if (fs.existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  process.env.DATABASE_URL ||= 'postgres:///furlong';
}

module.exports = { ROOT_DIRECTORY, loadEnvironment };
