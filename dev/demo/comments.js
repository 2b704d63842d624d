const { drawWireframe } = require('./wireframe');

const TEST_CARDS = 'card,result\n4242 4242 4242 4242,accepted\n4000 0000 0000 0002,declined\n';

/** @param {(title: string) => string} getKey */
function listComments(getKey) {
  return [
    {
      title: 'Filter products by allergen',
      author: 'ada',
      body: '@Maya do traces of nuts count as a match? I would hide those products too.',
      isRead: true,
    },
    {
      title: 'Guest checkout',
      author: 'maya',
      body: `@Jon keep the totals row out of this one. It belongs to ${getKey('Apply a discount code')}.`,
    },
    {
      title: 'Guest checkout',
      author: 'jon',
      body: 'Will do. The sandbox is at https://pay.northwind.example, with these cards.',
      files: [new File([TEST_CARDS], 'test-cards.csv', { type: 'text/csv' })],
    },
    {
      title: 'Apply a discount code',
      author: 'jon',
      body: 'One code per order for now. @Sam the error text is yours.',
    },
    {
      title: 'Guest checkout',
      author: 'sam',
      body: '@Maya the new flow is ready',
      editedBody: '@Maya the new flow is ready to look at',
      files: [new File([drawWireframe()], 'checkout-flow.png', { type: 'image/png' })],
    },
  ];
}

async function createComment(account, itemId, { body, editedBody, files = [] }) {
  const { id } = await account.request('POST', '/comments', { itemId, body });
  if (editedBody) await account.request('PATCH', `/comments/${id}`, { body: editedBody });
  for (const file of files) {
    const form = new FormData();
    form.append('file', file);
    await account.request('POST', `/comments/${id}/attachments`, form);
  }
}

/** Adds the threads. Everything up to the comment with `isRead` is already read. */
async function createComments({ accounts, project }) {
  const { items } = await accounts.maya.request(
    'GET',
    `/projects/${project.id}/changes?sinceVersion=0`
  );
  const findItem = (title) => items.find((item) => item.title === title);

  for (const comment of listComments((title) => `${project.key}-${findItem(title).number}`)) {
    await createComment(accounts[comment.author], findItem(comment.title).id, comment);
    if (!comment.isRead) continue;
    for (const account of Object.values(accounts)) {
      await account.request('POST', '/notifications/read-all');
    }
  }
  await accounts.ada.updateItem(findItem('Rate a delivery').id, {
    assigneeId: accounts.maya.user.id,
  });
}

module.exports = { createComments };
