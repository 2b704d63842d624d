import { getRankBetween } from '../src/domain/rank';
import { getAllowedStatuses, isFinished } from '../src/domain/status';

// Each builder returns a valid record in the server's shape, with `fields` overriding defaults.

const CREATED_AT = '2027-01-04T09:00:00.000Z';
const PROJECT_ID = '00000000-0000-4000-8000-ffffffffffff';
let idCount = 0;
let itemCount = 0;
let lastRank = null;

/** Returns UUIDs that sort in the order of the calls. */
export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildUser(fields) {
  const displayName = fields?.displayName ?? 'Alex Rivera';
  const email = `${displayName.toLowerCase().replace(/\W+/g, '.')}@example.com`;
  return { id: createId(), email, displayName, avatarUrl: null, ...fields };
}

export function buildProject(fields) {
  return {
    id: createId(),
    workspaceId: createId(),
    name: 'Web',
    key: 'WEB',
    timeZone: 'UTC',
    nextNumber: 1,
    ...fields,
  };
}

/** Builds a story unless `type` says otherwise. Each item ranks after those built before it. */
export function buildItem(fields) {
  const type = fields?.type ?? 'story';
  itemCount += 1;
  lastRank = getRankBetween(lastRank, null);
  return {
    id: createId(),
    projectId: PROJECT_ID,
    type,
    number: itemCount,
    title: `Item ${itemCount}`,
    description: '',
    status: getAllowedStatuses(type)[0],
    rank: lastRank,
    assigneeId: null,
    points: null,
    severity: type === 'issue' ? 'medium' : null,
    parentId: null,
    sprintId: null,
    releaseId: null,
    createdBy: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    doneAt: isFinished(fields?.status) ? CREATED_AT : null,
    commentCount: 0,
    ...fields,
  };
}

export function buildSprint(fields) {
  const state = fields?.state ?? 'planned';
  return {
    id: createId(),
    projectId: PROJECT_ID,
    name: 'Sprint 1',
    goal: '',
    startDate: '2027-03-08',
    endDate: '2027-03-19',
    state,
    startedAt: state === 'planned' ? null : CREATED_AT,
    closedAt: state === 'closed' ? CREATED_AT : null,
    committedPoints: state === 'planned' ? null : 0,
    totalPoints: state === 'closed' ? 0 : null,
    donePoints: state === 'closed' ? 0 : null,
    ...fields,
  };
}

export function buildRelease(fields) {
  return {
    id: createId(),
    projectId: PROJECT_ID,
    name: 'Release 1',
    startDate: '2027-03-01',
    dueDate: null,
    state: 'open',
    releasedAt: null,
    ...fields,
  };
}
