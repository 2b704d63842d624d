import { checkAttachments, formatFileSize, MAX_ATTACHMENT_BYTES } from './attachments';

it('accepts exactly 25 MB and refuses one byte more', () => {
  const files = [{ sizeBytes: 26214400 }, { sizeBytes: 26214401 }];
  expect(checkAttachments(files, 0)).toEqual({
    accepted: [files[0]],
    oversized: [files[1]],
    excess: [],
  });
});

it('refuses a sixth file, without counting oversized ones', () => {
  const files = [{ sizeBytes: MAX_ATTACHMENT_BYTES + 1 }, { sizeBytes: 1 }, { sizeBytes: 2 }];
  expect(checkAttachments(files, 4)).toMatchObject({ accepted: [files[1]], excess: [files[2]] });
});

it.each([
  [0, '0 B'],
  [2048, '2 KB'],
  [1048575, '1 MB'],
  [MAX_ATTACHMENT_BYTES, '25 MB'],
  [MAX_ATTACHMENT_BYTES + 1, '25.1 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
