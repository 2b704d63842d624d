import { createFakeApi } from '../../test/fakeApi';
import { createApiClient } from './createApiClient';

function setUpClient() {
  const fakeApi = createFakeApi();
  const { user, token } = fakeApi.seedProject();
  const session = { token, onUnauthorized: jest.fn() };
  const api = createApiClient({
    baseUrl: fakeApi.baseUrl,
    adapter: fakeApi.httpAdapter,
    getToken: () => session.token,
    onUnauthorized: session.onUnauthorized,
  });
  return { fakeApi, api, user, session };
}

it.each([
  [{ kind: 'network' }, { kind: 'network', status: null }],
  [{ kind: 'timeout' }, { kind: 'timeout', status: null }],
  [
    { status: 422, body: { field: 'name' } },
    { kind: 'response', status: 422, code: 'validation_failed', field: 'name' },
  ],
])('rejects with an ApiError after %j', async (fault, expected) => {
  const { fakeApi, api } = setUpClient();
  fakeApi.failNext('GET /workspaces', fault);
  await expect(api.workspaces.list()).rejects.toMatchObject({ name: 'ApiError', ...expected });
});

it('reports a refused token', async () => {
  const { fakeApi, api, session } = setUpClient();
  fakeApi.revokeSessions();
  await expect(api.workspaces.list()).rejects.toMatchObject({ status: 401 });
  expect(session.onUnauthorized).toHaveBeenCalledTimes(1);
});

it('does not report a wrong password as a refused token', async () => {
  const { api, user, session } = setUpClient();
  await expect(api.auth.logIn({ email: user.email, password: 'wrong' })).rejects.toThrow();
  expect(session.onUnauthorized).not.toHaveBeenCalled();
});

it('does not report a late 401 for a token that was replaced', async () => {
  const { fakeApi, api, user, session } = setUpClient();
  fakeApi.revokeSessions();
  const request = api.workspaces.list();
  session.token = fakeApi.issueToken(user);
  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(session.onUnauthorized).not.toHaveBeenCalled();
});

it('uses a secure socket for a secure server', () => {
  const { api, session } = setUpClient();
  expect(api.getSocketUrl()).toBe(`wss://furlong.test/ws?token=${session.token}`);
});
