const filesByUri = new Map();

function describeFile(file) {
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  const mimeType = file.type || 'application/octet-stream';
  return { uri, name: file.name, mimeType, sizeBytes: file.size };
}

function pickFiles({ accept, multiple }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve(Array.from(input.files, describeFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Stands in for src/platform/files.js with the browser's file dialog and downloads. */
export const browserFiles = {
  pickPhotos: ({ limit }) => pickFiles({ accept: 'image/*', multiple: limit > 1 }),

  pickDocuments: ({ type = [], multiple = false } = {}) =>
    pickFiles({ accept: [type].flat().join(), multiple }),

  toFormPart({ uri, name, mimeType }) {
    if (!filesByUri.has(uri)) throw new Error(`file ${name} was picked before the page reloaded`);
    // React Native percent-encodes the file name, and the server decodes it.
    return new File([filesByUri.get(uri)], encodeURIComponent(name), { type: mimeType });
  },

  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download of ${url} failed with status ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  clearDownloads: async () => {},
  clearPickedFiles: async () => filesByUri.clear(),
};
