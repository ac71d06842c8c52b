import { startPolling } from '../shared/polling.js';
import { reportPosition } from './api.js';

const REPORT_INTERVAL_MS = 10000;
const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 5000, timeout: 20000 };

/** Reports the device's position while it is turned on and the page is visible. */
export class PositionSharing {
  /** 'off', 'locating', 'sharing', 'denied' or 'unavailable'. */
  state = 'off';
  /** The server's clock minus the device's. The server ignores a position from the future. */
  clockOffsetMs = 0;
  #onStateChange;
  #stopPolling = null;
  #wakeLock = null;

  constructor(onStateChange) {
    this.#onStateChange = onStateChange;
  }

  start() {
    if (this.state === 'off') {
      this.state = 'locating';
      this.#stopPolling = startPolling(() => this.#sharePosition(), REPORT_INTERVAL_MS);
      this.#sharePosition();
    }
  }

  stop() {
    this.state = 'off';
    this.#stopPolling?.();
    this.#wakeLock?.release();
  }

  async #sharePosition() {
    this.#keepScreenOn();
    const { position, error } = await readPosition();
    if (this.state === 'off') {
      return;
    }
    if (error) {
      this.#setState(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable');
      return;
    }
    const report = {
      lat: position.coords.latitude,
      lng: position.coords.longitude,
      recordedAt: new Date(position.timestamp + this.clockOffsetMs).toISOString(),
    };
    this.#setState('sharing');
    // The next report replaces a lost one, and the shift's poll shows the cause.
    await reportPosition(report).catch(() => {});
  }

  /** A locked phone suspends the page. The browser releases the lock when the page is hidden. */
  async #keepScreenOn() {
    if (!this.#wakeLock || this.#wakeLock.released) {
      this.#wakeLock = await navigator.wakeLock?.request().catch(() => null);
    }
  }

  #setState(state) {
    this.state = state;
    this.#onStateChange();
  }
}

function readPosition() {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      position => resolve({ position }),
      error => resolve({ error }),
      POSITION_OPTIONS,
    ),
  );
}
