const { crc32, deflateSync } = require('node:zlib');

const WIDTH = 960;
const HEIGHT = 540;
const SCREEN_WIDTH = 240;
const BACKGROUND_COLOR = 0xbfe0f8;
const SCREEN_COLOR = 0xffffff;
const TEXT_COLOR = 0x2a2a2a;
const FIELD_COLOR = 0xefe3c8;
const BUTTON_COLOR = 0xff943a;

/** Returns `[x, y, width, height, color]` of a form with `fieldCount` fields. */
function listScreenRectangles(left, fieldCount) {
  const fields = Array.from({ length: fieldCount }, (_, index) => [
    [left + 24, 140 + index * 72, 64, 8, TEXT_COLOR],
    [left + 24, 156 + index * 72, 192, 36, FIELD_COLOR],
  ]);
  return [
    [left, 50, SCREEN_WIDTH, 440, SCREEN_COLOR],
    [left + 24, 82, 120, 20, TEXT_COLOR],
    ...fields.flat(),
    [left + 24, 430, 192, 40, BUTTON_COLOR],
  ];
}

function encodeChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Draws three checkout screens as a PNG. */
function drawWireframe() {
  // Each row is a filter byte, then three bytes for each pixel.
  const rowLength = 1 + WIDTH * 3;
  const pixels = Buffer.alloc(rowLength * HEIGHT);
  const screens = [2, 4, 3].flatMap((count, index) =>
    listScreenRectangles(60 + index * 300, count)
  );
  for (const [x, y, width, height, color] of [
    [0, 0, WIDTH, HEIGHT, BACKGROUND_COLOR],
    ...screens,
  ]) {
    const pixel = Buffer.from([color >> 16, color >> 8, color]);
    for (let row = y; row < y + height; row += 1) {
      const start = row * rowLength + 1 + x * 3;
      pixels.fill(pixel, start, start + width * 3);
    }
  }

  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(WIDTH, 0);
  header.writeUInt32BE(HEIGHT, 4);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(pixels)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

module.exports = { drawWireframe };
