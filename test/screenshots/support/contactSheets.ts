import { chromium } from '@playwright/test';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../../../dev/settings';
import { findChromium } from '../../e2e/support/chromium';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const IMAGES_PER_SHEET = 5;

const SHEET_STYLE = `
  main { display: inline-flex; gap: 12px; padding: 12px; background: #c9ced6; font: 16px sans-serif }
  figure { margin: 0 }
  img { display: block; margin-top: 6px; border-radius: 16px; zoom: 0.5 }`;

/** Returns the screenshots of `directory` that were written after `since`, oldest first. */
function listNewScreenshots(directory: string, since: Date): string[] {
  return readdirSync(directory)
    .map(fileName => path.join(directory, fileName))
    .filter(filePath => statSync(filePath).mtime >= since)
    .sort((first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs);
}

function renderSheet(imagePaths: string[]): string {
  const figures = imagePaths.map(
    imagePath => `<figure>${path.basename(imagePath, '.png')}
      <img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}"></figure>`,
  );
  return `<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`;
}

/** Puts each area's new screenshots side by side, and returns the paths of the sheets. */
export async function writeContactSheets(since: Date): Promise<string[]> {
  if (!existsSync(SCREENSHOT_DIRECTORY)) {
    return [];
  }
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 2100, height: 1000 } });
  const sheetPaths = [];
  for (const area of readdirSync(SCREENSHOT_DIRECTORY).filter(name => name !== 'sheets')) {
    const imagePaths = listNewScreenshots(path.join(SCREENSHOT_DIRECTORY, area), since);
    for (let index = 0; index < imagePaths.length; index += IMAGES_PER_SHEET) {
      const sheetPath = path.join(SHEET_DIRECTORY, `${area}-${index / IMAGES_PER_SHEET + 1}.png`);
      await page.setContent(renderSheet(imagePaths.slice(index, index + IMAGES_PER_SHEET)));
      await page.locator('main').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await browser.close();
  return sheetPaths;
}
