const { addDays, formatISO } = require('date-fns');
const { applyStatuses, createStories } = require('./stories');

const ACTIVE_STORIES = [
  {
    title: 'Guest checkout',
    points: 8,
    assignee: 'maya',
    status: 'in_progress',
    description: 'A first-time customer can pay without an account, and create one afterwards.',
    tasks: [
      { title: 'Address form', assignee: 'ada', status: 'done' },
      { title: 'Cart API', assignee: 'jon', status: 'done' },
      { title: 'Payment step', assignee: 'maya', status: 'in_progress' },
      { title: 'Error states for the form', assignee: 'sam' },
      { title: 'Order email' },
    ],
  },
  {
    title: 'Apply a discount code',
    points: 5,
    assignee: 'sam',
    status: 'in_progress',
    tasks: [
      { title: 'Validate the code', assignee: 'jon' },
      { title: 'Totals row', assignee: 'sam', status: 'in_progress' },
    ],
  },
  { title: 'Order history', points: 5 },
  {
    title: 'Keep the basket between visits',
    points: 3,
    assignee: 'jon',
    status: 'done',
    tasks: [
      { title: 'Store the basket', assignee: 'jon', status: 'done' },
      { title: 'Merge it at sign-in', assignee: 'sam', status: 'done' },
    ],
  },
  {
    title: 'Delivery slot picker',
    points: 13,
    assignee: 'ada',
    status: 'done',
    tasks: [
      { title: 'Slots API', assignee: 'jon', status: 'done' },
      { title: 'Week view', assignee: 'ada', status: 'done' },
      { title: 'Hold a slot for an hour', assignee: 'maya', status: 'done' },
      { title: 'Full slot state', assignee: 'sam', status: 'done' },
      { title: 'Screen reader labels', assignee: 'ada', status: 'done' },
    ],
  },
];

const PLANNED_STORIES = [
  {
    title: 'Track a delivery on a map',
    points: 8,
    assignee: 'jon',
    tasks: [{ title: 'Van position feed', assignee: 'jon' }, { title: 'Arrival estimate' }],
  },
  { title: 'Text me when the driver is near', points: 3, assignee: 'sam' },
  { title: 'Change the delivery slot of an order', points: 5, assignee: 'ada' },
];

const formatDayOffset = (dayCount) =>
  formatISO(addDays(new Date(), dayCount), { representation: 'date' });

async function createSprint(context, { stories, ...fields }) {
  const { accounts, project } = context;
  const sprint = await accounts.maya.request('POST', '/sprints', {
    ...fields,
    projectId: project.id,
  });
  const plannedStories = stories.map((story) => ({ ...story, sprintId: sprint.id }));
  return { sprint, createdItems: await createStories(context, plannedStories) };
}

/** Creates an active sprint with four days left, and the planned sprint that follows it. */
async function createSprints(context) {
  const active = await createSprint(context, {
    name: 'Sprint 7',
    goal: 'Faster checkout',
    startDate: formatDayOffset(-7),
    endDate: formatDayOffset(4),
    stories: ACTIVE_STORIES,
  });
  await context.accounts.maya.request('POST', `/sprints/${active.sprint.id}/start`);
  await applyStatuses(context, active.createdItems);

  const planned = await createSprint(context, {
    name: 'Sprint 8',
    goal: 'Know when it arrives',
    startDate: formatDayOffset(7),
    endDate: formatDayOffset(18),
    stories: PLANNED_STORIES,
  });
  return { active: active.sprint, planned: planned.sprint };
}

module.exports = { createSprints };
