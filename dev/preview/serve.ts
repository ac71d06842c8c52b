// Serves the browser preview. With --static it builds the bundle once and watches no files.
import { loadConfig, runBuild, runServer } from 'metro';
import { createServer } from 'node:http';
import path from 'node:path';

import { getLocalUrl, PORTS } from '../settings';
import { BUNDLE_PATH, createPageMiddleware } from './pageMiddleware';

const HOST = '127.0.0.1';

async function servePreview(): Promise<void> {
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port: PORTS.PREVIEW_PORT,
  });
  const servePage = createPageMiddleware(getLocalUrl(PORTS.API_PORT));

  if (!process.argv.includes('--static')) {
    await runServer(config, { host: HOST, unstable_extraMiddleware: [servePage] });
    // Starts the first build before a browser asks for it. Metro itself reports a failure.
    await fetch(getLocalUrl(PORTS.PREVIEW_PORT) + BUNDLE_PATH).then(
      response => response.body?.cancel(),
      () => undefined,
    );
    return;
  }

  // A development build, because only that prints React's warnings.
  const buildOptions = {
    entry: 'dev/preview/index.tsx',
    platform: 'web',
    dev: true,
    minify: false,
  };
  const bundle = Buffer.from((await runBuild(config, buildOptions)).code);
  createServer((request, response) =>
    servePage(request, response, () => {
      if (request.url === BUNDLE_PATH) {
        response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(bundle);
      } else {
        response.writeHead(404).end();
      }
    }),
  ).listen(PORTS.PREVIEW_PORT, HOST);
}

servePreview().catch(error => {
  console.error(error.message);
  process.exit(1);
});
