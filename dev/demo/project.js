/** Creates the Web project in this computer's time zone. */
function createProject({ accounts, workspace }) {
  return accounts.maya.request('POST', '/projects', {
    workspaceId: workspace.id,
    name: 'Web',
    key: 'WEB',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
}

module.exports = { createProject };
