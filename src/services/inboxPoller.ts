import { listNotifications } from './api/generated/endpoints';
import type { PushListener, Unsubscribe } from './push.types';

export const INBOX_POLL_INTERVAL_MS = 20_000;
const PAGE_SIZE = 10;

/** Calls `listener` for each unread notification that arrives after the first poll. */
export function pollInbox(listener: PushListener): Unsubscribe {
  let knownIds: Set<string> | null = null;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const pollOnce = async () => {
    // A failed poll loses nothing: the next one returns the same notifications.
    const page = await listNotifications({ limit: PAGE_SIZE }).catch(() => null);
    if (isStopped) {
      return;
    }
    if (page !== null) {
      const newItems = page.items.filter(item => knownIds?.has(item.id) === false && !item.readAt);
      knownIds = new Set(page.items.map(item => item.id));
      newItems.reverse().forEach(({ id, title, body }) => listener({ id, title, body }));
    }
    timer = setTimeout(pollOnce, INBOX_POLL_INTERVAL_MS);
  };
  void pollOnce();

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
