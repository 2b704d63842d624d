import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** @typedef {{uri: string, name: string, mimeType: string, sizeBytes: number}} PickedFile */

// Android refuses a multipart part that has no type.
const DEFAULT_MIME_TYPE = 'application/octet-stream';

// The pickers copy each selected file into these directories of the cache, and never delete it.
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker'];
// Path syntax, and the characters that expo-file-system leaves unescaped and Android's URI refuses.
const UNSAFE_NAME_PATTERN = /[/\\[\]|^]|^\.+$/g;

/** @returns {PickedFile} Pickers can omit any property but `uri`. */
function describeFile({ uri, name, mimeType, sizeBytes }) {
  return {
    uri,
    name: name || decodeURIComponent(uri.split('/').pop()),
    mimeType: mimeType || DEFAULT_MIME_TYPE,
    sizeBytes: sizeBytes || new File(uri).size,
  };
}

function convertPickerError(cause, isPermissionDenied = false) {
  const isAccessDenied = isPermissionDenied || /permission/i.test(`${cause.code} ${cause.message}`);
  const error = new Error(`file picker failed: ${cause.message}`, { cause });
  return Object.assign(error, { code: isAccessDenied ? 'access_denied' : 'picker_failed' });
}

function removeCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  return directory;
}

/**
 * The pickers resolve with no files when cancelled, and reject with the code `access_denied` or
 * `picker_failed`. The system pickers grant access to what the user selects, so no permission is
 * requested beforehand.
 */
export const files = {
  /**
   * @param {{limit: number, isSquare?: boolean}} options `isSquare` lets the user crop one photo,
   *   and compresses it.
   * @returns {Promise<PickedFile[]>}
   */
  async pickPhotos({ limit, isSquare }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      ...(isSquare && { allowsEditing: true, aspect: [1, 1], quality: 0.5 }),
      // Converts HEIC, which older Android versions cannot display, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).catch(async (cause) => {
      const { status } = await getMediaLibraryPermissionsAsync();
      throw convertPickerError(cause, status === 'denied');
    });
    return (assets ?? []).map((asset) =>
      describeFile({ ...asset, name: asset.fileName, sizeBytes: asset.fileSize })
    );
  },

  /**
   * @param {{type?: string|string[], multiple?: boolean}} [options] `type` is a MIME type.
   * @returns {Promise<PickedFile[]>}
   */
  async pickDocuments({ type, multiple } = {}) {
    const { assets } = await getDocumentAsync({ type, multiple }).catch((cause) => {
      throw convertPickerError(cause);
    });
    return (assets ?? []).map((asset) => describeFile({ ...asset, sizeBytes: asset.size }));
  },

  /**
   * Returns the value that `FormData.append` takes. React Native reads it from disk.
   * @throws An error with the code `file_missing` on iOS, where a request for a missing file would
   *   never settle. The system purges the cache, and an app update changes its path.
   */
  toFormPart({ uri, name, mimeType }) {
    if (Platform.OS === 'ios' && !new File(uri).exists) {
      throw Object.assign(new Error(`no file exists at uri ${uri}`), { code: 'file_missing' });
    }
    return { uri, name, type: mimeType };
  },

  /** Downloads `url` as `fileName` and opens the share sheet. Rejects on a non-2xx status. */
  async shareDownload({ url, headers, fileName, mimeType }) {
    // The receiving app can read a file after the sheet closes, so the next download removes it.
    const directory = removeCacheDirectory('downloads');
    directory.create();
    const destination = new File(directory, fileName.replace(UNSAFE_NAME_PATTERN, '_'));
    const { uri } = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await shareAsync(uri, { mimeType, dialogTitle: fileName });
  },

  /** Deletes downloaded files and cached images from the device. */
  async clearDownloads() {
    removeCacheDirectory('downloads');
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  /** Deletes the pickers' copies of the files that the user selected. */
  async clearPickedFiles() {
    PICKER_DIRECTORY_NAMES.forEach(removeCacheDirectory);
  },
};
