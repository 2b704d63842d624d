const { createAccount } = require('../backend/account');

const DEMO_PASSWORD = 'furlong-demo';

const PEOPLE = {
  maya: { displayName: 'Maya Kowalski', email: 'maya@northwind.example' },
  sam: { displayName: 'Sam Lindgren', email: 'sam@northwind.example' },
  ada: { displayName: 'Ada Okafor', email: 'ada@northwind.example' },
  jon: { displayName: 'Jon Tanaka', email: 'jon@northwind.example' },
};

const INVITED_EMAIL = 'priya@northwind.example';

/**
 * Creates the Northwind workspace, with Maya as its admin and one pending invite. `accounts` has
 * the keys of `PEOPLE`.
 */
async function createTeam(serverUrl) {
  const accounts = {};
  for (const [name, person] of Object.entries(PEOPLE)) {
    accounts[name] = await createAccount(serverUrl, { ...person, password: DEMO_PASSWORD });
  }

  const { maya, ...members } = accounts;
  const workspace = await maya.request('POST', '/workspaces', { name: 'Northwind' });
  for (const member of Object.values(members)) await maya.addMember(workspace.id, member);
  await maya.request('POST', `/workspaces/${workspace.id}/invites`, { email: INVITED_EMAIL });
  return { accounts, workspace };
}

module.exports = { DEMO_PASSWORD, PEOPLE, createTeam };
