const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_ATTACHMENT_BYTES = 25 * MEGABYTE;
export const MAX_ATTACHMENT_COUNT = 5;

/**
 * Splits picked files into those that a comment with `existingCount` files accepts, and the rest.
 * @template {{sizeBytes: number}} File
 * @param {File[]} files
 * @returns {{accepted: File[], oversized: File[], excess: File[]}}
 */
export function checkAttachments(files, existingCount) {
  const isOversized = (file) => file.sizeBytes > MAX_ATTACHMENT_BYTES;
  const candidates = files.filter((file) => !isOversized(file));
  const freeCount = Math.max(0, MAX_ATTACHMENT_COUNT - existingCount);
  return {
    accepted: candidates.slice(0, freeCount),
    oversized: files.filter(isOversized),
    excess: candidates.slice(freeCount),
  };
}

/** Whether both platforms can draw a file of this type. */
export function isImage({ mimeType }) {
  return /^image\/(jpeg|png|gif|webp|heic|heif|avif)$/.test(mimeType);
}

/** Returns "12 B", "340 KB" or "1.2 MB". Megabytes round up, so no oversized file reads "25 MB". */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < KILOBYTE) return `${sizeBytes} B`;
  if (sizeBytes < 1000 * KILOBYTE) return `${Math.round(sizeBytes / KILOBYTE)} KB`;
  return `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;
}
