import { screen, waitFor } from '@testing-library/react-native';

import { buildRelease } from '../../../test/builders';
import { findButton, pressButtons } from '../../../test/interactions';
import { renderReleaseBoard } from '../../../test/renderReleaseBoard';

const ITEMS = [{ title: 'Finished', status: 'done' }, { title: 'Unfinished' }];
const NEXT_RELEASE = buildRelease({ name: 'Release 2' });

it.each([
  ['the next release', /^Release 2, /, () => NEXT_RELEASE.id],
  ['no release', /^No release, /, () => null],
  ['the same release', /^Leave them in Release 1/, (release) => release.id],
])(
  'marks a release as released with its unfinished work in %s',
  async (_, option, getExpectedId) => {
    const { release, findStoredItem } = await renderReleaseBoard(ITEMS, {
      otherReleases: [NEXT_RELEASE],
    });

    await pressButtons('Release actions', /^Mark as released, /, option, 'Mark as released');

    expect(await findButton(/^Release 1, Released /)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add to this release')).toBeNull();
    expect(findStoredItem('Unfinished').releaseId).toBe(getExpectedId(release));
    expect(findStoredItem('Finished').releaseId).toBe(release.id);
  }
);

it('shares the finished work as text', async () => {
  const { device, findStoredItem } = await renderReleaseBoard(ITEMS);

  await pressButtons('Release actions', /^Share release notes/);

  expect(device.shareText).toHaveBeenCalledWith(
    `Web: Release 1\n\nNew\n- Finished (WEB-${findStoredItem('Finished').number})`
  );
});

it('deletes a release after a question, and keeps its items', async () => {
  const { findStoredItem } = await renderReleaseBoard(ITEMS);

  await pressButtons('Release actions', /^Delete release/, 'Delete');

  expect(await screen.findByText('No release yet — create one')).toBeOnTheScreen();
  expect(findStoredItem('Finished').releaseId).toBeNull();
});

it('hides Delete from a member who is not an admin', async () => {
  await renderReleaseBoard(ITEMS, { role: 'member' });

  await pressButtons('Release actions');

  expect(await findButton(/^Edit release/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete release')).toBeNull();
});

it('disables the commands that need a connection, and says why', async () => {
  const { setOffline } = await renderReleaseBoard(ITEMS);
  await setOffline(true);

  await pressButtons('Release actions');

  await waitFor(() => expect(screen.getByLabelText(/^Mark as released, /)).toBeDisabled());
  expect(screen.getByLabelText(/^Delete release/)).toBeDisabled();
  expect(screen.getByLabelText(/^Edit release/)).toBeEnabled();
  expect(screen.getByText(/or deleting it, needs a connection/)).toBeOnTheScreen();
});
