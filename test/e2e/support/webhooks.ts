import { randomUUID } from 'node:crypto';

import { getLocalUrl, PORTS } from '../../../dev/settings';

interface ReceivedRequest {
  headers: Record<string, string>;
  body: string;
}

/** One path of the dev webhook receiver, which no other test uses. */
export class ReceiverHook {
  readonly url = `${getLocalUrl(PORTS.RECEIVER_PORT)}/hooks/${randomUUID().slice(0, 8)}`;

  async setStatusCode(statusCode: number): Promise<void> {
    await fetch(this.url, { method: 'PUT', body: JSON.stringify({ statusCode }) });
  }

  async listRequests(): Promise<ReceivedRequest[]> {
    const response = await fetch(this.url);
    return ((await response.json()) as { items: ReceivedRequest[] }).items;
  }
}
