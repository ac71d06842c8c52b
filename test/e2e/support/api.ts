import { expect } from '@playwright/test';

import { getLocalUrl, PORTS } from '../../../dev/settings';

export const API_URL = getLocalUrl(PORTS.API_PORT);

/** Calls the real server. Each method returns the JSON body and throws on an error status. */
export class ApiClient {
  /** `bearer` is an access token, an API key or a portal token. */
  constructor(private readonly bearer?: string) {}

  get = (path: string) => this.sendJson('GET', path);
  post = (path: string, body?: object) => this.sendJson('POST', path, body);
  put = (path: string, body?: object) => this.sendJson('PUT', path, body);
  patch = (path: string, body: object) => this.sendJson('PATCH', path, body);
  delete = (path: string) => this.sendJson('DELETE', path);

  /** Returns the response whatever its status. */
  send(method: string, path: string, body?: object): Promise<Response> {
    const headers = {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(this.bearer && { Authorization: `Bearer ${this.bearer}` }),
    };
    return fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
  }

  private async sendJson(method: string, path: string, body?: object) {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text === '' ? null : JSON.parse(text);
  }
}

/** Waits for an e-mail to `address` and returns the six-digit code of the newest one. */
export async function readEmailedCode(address: string): Promise<string> {
  let code: string | undefined;
  await expect(async () => {
    const { items } = await new ApiClient().get(`/dev/mail?to=${encodeURIComponent(address)}`);
    code = items[0]?.text.match(/\b\d{6}\b/)?.[0];
    expect(code, `code e-mailed to ${address}`).toBeDefined();
  }).toPass({ intervals: [100, 250], timeout: 30_000 });
  return code!;
}
