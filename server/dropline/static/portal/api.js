const REQUEST_TIMEOUT_MS = 15000;
const UPLOAD_TIMEOUT_MS = 120000;

/** A problem document from the server, or the code `network_error` if no response arrived. */
export class PortalError extends Error {
  constructor({ code, detail, errors = [], attemptsLeft }) {
    super(detail);
    this.code = code;
    this.field = errors[0]?.field;
    this.attemptsLeft = attemptsLeft;
  }
}

async function sendRequest(method, path, { headers, body, timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  // Encoding keeps a mangled link from making the header invalid.
  const token = encodeURIComponent(location.hash.slice(1));
  let response;
  try {
    response = await fetch(`/portal${path}`, {
      method,
      headers: { ...headers, Authorization: `Bearer ${token}` },
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
  } catch (error) {
    throw new PortalError({ code: 'network_error', detail: error.message });
  }
  const json = await response.json().catch(() => null);
  if (response.ok && json) {
    return json;
  }
  throw new PortalError(json ?? { code: 'internal_error', detail: `HTTP ${response.status}` });
}

function sendJson(method, path, json) {
  const headers = { 'Content-Type': 'application/json' };
  return sendRequest(method, path, { headers, body: JSON.stringify(json) });
}

export function reportPosition(position) {
  return sendJson('POST', '/position', position);
}

// Each function below returns the rider's shift, with all stops.

export function fetchShift() {
  return sendRequest('GET', '/shift');
}

export function updateShift(onShift) {
  return sendJson('PUT', '/shift', { onShift });
}

export function changeStopStatus(stop, change) {
  return sendJson('POST', `/stops/${stop.id}/status`, change);
}

export function declineStop(stop) {
  return sendRequest('POST', `/stops/${stop.id}/decline`);
}

export function uploadStopPhoto(stop, file) {
  const body = new FormData();
  body.append('file', file);
  return sendRequest('POST', `/stops/${stop.id}/photo`, { body, timeoutMs: UPLOAD_TIMEOUT_MS });
}
