// Days count from today. `createdOn` and `changes` are described in history.js.
const finishOn = (day) => ({ [day]: { status: 'done' } });
const startOn = (day) => ({ [day]: { status: 'in_progress' } });

const ACTIVE_SPRINT = {
  goal: 'Faster checkout',
  stories: [
    {
      title: 'Guest checkout',
      points: 8,
      assignee: 'maya',
      changes: startOn(-4),
      description: 'A first-time customer can pay without an account, and create one afterwards.',
      tasks: [
        { title: 'Address form', assignee: 'ada', changes: finishOn(-2) },
        { title: 'Cart API', assignee: 'jon', changes: finishOn(-1) },
        { title: 'Payment step', assignee: 'maya', changes: startOn(0) },
        { title: 'Error states for the form', assignee: 'sam' },
        { title: 'Order email' },
      ],
    },
    {
      title: 'Apply a discount code',
      points: 5,
      assignee: 'sam',
      isCarriedOver: true,
      changes: startOn(-12),
      tasks: [
        { title: 'Validate the code', assignee: 'jon' },
        { title: 'Totals row', assignee: 'sam', changes: startOn(-1) },
      ],
    },
    { title: 'Order history', points: 3, changes: { [-3]: { points: 5 } } },
    {
      title: 'Keep the basket between visits',
      points: 3,
      assignee: 'jon',
      changes: finishOn(-5),
      tasks: [
        { title: 'Store the basket', assignee: 'jon', changes: finishOn(-6) },
        { title: 'Merge it at sign-in', assignee: 'sam', changes: finishOn(-5) },
      ],
    },
    {
      title: 'Delivery slot picker',
      points: 13,
      assignee: 'ada',
      changes: { ...startOn(-7), ...finishOn(0) },
      tasks: [
        { title: 'Slots API', assignee: 'jon', changes: finishOn(-4) },
        { title: 'Week view', assignee: 'ada', changes: finishOn(-4) },
        { title: 'Hold a slot for an hour', assignee: 'maya', changes: finishOn(-3) },
        { title: 'Full slot state', assignee: 'sam', changes: finishOn(-2) },
        { title: 'Screen reader labels', assignee: 'ada', changes: finishOn(-1) },
      ],
    },
  ],
};

const PLANNED_SPRINT = {
  goal: 'Know when it arrives',
  stories: [
    {
      title: 'Track a delivery on a map',
      points: 8,
      assignee: 'jon',
      tasks: [{ title: 'Van position feed', assignee: 'jon' }, { title: 'Arrival estimate' }],
    },
    { title: 'Text me when the driver is near', points: 3, assignee: 'sam', createdOn: -18 },
    { title: 'Change the delivery slot of an order', points: 5, assignee: 'ada', createdOn: -9 },
  ],
};

module.exports = { ACTIVE_SPRINT, PLANNED_SPRINT };
