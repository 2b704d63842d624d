import { render, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { App } from '../App';

async function connectTo(address) {
  await fillField('Server address', address);
  await pressButton('Connect');
}

async function renderFirstLaunch(defaultServerUrl) {
  const { device } = await renderApp({ session: {} });
  await screen.unmount();
  await device.storage.removeItem('serverUrl');
  await render(<App device={device} defaultServerUrl={defaultServerUrl} />);
}

it('asks for an address before Sign in when the build has no default', async () => {
  await renderFirstLaunch();

  await connectTo('scrum.example.com');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it("starts at Sign in with the build's default address", async () => {
  await renderFirstLaunch('https://scrum.example.com/');

  expect(await screen.findByLabelText('Change server, now scrum.example.com')).toBeOnTheScreen();
});

it('remembers a changed address after a restart', async () => {
  const { restart } = await renderApp({ session: {} });
  await pressButton(/^Change server/);
  await connectTo('scrum.example.com');
  await screen.findByRole('button', { name: 'Sign in' });

  await restart();

  expect(await screen.findByLabelText('Change server, now scrum.example.com')).toBeOnTheScreen();
});

it('refuses text that is not an address without a request', async () => {
  const { fakeApi } = await renderApp({ session: {} });
  await pressButton(/^Change server/);

  await connectTo('my server');

  expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen();
  expect(fakeApi.requests).toEqual([]);
});

it.each([
  [{ status: 404 }, /isn't a Furlong server/],
  [{ status: 200, body: '<html></html>' }, /isn't a Furlong server/],
  [{ kind: 'network' }, /^Can't reach the server/],
])('keeps the previous server when the health check gives %j', async (fault, expectedMessage) => {
  const { fakeApi } = await renderApp({ session: {} });
  fakeApi.failNext('GET /health', fault);
  await pressButton(/^Change server/);

  await connectTo('example.com');
  await screen.findByText(expectedMessage);
  await pressButton('Cancel');

  expect(await screen.findByLabelText('Change server, now furlong.test')).toBeOnTheScreen();
});
