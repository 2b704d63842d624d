const { createBacklog } = require('./backlog');
const { createProject } = require('./project');
const { createSprints } = require('./sprints');
const { createTeam } = require('./team');

/**
 * Loads the demo team through the HTTP API. Rejects with the code `email_taken`, before it stores
 * anything, when the server already has the team.
 */
async function loadDemoData(serverUrl) {
  const { accounts, workspace } = await createTeam(serverUrl);
  const project = await createProject({ accounts, workspace });
  const sprints = await createSprints({ accounts, project });
  await createBacklog({ accounts, project });
  return { accounts, workspace, project, sprints };
}

module.exports = { loadDemoData };
