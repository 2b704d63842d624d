/**
 * @typedef {object} DemoItem Any editable item field is also allowed.
 * @property {string} title
 * @property {string} [assignee] A key of `PEOPLE`.
 * @property {string} [status] Applied by `applyStatuses`, so the activity feed shows the move.
 * @property {DemoItem[]} [tasks]
 */

/** Returns the body of `POST /items` for a `DemoItem`. */
function buildItemBody({ accounts, project }, { assignee, ...fields }) {
  return { ...fields, projectId: project.id, assigneeId: accounts[assignee]?.user.id };
}

/**
 * Creates stories and their tasks, in order and all To Do.
 * @param {DemoItem[]} stories
 * @returns {Promise<{id: string, assignee?: string, status?: string}[]>} Input for `applyStatuses`.
 */
async function createStories({ accounts, project }, stories) {
  const createdItems = [];

  async function createItem({ assignee, status, ...fields }) {
    const author = fields.type === 'task' && assignee ? accounts[assignee] : accounts.maya;
    const body = buildItemBody({ accounts, project }, { ...fields, assignee });
    const { id } = await author.request('POST', '/items', body);
    createdItems.push({ id, assignee, status });
    return id;
  }

  for (const { tasks = [], ...story } of stories) {
    const parentId = await createItem({ ...story, type: 'story' });
    for (const task of tasks) await createItem({ ...task, type: 'task', parentId });
  }
  return createdItems;
}

/** Moves each item that has a `status`, as its assignee. */
async function applyStatuses({ accounts }, createdItems) {
  for (const { id, assignee, status } of createdItems.toReversed()) {
    if (status) await accounts[assignee].updateItem(id, { status });
  }
}

module.exports = { applyStatuses, buildItemBody, createStories };
