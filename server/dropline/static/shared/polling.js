/** Calls `poll` every `intervalMs` while the page is visible, and at once when it returns. */
export function startPolling(poll, intervalMs) {
  let isPolling = false;

  async function pollIfVisible() {
    if (document.hidden || isPolling) {
      return;
    }
    isPolling = true;
    try {
      await poll();
    } finally {
      isPolling = false;
    }
  }

  const listeners = new AbortController();
  const { signal } = listeners;
  const intervalId = setInterval(pollIfVisible, intervalMs);
  document.addEventListener('visibilitychange', pollIfVisible, { signal });
  window.addEventListener('online', pollIfVisible, { signal });
  window.addEventListener('offline', pollIfVisible, { signal });

  return function stopPolling() {
    clearInterval(intervalId);
    listeners.abort();
  };
}
