// The server renders the page. This script fetches it again, copies in what changed, and draws
// the map.
import { getElement, updateChildren } from '../shared/dom.js';
import { startPolling } from '../shared/polling.js';
import { drawMap } from './map.js';

const POLL_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 10000;
const GONE_STATUS_CODES = [404, 410];

const sheet = getElement('sheet');

function drawMarkers() {
  const coordinatesByMarker = Object.fromEntries(
    JSON.parse(sheet.dataset.markers).map(([name, [lat, lng]]) => [name, { lat, lng }]),
  );
  drawMap(coordinatesByMarker);
}

async function fetchPage() {
  try {
    const response = await fetch(location.href, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, html: await response.text() };
  } catch {
    return { status: null };
  }
}

async function refreshPage() {
  const { status, html } = await fetchPage();
  if (GONE_STATUS_CODES.includes(status)) {
    location.reload();
    return;
  }
  getElement('offline').hidden = status === 200;
  if (status !== 200) {
    return;
  }
  const page = new DOMParser().parseFromString(html, 'text/html');
  const nextSheet = page.getElementById('sheet');
  document.title = page.title;
  updateChildren(sheet, [...nextSheet.children]);
  sheet.dataset.markers = nextSheet.dataset.markers;
  drawMarkers();
  if (nextSheet.hasAttribute('data-is-complete')) {
    stopPolling();
  }
}

const stopPolling = startPolling(refreshPage, POLL_INTERVAL_MS);
window.addEventListener('resize', drawMarkers);
drawMarkers();
