import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { addStory, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function renderBacklog() {
  const app = await renderApp({ items: [buildItem({ title: 'Gift cards' })] });
  await screen.findByText('Gift cards');
  return app;
}

describe('during an outage', () => {
  it('counts the changes made offline', async () => {
    const { setOffline } = await renderBacklog();
    await setOffline(true);

    await addStory('First');
    await addStory('Second');

    expect(await screen.findByText("You're offline. 2 changes will sync later.")).toBeOnTheScreen();
  });

  it('blames the server when the device is online', async () => {
    const { fakeApi } = await renderBacklog();

    await act(() => fakeApi.setOffline(true));

    expect(await screen.findByText(/^Can't reach the server/)).toBeOnTheScreen();
  });
});

describe('after an outage', () => {
  it('confirms only once the server has the changes', async () => {
    const { fakeApi, setOffline } = await renderBacklog();
    await setOffline(true);
    await addStory('First');
    const releaseRequests = fakeApi.holdRequests('POST /items');

    await setOffline(false);
    await screen.findByText('Syncing 1 change…');
    await act(() => releaseRequests());

    expect(await screen.findByText('All changes synced')).toBeOnTheScreen();
  });

  it('does not confirm when one of the changes was refused', async () => {
    const { fakeApi, setOffline } = await renderBacklog();
    await setOffline(true);
    await addStory('First');
    fakeApi.failNext('POST /items', { status: 500 });

    await setOffline(false);

    expect(await screen.findByText('Back online')).toBeOnTheScreen();
  });

  it('lists every refused change, although each toast replaces the last', async () => {
    const { fakeApi, setOffline } = await renderBacklog();
    await setOffline(true);
    for (const title of ['First', 'Second']) {
      await addStory(title);
      fakeApi.failNext('POST /items', { status: 500 });
    }
    await setOffline(false);
    await screen.findByText("2 of your changes didn't sync as you made them.");

    await pressButton('Review');

    expect(await screen.findAllByText(/^Couldn't save “(First|Second)”/)).toHaveLength(2);
  });

  it('disappears by itself', async () => {
    const { setOffline } = await renderBacklog();
    await setOffline(true);

    await setOffline(false);
    await screen.findByText('Back online');

    await waitFor(() => expect(screen.queryByText('Back online')).toBeNull());
  });
});

describe('after a refused write', () => {
  async function renderRefusedStory() {
    const app = await renderBacklog();
    app.fakeApi.failNext('POST /items', { status: 500 });
    await addStory('Track a parcel');
    return app;
  }

  it('names the change in a toast', async () => {
    await renderRefusedStory();

    expect(await screen.findByText(/^Couldn't save “Track a parcel”/)).toBeOnTheScreen();
  });

  it('stores the kept text on Retry', async () => {
    const { fakeApi, project } = await renderRefusedStory();
    await pressButton(/^Something you typed wasn't saved/);

    await pressButton('Retry');

    await waitFor(() => expect(fakeApi.listItems(project.id)[1]?.title).toBe('Track a parcel'));
  });

  it('removes the kept text on a confirmed Discard', async () => {
    await renderRefusedStory();
    await pressButton(/^Something you typed wasn't saved/);

    await pressButton('Discard');
    await screen.findByText('Discard this text?');
    await pressButton('Discard');

    await screen.findByText('Gift cards');
    expect(screen.queryByText(/^Something you typed/)).toBeNull();
  });
});
