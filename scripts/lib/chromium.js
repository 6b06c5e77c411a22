import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';
import { chromium } from 'playwright-core';

/** Starts the browser that CHROMIUM names, by command or by path; by default, `chromium`. */
export function launchChromium() {
  const command = process.env.CHROMIUM || 'chromium';
  const executablePath = process.env.PATH.split(delimiter)
    .map((folder) => resolve(folder, command))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(`Cannot find ${command}. Install Chromium, or set CHROMIUM to its full path.`);
  }
  return chromium.launch({ executablePath });
}
