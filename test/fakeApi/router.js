import { requireProject } from './database';
import { HttpError, requireFound } from './HttpError';
import { accountRoutes } from './routes/account';
import { activityRoutes } from './routes/activity';
import { analyticsRoutes } from './routes/analytics';
import { authRoutes, publicRoutes } from './routes/auth';
import { commentRoutes } from './routes/comments';
import { importRoutes } from './routes/imports';
import { inviteRoutes } from './routes/invites';
import { itemRoutes } from './routes/items';
import { memberRoutes } from './routes/members';
import { notificationRoutes } from './routes/notifications';
import { projectRoutes } from './routes/projects';
import { releaseRoutes } from './routes/releases';
import { sprintRoutes } from './routes/sprints';
import { workspaceRoutes } from './routes/workspaces';
import { findSession } from './tokens';

// A handler takes `{db, clock, sockets, user, sessionId, clientId, params, query, body}` and returns
// `{status = 200, body, headers}`. Patterns are spelled as in server/openapi.json.
const ROUTES = Object.entries({
  ...publicRoutes,
  ...accountRoutes,
  ...activityRoutes,
  ...analyticsRoutes,
  ...authRoutes,
  ...commentRoutes,
  ...importRoutes,
  ...inviteRoutes,
  ...itemRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...projectRoutes,
  ...releaseRoutes,
  ...sprintRoutes,
  ...workspaceRoutes,
}).map(([pattern, handler]) => ({
  pattern,
  handler,
  expression: new RegExp(`^${pattern.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
}));

/** Returns `{pattern, handler, params}`, or undefined for an unknown route. */
export function findRoute(method, path) {
  const route = ROUTES.find(({ expression }) => expression.test(`${method} ${path}`));
  return route && { ...route, params: { ...route.expression.exec(`${method} ${path}`).groups } };
}

/** Replays the stored response for a repeated sequence, and refuses a lower one. */
function handleOnce(handler, request) {
  const { db, clientId, sequence } = request;
  const last = db.clients.get(clientId);
  if (last?.sequence > sequence) throw new HttpError(409, 'stale_sequence');
  if (last?.sequence === sequence) {
    if (last.response.projectId) requireProject(request, last.response.projectId);
    return last.response;
  }
  const response = handler(request);
  db.clients.set(clientId, { sequence, response });
  return response;
}

export function handleRequest(server, request) {
  try {
    const { pattern, handler, params } = requireFound(findRoute(request.method, request.path));
    const session = findSession(server, request.token);
    if (!session && !(pattern in publicRoutes)) throw new HttpError(401, 'unauthorized');
    const context = { ...server, ...request, ...session, params };
    return { status: 200, ...(request.clientId ? handleOnce(handler, context) : handler(context)) };
  } catch (error) {
    if (error instanceof HttpError) return { status: error.status, body: error.body };
    throw error;
  }
}
