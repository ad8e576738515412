import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Runs a command from node_modules/.bin without network access and returns its stdout. */
export function runLocalCommand(command: string, args: string[]): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', command), args, {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Generates the native project in a temporary directory and returns that directory. */
export function generateNativeProject(platform: 'android' | 'ios'): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), `foredue-${platform}-`));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runLocalCommand('expo', ['prebuild', projectDirectory, '--platform', platform, '--no-install']);
  return projectDirectory;
}

export function removeNativeProject(projectDirectory: string): void {
  rmSync(projectDirectory, { recursive: true });
}

/** Returns the absolute paths of the files under `directory` whose name matches `namePattern`. */
export function findFiles(directory: string, namePattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => namePattern.test(path.basename(relativePath)))
    .map((relativePath) => path.join(directory, relativePath));
}
