const { createBacklog } = require('./backlog');
const { createComments } = require('./comments');
const { createHistory } = require('./history');
const { createProject } = require('./project');
const { createTeam } = require('./team');

/**
 * Loads the demo team through the HTTP API, and backdates its history in the server's database.
 * Rejects with the code `email_taken`, before it stores anything, when the server has the team.
 */
async function loadDemoData(serverUrl, databaseUrl) {
  const { accounts, workspace } = await createTeam(serverUrl);
  const project = await createProject({ accounts, workspace });
  const { sprints, releases } = await createHistory({ accounts, project, databaseUrl });
  await createBacklog({ accounts, project });
  await createComments({ accounts, project });
  return { accounts, workspace, project, sprints, releases };
}

module.exports = { loadDemoData };
