// Runs the given command with the variables in .env.
const { spawnSync } = require('node:child_process');
const { loadEnvironment } = require('../backend/environment');

loadEnvironment();
const [command, ...commandArguments] = process.argv.slice(2);
const { error, status } = spawnSync(command, commandArguments, { stdio: 'inherit' });
if (error) throw error;
process.exit(status ?? 1);
