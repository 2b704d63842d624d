import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

it("opens the share sheet with a member's download of the project", async () => {
  const { device, fakeApi, project } = await renderApp({ role: 'member', screen: 'Settings' });

  await pressButton(/^Export as CSV/);

  expect(device.files.shareDownload).toHaveBeenCalledWith({
    url: `${fakeApi.baseUrl}/projects/${project.id}/export`,
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
    fileName: expect.stringMatching(/^WEB-\d{4}-\d\d-\d\d\.csv$/),
    mimeType: 'text/csv',
  });
});

it('says so when the download fails', async () => {
  const { device } = await renderApp({ screen: 'Settings' });
  device.files.shareDownload.mockRejectedValue(new Error('status 503'));

  await pressButton(/^Export as CSV/);

  expect(await screen.findByText(/Couldn't export the project/)).toBeOnTheScreen();
});
