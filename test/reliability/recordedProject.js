import { applyChanges, convertEventToChanges } from '../../src/store/replica';

export const SPRINT_DATES = { startDate: '2027-03-08', endDate: '2027-03-19' };

/** Returns five letters that are different for each seed. */
function formatProjectKey(seed) {
  const getLetter = (_, index) => String.fromCharCode(65 + (Math.floor(seed / 26 ** index) % 26));
  return Array.from({ length: 5 }, getLetter).join('');
}

/**
 * Creates a project with an active sprint of one story on the real server, and records what each
 * request does to it. A write is followed by its real socket event before the next request starts,
 * so a seed always gives the same run.
 */
export async function createRecordedProject({ connection, team, seed, random }) {
  const headers = {
    Authorization: `Bearer ${team.maya.token}`,
    'Content-Type': 'application/json',
  };
  async function requestAsAdmin(method, path, body) {
    const response = await connection.send({ method, path, headers, body: JSON.stringify(body) });
    if (response.status >= 300) throw new Error(`${method} ${path} returned ${response.data}`);
    return JSON.parse(response.data);
  }

  const { id } = await requestAsAdmin('POST', '/projects', {
    workspaceId: team.workspaceId,
    name: 'Web',
    key: formatProjectKey(seed),
  });
  const sprint = { id: random.createId(), projectId: id, name: 'Sprint', ...SPRINT_DATES };
  const story = { id: random.createId(), projectId: id, type: 'story', title: 'Story' };
  await requestAsAdmin('POST', '/sprints', sprint);
  await requestAsAdmin('POST', '/items', { ...story, sprintId: sprint.id });
  await requestAsAdmin('POST', `/sprints/${sprint.id}/start`, {});

  // The answer to a pull changes only with the version, so the server is asked once for each.
  const pullResponses = new Map();
  async function sendPull(request) {
    if (!pullResponses.has(request.path)) {
      pullResponses.set(request.path, await connection.send(request));
    }
    return pullResponses.get(request.path);
  }
  async function fetchChanges(sinceVersion) {
    const path = `/projects/${id}/changes?sinceVersion=${sinceVersion}`;
    return JSON.parse((await sendPull({ method: 'GET', path, headers })).data);
  }

  let current = applyChanges(null, await fetchChanges(0));
  const replicasByVersion = new Map([[current.version, current]]);
  const writes = [];

  async function sendWrite(request) {
    const before = current;
    const response = await connection.send(request);
    const version = Number(response.headers['project-version']);
    let event = null;
    if (version > before.version) {
      pullResponses.clear();
      event = await connection.waitForEvent(id, version);
      const changes = convertEventToChanges(event) ?? (await fetchChanges(before.version));
      current = applyChanges(before, changes);
      replicasByVersion.set(version, current);
    }
    writes.push({ request, response, before, after: current });
    return { response, event };
  }

  return {
    id,
    /** Every write that reached the server, with the records before and after it. */
    writes,
    replicasByVersion,
    fetchChanges,
    getVersion: () => current.version,
    /** Resolves with the server's response, and the socket event if a record changed. */
    execute: async (request) =>
      request.method === 'GET' ? { response: await sendPull(request) } : sendWrite(request),
  };
}
