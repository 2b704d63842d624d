import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

/** Opens the form in a workspace that already has a project with the key WEB. */
async function renderForm(device) {
  const fakeApi = createFakeApi();
  const { user } = fakeApi.seedProject({ project: { key: 'WEB' } });
  await renderApp({ fakeApi, session: { user }, device });
  await pressButton(/^Acme/);
  await pressButton('New project');
  return fakeApi;
}

it('suggests an unused key from the name', async () => {
  await renderForm();

  await fillField('Project name', 'Website');

  expect(screen.getByLabelText('Key')).toHaveDisplayValue('WEBS');
});

it('keeps a typed key when the name changes', async () => {
  await renderForm();
  await fillField('Key', 'SHOP');

  await fillField('Project name', 'Website');

  expect(screen.getByLabelText('Key')).toHaveDisplayValue('SHOP');
});

it("sends the key in capitals with the device's time zone", async () => {
  const fakeApi = await renderForm({ getTimeZone: () => 'Pacific/Auckland' });
  await fillField('Project name', ' Mobile ');
  await fillField('Key', 'app');

  await pressButton('Create project');
  await screen.findByText('Your backlog is empty');

  expect(fakeApi.listRequests('POST /projects')[0].body).toMatchObject({
    name: 'Mobile',
    key: 'APP',
    timeZone: 'Pacific/Auckland',
  });
});

it.each([
  ['W', 'Use 2 to 6 capital letters.'],
  ['WEB', 'Another project in this workspace uses that key.'],
])('refuses the key %s and keeps the form', async (key, expectedMessage) => {
  const fakeApi = await renderForm();
  await fillField('Project name', 'Website');
  await fillField('Key', key);

  await pressButton('Create project');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Website');
  expect(fakeApi.db.projects.size).toBe(1);
});

it('asks before leaving with typed text', async () => {
  await renderForm();
  await fillField('Project name', 'Website');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
