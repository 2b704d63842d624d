import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../test/appState';
import { pressButton } from '../../../test/interactions';
import { renderThread, sendComment } from '../../../test/renderThread';

const UPLOAD_ROUTE = 'POST /comments/{id}/attachments';

function buildFile(name, fields) {
  return { uri: `file:///${name}`, name, mimeType: 'text/plain', sizeBytes: 3, ...fields };
}

async function attachFiles(device, files) {
  device.files.pickDocuments.mockResolvedValueOnce(files);
  await pressButton('Attach a photo or file');
  await pressButton(/^File,/);
}

it('uploads a file and opens it in the share sheet with the session token', async () => {
  const { device, fakeApi, listComments } = await renderThread();
  await attachFiles(device, [buildFile('notes.txt')]);
  await sendComment('');

  await pressButton('Open notes.txt, 3 B');

  expect(device.files.shareDownload).toHaveBeenCalledWith({
    url: `${fakeApi.baseUrl}/attachments/${listComments()[0].attachments[0].id}`,
    headers: { Authorization: expect.stringMatching(/^Bearer ./) },
    fileName: 'notes.txt',
    mimeType: 'text/plain',
  });
});

it('opens an image full screen', async () => {
  const { device } = await renderThread();
  await attachFiles(device, [buildFile('cart.png', { mimeType: 'image/png' })]);
  await sendComment('Look');

  await pressButton('Open cart.png, 3 B');

  expect(await screen.findByRole('heading', { name: 'cart.png' })).toBeOnTheScreen();
});

it('lets a full-screen image be downscaled, since Android cannot draw a larger bitmap', async () => {
  const { device } = await renderThread();
  await attachFiles(device, [buildFile('cart.png', { mimeType: 'image/png' })]);
  await sendComment('Look');

  await pressButton('Open cart.png, 3 B');

  expect(await screen.findByLabelText('cart.png')).not.toHaveProp('allowDownscaling', false);
});

it('refuses an oversized file and a sixth one, and keeps the others', async () => {
  const { device } = await renderThread();
  const files = ['1', '2', '3', '4', '5', '6'].map((name) => buildFile(name));

  await attachFiles(device, [buildFile('demo.mov', { sizeBytes: 30 * 1024 * 1024 }), ...files]);

  await screen.findByText(
    'demo.mov is 30 MB. A file can be at most 25 MB. A comment holds at most 5 files.'
  );
  expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(5);
});

it('keeps the comment when an upload fails, and retries under the same id', async () => {
  const { device, fakeApi, listComments } = await renderThread();
  fakeApi.failNext(UPLOAD_ROUTE, { kind: 'network' });
  await attachFiles(device, [buildFile('notes.txt')]);
  await sendComment('Notes');

  await pressButton('Retry uploading notes.txt');

  await screen.findByLabelText('Open notes.txt, 3 B');
  const [{ attachments }] = listComments();
  const sentIds = fakeApi.listRequests(UPLOAD_ROUTE).map(({ body }) => body.get('id'));
  expect(sentIds).toEqual([attachments[0].id, attachments[0].id]);
});

it('resumes an unfinished upload after a restart', async () => {
  const { device, fakeApi, listComments, restart } = await renderThread();
  fakeApi.failNext(UPLOAD_ROUTE, { kind: 'network' });
  await attachFiles(device, [buildFile('notes.txt')]);
  await sendComment('Notes');
  await screen.findByText("Didn't upload");

  await restart();

  await waitFor(() => expect(listComments()[0].attachments).toHaveLength(1));
});

it('repeats a failed upload on returning to the foreground', async () => {
  const { device, fakeApi } = await renderThread();
  fakeApi.failNext(UPLOAD_ROUTE, { kind: 'network' });
  await attachFiles(device, [buildFile('notes.txt')]);
  await sendComment('Notes');
  await screen.findByText("Didn't upload");

  await setAppState('active');

  expect(await screen.findByLabelText('Open notes.txt, 3 B')).toBeOnTheScreen();
});

it('repeats an upload whose failure is reported after the return to the foreground', async () => {
  const { device, fakeApi } = await renderThread();
  const releaseUpload = fakeApi.holdRequests(UPLOAD_ROUTE);
  fakeApi.failNext(UPLOAD_ROUTE, { kind: 'network' });
  await attachFiles(device, [buildFile('notes.txt')]);
  await sendComment('Notes');
  await waitFor(() => expect(fakeApi.listRequests(UPLOAD_ROUTE)).toHaveLength(1));

  await setAppState('active');
  await act(releaseUpload);

  await screen.findByLabelText('Open notes.txt, 3 B');
  expect(fakeApi.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
});

it('reports a file that is no longer on the device, and uploads the next one', async () => {
  const { device } = await renderThread();
  jest.spyOn(device.files, 'toFormPart').mockImplementationOnce(() => {
    throw Object.assign(new Error('no file exists at uri'), { code: 'file_missing' });
  });
  await attachFiles(device, [buildFile('purged.txt'), buildFile('notes.txt')]);

  await sendComment('Notes');

  await screen.findByLabelText('Open notes.txt, 3 B');
  expect(screen.getByText('No longer on this device. Attach it again.')).toBeOnTheScreen();
});

it('deletes a comment without text when its only upload is cancelled', async () => {
  const { device, fakeApi, listComments } = await renderThread();
  const releaseUpload = fakeApi.holdRequests(UPLOAD_ROUTE);
  await attachFiles(device, [buildFile('notes.txt')]);
  await sendComment('');
  await waitFor(() => expect(fakeApi.listRequests(UPLOAD_ROUTE)).toHaveLength(1));

  await pressButton('Cancel uploading notes.txt');

  await waitFor(() => expect(listComments()).toEqual([]));
  await act(releaseUpload);
  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

it('disables the paperclip offline and says why', async () => {
  const { setOffline } = await renderThread();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Attach a photo or file' })).toBeDisabled();
  expect(screen.getByText('Attaching files needs a connection.')).toBeOnTheScreen();
});

it('explains denied photo access and opens the system settings', async () => {
  const { device } = await renderThread();
  device.files.pickPhotos.mockRejectedValue({ code: 'access_denied' });
  await pressButton('Attach a photo or file');
  await pressButton(/^Photo,/);

  await screen.findByText('Allow access to photos');
  await pressButton('Open settings');

  expect(device.openSettings).toHaveBeenCalled();
});
