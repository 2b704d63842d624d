import { screen, userEvent } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { createFakeApi, PASSWORD } from '../../test/fakeApi';
import { fillField, findButton, pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

const PHOTO = { uri: 'file:///me.jpg', name: 'me.jpg', mimeType: 'image/jpeg', sizeBytes: 10 };

const renderSettings = (options) => renderApp({ screen: 'Settings', ...options });

async function deleteAccount() {
  await pressButton('Delete account');
  await fillField('Password', PASSWORD);
  await pressButton('Delete my account');
}

describe('account', () => {
  it('changes the display name without an open project, and keeps it after a restart', async () => {
    const fakeApi = createFakeApi();
    const { restart } = await renderApp({ fakeApi, session: { user: fakeApi.addUser() } });
    await pressButton('Settings');
    await pressButton(/^Display name/);

    await fillField('Name', ' Alexandra ');
    await pressButton('Save');
    await findButton('Display name, Alexandra');
    await restart();
    await pressButton('Settings');

    expect(await findButton('Display name, Alexandra')).toBeOnTheScreen();
  });

  it('shows a name that was changed on another device, without an open project', async () => {
    const fakeApi = createFakeApi();
    const user = fakeApi.addUser();
    await renderApp({ fakeApi, session: { user } });
    fakeApi.db.users.set(user.id, { ...user, displayName: 'Alexandra' });

    await pressButton('Settings');

    expect(await findButton('Display name, Alexandra')).toBeOnTheScreen();
  });

  it('uploads a photo and removes it', async () => {
    const { device, fakeApi, user } = await renderSettings();
    device.files.pickPhotos.mockResolvedValue([PHOTO]);

    await pressButton(/^Photo, Add/);
    await screen.findByText('Photo saved');
    await pressButton(/^Photo, Change/);
    await pressButton('Remove photo');

    expect(await findButton(/^Photo, Add/)).toBeOnTheScreen();
    expect(fakeApi.db.users.get(user.id).avatarUrl).toBeNull();
  });

  it('refuses a photo above 5 MiB without uploading it', async () => {
    const { device, fakeApi } = await renderSettings();
    device.files.pickPhotos.mockResolvedValue([{ ...PHOTO, sizeBytes: 5 * 1024 * 1024 + 1 }]);

    await pressButton(/^Photo/);

    expect(await screen.findByText(/^That photo is too large/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('PUT /me/avatar')).toEqual([]);
  });

  it('offers the system settings when photo access is denied', async () => {
    const { device } = await renderSettings();
    device.files.pickPhotos.mockRejectedValue({ code: 'access_denied' });

    await pressButton(/^Photo/);
    await pressButton('Open settings');

    expect(device.openSettings).toHaveBeenCalled();
  });

  it('changes the password only with the current one', async () => {
    const { fakeApi, user } = await renderSettings();
    await pressButton('Change password');
    await fillField('New password', 'battery staple');

    await fillField('Current password', 'wrong');
    await pressButton('Save password');
    await screen.findByText("That isn't your current password.");
    await fillField('Current password', PASSWORD);
    await pressButton('Save password');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(fakeApi.db.passwordsByUserId.get(user.id)).toBe('battery staple');
  });

  it('names the workspace whose last admin cannot delete their account', async () => {
    const fakeApi = createFakeApi();
    const session = fakeApi.seedProject();
    fakeApi.addMember(session.workspace.id);
    await renderSettings({ fakeApi, session });

    await deleteAccount();

    expect(await screen.findByRole('alert')).toHaveTextContent(/only admin of Acme/);
  });

  it('signs out after deleting the account', async () => {
    await renderSettings();

    await deleteAccount();

    expect(await findButton('Sign in')).toBeOnTheScreen();
    expect(screen.queryByText(/^Your session has ended/)).toBeNull();
  });
});

it('keeps the appearance after a restart', async () => {
  const { restart } = await renderSettings();

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await restart();

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it("applies the appearance to the system's dialogs", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderSettings();

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

it('disables account changes while offline, and says why', async () => {
  const { setOffline } = await renderSettings();
  await findButton('Change password');

  await setOffline(true);

  expect(await findButton('Change password, This needs a connection.')).toBeDisabled();
  expect(await findButton(/^Sign out/)).toBeEnabled();
});

describe('project', () => {
  it('is hidden from a member', async () => {
    await renderSettings({ role: 'member' });
    await findButton('Change password');

    expect(screen.queryByRole('button', { name: /^(Project Settings|Workspace name)/ })).toBeNull();
  });

  it('renames the workspace', async () => {
    await renderSettings();

    await pressButton('Workspace name, Acme');
    await fillField('Name', 'Northwind');
    await pressButton('Save');

    expect(await findButton('Workspace name, Northwind')).toBeOnTheScreen();
  });

  it('is renamed', async () => {
    const { fakeApi, project } = await renderSettings();
    await pressButton(/^Project Settings/);
    await pressButton(/^Project name/);

    await fillField('Name', 'Storefront');
    await pressButton('Save');

    expect(await findButton('Project name, Storefront')).toBeOnTheScreen();
    expect(fakeApi.db.projects.get(project.id).name).toBe('Storefront');
  });

  it('sets a time zone that was found by its country', async () => {
    const { fakeApi, project } = await renderSettings();
    await pressButton(/^Project Settings/);
    await pressButton('Time zone, UTC');

    await fillField('Search by city or country', 'japan');
    await pressButton('Tokyo, Japan');

    expect(await findButton('Time zone, Tokyo · Japan')).toBeOnTheScreen();
    expect(fakeApi.db.projects.get(project.id).timeZone).toBe('Asia/Tokyo');
  });

  it('is deleted only after its key is typed', async () => {
    await renderSettings();
    await pressButton(/^Project Settings/);
    await pressButton(/^Delete project/);

    await pressButton('Delete this project');
    await screen.findByText("That isn't this project's key.");
    await fillField('Type WEB to confirm', 'web');
    await pressButton('Delete this project');

    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });
});
