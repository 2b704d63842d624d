// A story is [title, points, assignee, the day of its sprint on which it was done, options].
// A day after 11 carries it into the next sprint. `addedOn` is the day it joined the sprint, and
// `changes` are its other edits, by day.
const PAST_SPRINTS = [
  {
    goal: 'Browse the catalog',
    stories: [
      ['Product page', 5, 'ada', 3],
      ['Browse by aisle', 8, 'jon', 8],
      ['Product photos', 3, 'sam', 9],
      ['Page footer', 2, 'maya', 11],
      ['Weekly offers', 3, 'ada', 15],
      ['Show the price per kilo', 3, 'sam', 16],
    ],
  },
  {
    goal: 'Find any product',
    stories: [
      ['Search by product name', 8, 'jon', 7],
      ['Search suggestions', 5, 'maya', 10],
      ['Recent searches', 3, 'sam', 11],
      ['Sort by price', 2, 'ada', 15],
    ],
  },
  {
    goal: 'Fill a basket',
    stories: [
      ['Add to the basket', 8, 'maya', 4],
      ['Create an account', 5, 'jon', 8],
      ['Change a quantity', 3, 'sam', 9],
      ['Minimum order notice', 2, 'ada', 11],
      ['Basket count in the header', 1, 'sam', 10, { addedOn: 7 }],
      ['Pay by card', 8, 'jon', 17],
    ],
  },
  {
    goal: 'Take the first order',
    stories: [
      ['Delivery address', 5, 'ada', 4],
      ['Check the postcode', 5, 'sam', 7],
      ['Order summary', 5, 'maya', 9],
      ['Order confirmation page', 3, 'ada', 10],
    ],
  },
  {
    goal: 'Bring customers back',
    stories: [
      ['Favorite products', 8, 'ada', 4],
      ['Shopping lists', 8, 'jon', 8],
      ['Reset a password', 5, 'maya', 10],
      ['Edit my profile', 3, 'sam', 11],
      ['Newsletter sign-up', 3, 'sam', 15],
      ['Link to the help center', 1, 'ada', 14],
    ],
  },
  {
    goal: 'A better basket',
    stories: [
      ['Products sold by weight', 8, 'jon', 4],
      ['Multi-buy offers', 5, 'maya', 10, { changes: { 3: { points: 8 } } }],
      ['Save a product for later', 5, 'ada', 8],
      ['Free delivery meter', 2, 'sam', 11, { addedOn: 7 }],
      ['Filter orders by delivery date', 3, 'ada', null, { changes: { 8: { sprintId: null } } }],
    ],
  },
];

module.exports = { PAST_SPRINTS };
