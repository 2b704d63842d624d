const fs = require('node:fs');
const path = require('node:path');

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((candidate) => fs.existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
}

/** Playwright's launch options for the installed Chromium. */
function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // A horizontal swipe must reach the app instead of navigating the browser's history.
    args: ['--disable-gpu', '--disable-quic', '--overscroll-history-navigation=0'],
  };
}

module.exports = { getLaunchOptions };
