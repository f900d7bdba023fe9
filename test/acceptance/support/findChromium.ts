import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the browser's executable: `CHROMIUM_PATH`, a command on `PATH`, or a macOS application. */
export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  const commandPaths = COMMAND_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (path === undefined) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}
