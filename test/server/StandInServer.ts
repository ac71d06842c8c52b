import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { createAreas } from './areas';
import {
  matchRoute,
  NOT_FOUND,
  StandInProblem,
  type RouteHandler,
  type RoutePattern,
  type StandInRequest,
} from './routing';

function writeResult(response: ServerResponse, result: unknown): void {
  if (result instanceof StandInProblem) {
    const { status, code, members } = result;
    response.writeHead(status, { 'Content-Type': 'application/problem+json' });
    response.end(
      JSON.stringify({ status, code, title: code, detail: code, errors: [], ...members }),
    );
  } else if (result === undefined) {
    response.writeHead(204).end();
  } else if (typeof result === 'string') {
    response.writeHead(200, { 'Content-Type': 'text/plain' }).end(result);
  } else {
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(result));
  }
}

/** Stores and returns data on the real server's routes, on loopback. It has no business rules. */
export class StandInServer {
  /** The in-memory store of each area, which a test may change at any time. */
  readonly areas = createAreas();
  /** While true, every connection is dropped without a response. */
  isUnreachable = false;

  private readonly requests: StandInRequest[] = [];
  private readonly overrides: [string, RouteHandler][] = [];
  private readonly httpServer = createServer(
    (request, response) => void this.handleRequest(request, response),
  );

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  start(): Promise<void> {
    return new Promise(resolve => this.httpServer.listen(0, '127.0.0.1', resolve));
  }

  stop(): Promise<void> {
    return new Promise(resolve => {
      this.httpServer.close(() => resolve());
      this.httpServer.closeAllConnections();
    });
  }

  /** Answers `pattern` with `handler` until the returned function is called. */
  setRoute(pattern: RoutePattern, handler: RouteHandler): () => void {
    const override: [string, RouteHandler] = [pattern, handler];
    this.overrides.unshift(override);
    return () => void this.overrides.splice(this.overrides.indexOf(override), 1);
  }

  failRoute(
    pattern: RoutePattern,
    status: number,
    code: string,
    members?: Record<string, unknown>,
  ): () => void {
    return this.setRoute(pattern, () => new StandInProblem(status, code, members));
  }

  /** Leaves requests to `pattern` unanswered. */
  hangRoute(pattern: RoutePattern): () => void {
    return this.setRoute(pattern, () => new Promise(() => {}));
  }

  getRequests(pattern: RoutePattern): StandInRequest[] {
    return this.requests.filter(({ method, path }) => matchRoute(pattern, method, path));
  }

  private async handleRequest(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    if (this.isUnreachable) {
      response.destroy();
      return;
    }
    const { pathname: path, searchParams: query } = new URL(
      incoming.url ?? '/',
      'http://127.0.0.1',
    );
    const { method = 'GET', headers } = incoming;
    const bodyText = await readText(incoming).catch(() => '');
    const body =
      bodyText && headers['content-type']?.includes('json') ? JSON.parse(bodyText) : bodyText;
    const request = { method, path, query, headers, body, params: {} };
    this.requests.push(request);
    writeResult(response, await this.callRoute(request));
  }

  private callRoute(request: StandInRequest): unknown {
    const areaRoutes = Object.values(this.areas).flatMap(area =>
      Object.entries<RouteHandler | undefined>(area.routes),
    );
    for (const [pattern, handler] of [...this.overrides, ...areaRoutes]) {
      const params = matchRoute(pattern, request.method, request.path);
      if (params && handler) {
        return handler({ ...request, params } as StandInRequest<never>);
      }
    }
    return NOT_FOUND;
  }
}
