import { createAccountApi } from './account';
import { createActivityApi } from './activity';
import { createAnalyticsApi } from './analytics';
import { createAuthApi } from './auth';
import { createCommentsApi } from './comments';
import { createHttpClient } from './createHttpClient';
import { createImportsApi } from './imports';
import { createInvitesApi } from './invites';
import { createItemsApi } from './items';
import { createMembersApi } from './members';
import { createNotificationsApi } from './notifications';
import { createProjectsApi } from './projects';
import { createReleasesApi } from './releases';
import { createSprintsApi } from './sprints';
import { createWorkspacesApi } from './workspaces';

/**
 * Creates the client of one server. Every method rejects with an `ApiError`.
 *
 * @param {object} options
 * @param {string} options.baseUrl Server address without a trailing slash.
 * @param {() => string|null} options.getToken
 * @param {() => void} [options.onUnauthorized] Called when the server refuses the current token.
 * @param {import('axios').AxiosAdapter} [options.adapter] Replaces the platform's HTTP transport.
 */
export function createApiClient(options) {
  const { baseUrl, getToken } = options;
  const http = createHttpClient(options);
  return {
    baseUrl,
    getSocketUrl: () =>
      `${baseUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(getToken())}`,
    /** Returns what the device needs to download `path` itself. */
    getDownloadRequest: (path) => ({
      url: `${baseUrl}${path}`,
      headers: { Authorization: `Bearer ${getToken()}` },
    }),
    account: createAccountApi(http),
    activity: createActivityApi(http),
    analytics: createAnalyticsApi(http),
    auth: createAuthApi(http),
    comments: createCommentsApi(http),
    imports: createImportsApi(http),
    invites: createInvitesApi(http),
    items: createItemsApi(http),
    members: createMembersApi(http),
    notifications: createNotificationsApi(http),
    projects: createProjectsApi(http),
    releases: createReleasesApi(http),
    sprints: createSprintsApi(http),
    workspaces: createWorkspacesApi(http),
  };
}
