import { readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

export const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true&minify=false';
const INTER_FONT = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** Serves the preview's HTML page and the files that it links, except the bundle. */
export function createPageMiddleware(apiBaseUrl: string): Middleware {
  const html = readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('%API_BASE_URL%', apiBaseUrl)
    .replace('%BUNDLE_PATH%', BUNDLE_PATH);
  const files = new Map<string, [string, string | Buffer]>([
    ['/', ['text/html', html]],
    ['/leaflet.css', ['text/css', readFileSync(require.resolve('leaflet/dist/leaflet.css'))]],
    ['/inter.woff2', ['font/woff2', readFileSync(require.resolve(INTER_FONT))]],
  ]);

  return (request, response, next) => {
    const file = files.get(request.url ?? '');
    if (file === undefined) {
      next();
      return;
    }
    const [contentType, body] = file;
    response.writeHead(200, { 'Content-Type': contentType }).end(body);
  };
}
