import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { runExpoExport } from './expo-cli';

const OUTPUT_DIRECTORY = path.resolve('dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  url: string;
  close(): void;
}

export function buildPreview(): void {
  runExpoExport(['--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY, 'dev']);
}

/** Serves the output of `buildPreview` on a free loopback port. */
export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);

    try {
      const content = await readFile(filePath);
      response
        .writeHead(200, {
          'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
        })
        .end(content);
    } catch {
      response.writeHead(404).end();
    }
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
