import type { Page } from '@playwright/test';

import { API_URL } from './api';

type PathPattern = string | RegExp;

function matchPath(pattern: PathPattern): (url: URL) => boolean {
  return ({ origin, pathname }) =>
    origin === API_URL &&
    (typeof pattern === 'string' ? pathname === pattern : pattern.test(pathname));
}

/** Makes the app's requests slow, fail or go offline. A string pattern is a whole API path. */
export class NetworkControl {
  constructor(private readonly page: Page) {}

  /** Leaves requests unanswered, which shows a loading or saving state. */
  async stall(path: PathPattern): Promise<void> {
    await this.page.route(matchPath(path), () => {});
  }

  async respond(path: PathPattern, json: object, status = 200): Promise<void> {
    await this.page.route(matchPath(path), route =>
      route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
  }

  async fail(path: PathPattern, status = 500, code = 'internal_error'): Promise<void> {
    await this.respond(path, { status, code, title: code, detail: code }, status);
  }

  /** Undoes `stall`, `respond` and `fail` for later requests. */
  async restore(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }
}
