const { buildServer } = require('../../dev/backend/server');

module.exports = async function setUpRun() {
  process.env.FURLONG_SERVER_BINARY = buildServer();
};
