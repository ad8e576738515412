import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve('dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

function exportPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', 'dev'], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/**
 * Exports the browser preview and serves it on loopback while `runTask` runs. With PREVIEW_URL set,
 * it uses that server instead, such as the one of `npm run dev`.
 */
export async function runWithPreview(
  runTask: (previewUrl: string) => Promise<void>,
): Promise<void> {
  if (process.env.PREVIEW_URL) return runTask(process.env.PREVIEW_URL);
  exportPreview();

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (content) => response.writeHead(200, { 'Content-Type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    await runTask(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close();
  }
}
