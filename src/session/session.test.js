import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildItem } from '../../test/builders';
import {
  addStory,
  enterForeground,
  fillField,
  pressButton,
  pressButtons,
  signIn,
} from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { renderItemDetail } from '../../test/renderItemDetail';
import { SESSION_KEY } from './sessionStore';

const DAY_MS = 24 * 60 * 60 * 1000;

async function renderBacklog() {
  const app = await renderApp({ items: [buildItem({ title: 'Stored story' })] });
  await screen.findByText('Stored story');
  return app;
}

async function renderWithPendingStory() {
  const app = await renderBacklog();
  await app.setOffline(true);
  await addStory('Pending story');
  return app;
}

async function revokeSession({ fakeApi, setOffline }) {
  await setOffline(true);
  fakeApi.revokeSessions();
  await setOffline(false);
  await screen.findByText(/^Your session has ended/);
}

async function renderAfterRevocation() {
  const app = await renderWithPendingStory();
  await revokeSession(app);
  return app;
}

const listTitles = ({ fakeApi, project }) =>
  fakeApi.listItems(project.id).map(({ title }) => title);
const readToken = async ({ secureStorage }) =>
  JSON.parse(await secureStorage.getItem(SESSION_KEY))?.token;

/**
 * Signs in `dayCount` days ago, and returns to the present. A clock that moved back instead would
 * leave the query persister's throttle waiting for days, and Jest with it.
 */
async function renderWithTokenAge(dayCount) {
  const getRealTime = Date.now;
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() - dayCount * DAY_MS);
  try {
    return await renderBacklog();
  } finally {
    spy.mockRestore();
  }
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('after a 401', () => {
  it('sends the kept queue when the same user signs in', async () => {
    const app = await renderAfterRevocation();

    await signIn(app.user);

    await waitFor(() => expect(listTitles(app)).toEqual(['Stored story', 'Pending story']));
  });

  it("returns the same user to their project's last screen", async () => {
    const app = await renderBacklog();
    await pressButtons('Open menu', 'Scrum Board');
    await revokeSession(app);

    await signIn(app.user);

    expect(await screen.findByText('No sprint yet — create one')).toBeOnTheScreen();
  });

  it('returns the same user to the open item and its comment draft', async () => {
    const app = await renderItemDetail();
    await fillField('Comment', 'A long reply');
    await revokeSession(app);

    await signIn(app.user);

    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('A long reply');
  });

  it('offers back a comment draft whose item was deleted before the sign-in', async () => {
    const app = await renderItemDetail();
    await fillField('Comment', 'A long reply');
    await revokeSession(app);
    await app.fakeApi.connectAs(app.user).items.delete(app.story.id);

    await signIn(app.user);

    expect(await screen.findByText(/^Its item was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('A long reply')).toBeOnTheScreen();
  });

  it('neither shows nor sends the queue for another user', async () => {
    const app = await renderAfterRevocation();

    await signIn(app.fakeApi.addMember(app.workspace.id, { email: 'sam@example.com' }));
    await pressButton(/^Acme/);
    await pressButton(new RegExp(`^${app.project.name}`));
    await screen.findByText('Stored story');

    expect(screen.queryByText('Pending story')).toBeNull();
    expect(listTitles(app)).toEqual(['Stored story']);
  });

  it('reloads the project from version 0', async () => {
    const { fakeApi, user } = await renderAfterRevocation();
    fakeApi.requests.length = 0;

    await signIn(user);
    await screen.findByText('Stored story');

    expect(fakeApi.listRequests('GET /projects/{id}/changes')[0].query).toEqual({
      sinceVersion: 0,
    });
  });
});

describe('the token', () => {
  it('is replaced on returning to the foreground once it is a day old', async () => {
    const { device } = await renderWithTokenAge(2);
    const firstToken = await readToken(device);

    await enterForeground();

    await waitFor(async () =>
      expect([firstToken, undefined]).not.toContain(await readToken(device))
    );
  });

  it('leads to Sign in at launch once it has expired, with the email filled in', async () => {
    const { user, restart, setOffline } = await renderWithTokenAge(31);
    await setOffline(true);

    await restart();

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(user.email);
  });
});

describe('returning to the foreground', () => {
  it('pulls the open project', async () => {
    const { fakeApi } = await renderBacklog();
    fakeApi.requests.length = 0;

    await enterForeground();

    await waitFor(() => expect(fakeApi.listRequests('GET /projects/{id}/changes')).not.toEqual([]));
  });
});

describe('signing out', () => {
  async function requestSignOut() {
    await pressButton('Open menu');
    await pressButton('Sign out');
  }

  it('revokes the session on the server', async () => {
    const { fakeApi } = await renderBacklog();
    await requestSignOut();

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(fakeApi.listRequests('POST /auth/logout')[0].response.status).toBe(204);
  });

  it('makes the next sign-in open the workspace picker', async () => {
    const { user } = await renderBacklog();
    await requestSignOut();
    await pressButton('Sign out');

    await signIn(user);

    expect(await screen.findByText('Workspaces')).toBeOnTheScreen();
  });

  it('warns about pending changes, and keeps them on Cancel', async () => {
    const app = await renderWithPendingStory();
    await requestSignOut();
    await screen.findByText("1 change hasn't synced");

    await pressButton('Cancel');
    await app.setOffline(false);

    await waitFor(() => expect(listTitles(app)).toContain('Pending story'));
  });

  it('leaves only the server address on the device, offline too', async () => {
    const { device } = await renderWithPendingStory();
    await requestSignOut();

    await pressButton('Discard and sign out');

    await waitFor(async () => expect(await device.storage.getAllKeys()).toEqual(['serverUrl']));
    expect(await readToken(device)).toBeUndefined();
    expect(device.files.clearPickedFiles).toHaveBeenCalled();
  });
});
