import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it creates no browser window for each context.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** Returns Playwright's launch options for the installed Chromium. */
export function getLaunchOptions() {
  return { executablePath: process.env.CHROMIUM_PATH ?? findChromium() };
}
