import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

function findChromium(): string {
  const { CHROMIUM, PATH = '' } = process.env as Partial<Record<string, string>>;
  const path =
    CHROMIUM ??
    PATH.split(delimiter)
      .map((folder) => join(folder, 'chromium'))
      .find(existsSync);
  if (path === undefined) throw new Error('Put chromium on PATH, or set CHROMIUM to its program.');
  return path;
}

export const launchBrowser = () => chromium.launch({ executablePath: findChromium() });
