import { createServer, type Server } from 'node:http';

import serveStatic from 'serve-static';

import { PREVIEW_OUTPUT_DIRECTORY } from './buildPreview';

const DIRECTORIES_BY_URL_PREFIX: Record<string, string> = {
  '/bundle.js': PREVIEW_OUTPUT_DIRECTORY,
  '/styles.css': PREVIEW_OUTPUT_DIRECTORY,
  '/fonts/': 'assets',
  '/pdfjs/': 'node_modules/pdfjs-dist',
  '/sqlite/': 'node_modules/@sqlite.org/sqlite-wasm/dist',
  '/': 'dev/preview/public',
};

interface PreviewOptions {
  port: number;
  serverUrl: string;
  /** Awaited before the page is served. */
  prepare?: () => Promise<void>;
}

export function servePreview({ port, serverUrl, prepare }: PreviewOptions): Server {
  return createServer(async (request, response) => {
    const url = request.url ?? '/';
    if (url === '/server-url') {
      response.end(serverUrl);
      return;
    }
    try {
      await (url === '/' ? prepare?.() : undefined);
    } catch (error) {
      response.writeHead(500, { 'Content-Type': 'text/plain; charset=utf-8' }).end(String(error));
      return;
    }
    const [prefix = '/', directory = ''] =
      Object.entries(DIRECTORIES_BY_URL_PREFIX).find(([candidate]) => url.startsWith(candidate)) ??
      [];
    request.url = directory.startsWith('node_modules') ? url.slice(prefix.length - 1) : url;
    serveStatic(directory)(request, response, () => response.writeHead(404).end());
  }).listen(port, '127.0.0.1');
}
