import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH is "${configuredPath}", but that file does not exist.`);
    }
    return configuredPath;
  }

  const searchDirectories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    searchDirectories.map((directory) => path.join(directory, name)),
  );
  const executablePath = [...candidatePaths, ...MACOS_EXECUTABLE_PATHS].find(existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found on PATH (as ${EXECUTABLE_NAMES.join(', ')}) or in /Applications. ` +
        'Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Launches the installed Chromium in headless mode. The caller closes the browser. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), args: OFFLINE_FLAGS });
}
