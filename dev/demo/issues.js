// Days count from today.
const openIssue = (title, severity, assignee, createdOn, fields) => ({
  type: 'issue',
  title,
  severity,
  assignee,
  createdOn,
  ...fields,
});

const fixIssue = (title, severity, assignee, createdOn, fixedOn, status = 'closed') =>
  openIssue(title, severity, assignee, createdOn, {
    release: createdOn < -38 ? 'released' : 'open',
    changes: { [fixedOn]: { status } },
  });

const ISSUES = [
  fixIssue('Photos load out of order', 'medium', 'sam', -88, -83),
  fixIssue('Aisle menu covers the logo', 'low', 'ada', -82, -75),
  fixIssue('Search fails on an apostrophe', 'high', 'jon', -70, -68),
  fixIssue('Basket empties after sign-up', 'critical', 'maya', -56, -55),
  fixIssue('Quantity accepts a minus sign', 'medium', 'sam', -54, -46),
  fixIssue('Card is charged twice on a double tap', 'critical', 'jon', -45, -44),
  fixIssue('Lowercase postcodes are refused', 'medium', 'sam', -41, -39),
  fixIssue('Favorites lose their order', 'low', 'ada', -30, -25),
  fixIssue('Reset link expires too soon', 'high', 'maya', -26, -20),
  fixIssue('Weights are rounded to the kilo', 'high', 'jon', -17, -13),
  fixIssue('Slow first load', 'high', 'ada', -12, -5),
  fixIssue('Logo is blurry', 'low', 'maya', -6, -4, 'fixed'),
  fixIssue('Typo in the footer', 'low', 'maya', -4, -1, 'fixed'),
  openIssue('Crash on an empty basket', 'high', 'jon', -4, {
    release: 'open',
    changes: { [-2]: { status: 'in_progress' } },
    description: 'Remove the last product, then open the basket again. The page goes blank.',
  }),
  openIssue('Total is wrong with two coupons', 'critical', 'sam', -3, {
    release: 'open',
    description: 'The second coupon is taken off the price before the first discount.',
  }),
  openIssue('Search ignores accents', 'medium', undefined, -2),
  openIssue('Slot times are cut off on small phones', 'low', 'ada', 0),
];

module.exports = { ISSUES };
