import { existsSync } from 'node:fs';
import path from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Undefined makes Playwright use the browser from `npx playwright install chromium`. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find(existsSync);
}
