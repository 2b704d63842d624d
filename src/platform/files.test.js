import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: async () => ({}) }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

it('names and types a photo that the picker leaves undescribed', async () => {
  const uri = 'file:///cache/my%20photo.jpg';
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: null, fileSize: 9 }] });

  expect(await files.pickPhotos({ limit: 5 })).toEqual([
    { uri, name: 'my photo.jpg', mimeType: 'application/octet-stream', sizeBytes: 9 },
  ]);
});

it('resolves with no files when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocuments()).toEqual([]);
});

it.each([
  ['denied', 'access_denied'],
  ['undetermined', 'picker_failed'],
])('reports a failure while the photo permission is %s as %s', async (status, code) => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status });

  await expect(files.pickPhotos({ limit: 1 })).rejects.toMatchObject({ code });
});

it.each([
  ['résumé 中文.txt', 'résumé 中文.txt'],
  ['report [v2] a|b^c.pdf', 'report _v2_ a_b_c.pdf'],
])('downloads %s as %s, a name that is valid in an Android URI', async (fileName, expectedName) => {
  await files.shareDownload({ url: 'https://furlong.test/attachments/1', fileName });

  expect(File).toHaveBeenLastCalledWith(expect.anything(), expectedName);
});

describe('toFormPart', () => {
  const file = { uri: 'file:///cache/a.txt', name: 'a.txt', mimeType: 'text/plain' };

  it('describes a file that exists', () => {
    File.mockImplementationOnce(() => ({ exists: true }));

    expect(files.toFormPart(file)).toEqual({ uri: file.uri, name: 'a.txt', type: 'text/plain' });
  });

  if (Platform.OS === 'ios') {
    it('throws for a file that the system has purged', () => {
      File.mockImplementationOnce(() => ({ exists: false }));

      expect(() => files.toFormPart(file)).toThrow(
        expect.objectContaining({ code: 'file_missing' })
      );
    });
  }
});
