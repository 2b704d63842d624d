const { applyStatuses, createStories } = require('./stories');

const STORIES = [
  {
    title: 'Pay with a saved card',
    points: 5,
    assignee: 'maya',
    description:
      'Returning customers pick a saved card at checkout and confirm with its security code.\n\nExpired cards stay in the list, but cannot be chosen.',
    tasks: [
      { title: 'Store the card token', assignee: 'maya' },
      { title: 'Card picker', assignee: 'sam' },
      { title: 'Handle an expired card' },
    ],
  },
  { title: 'Email a receipt after checkout', points: 3, assignee: 'sam' },
  {
    title: 'Filter products by allergen',
    points: 8,
    assignee: 'ada',
    description: 'Cover the 14 allergens on our labels. Hide "may contain" products too.',
  },
  { title: 'Reorder a past basket', points: 5 },
  { title: 'Show stock level on the product page', points: 2, assignee: 'jon' },
  { title: 'Gift cards' },
  { title: 'Save an address for later', points: 3, assignee: 'sam' },
  {
    title: 'Suggest a substitute when a product is sold out',
    points: 8,
    tasks: [{ title: 'Rank similar products', assignee: 'ada' }, { title: 'Substitute prompt' }],
  },
  { title: 'Sort search results by unit price', points: 2, assignee: 'jon' },
  { title: 'Edit an order until the evening before delivery', points: 13 },
  { title: 'Leave a note for the driver', points: 1, assignee: 'sam' },
  { title: 'Weekly repeat orders', points: 13, assignee: 'ada' },
  { title: 'Rate a delivery', points: 3 },
  { title: 'Request a refund for a missing product', points: 5, assignee: 'maya' },
  { title: 'Share a shopping list with the household' },
  { title: 'Add all the ingredients of a recipe to the basket', points: 8 },
  { title: 'Complete checkout with only a keyboard', points: 5, assignee: 'jon' },
  { title: 'Tell me when a product is back in stock', points: 3 },
  { title: 'Download a VAT invoice', points: 2 },
  { title: 'Click and collect' },
  { title: 'Show nutrition facts per portion', points: 3, assignee: 'ada' },
  { title: 'Refer a friend', points: 5 },
  { title: 'Export my account data', points: 3 },
  { title: 'Loyalty points' },
  { title: 'Update the cookie notice', points: 1, assignee: 'jon', status: 'done' },
];

/** Creates the unplanned stories. */
async function createBacklog(context) {
  await applyStatuses(context, await createStories(context, STORIES));
}

module.exports = { createBacklog };
