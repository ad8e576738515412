import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runWithPreview } from './preview-server';

const TEST_DIRECTORY = 'test/e2e';
const nameFilter = process.argv[2] ?? '';

const testPaths = readdirSync(TEST_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.e2e.ts') && fileName.includes(nameFilter))
  .map((fileName) => path.join(TEST_DIRECTORY, fileName));

void runWithPreview(async (previewUrl) => {
  const testProcess = spawn(
    process.execPath,
    ['--import=tsx', '--test', '--test-reporter=spec', '--test-concurrency=2', ...testPaths],
    { stdio: 'inherit', env: { ...process.env, PREVIEW_URL: previewUrl } },
  );
  const [exitCode] = await once(testProcess, 'exit');
  process.exitCode = exitCode ?? 1;
});
