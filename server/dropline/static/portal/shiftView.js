import { fillText, getElement, toggleParts, updateChildren } from '../shared/dom.js';
import { formatMoney, formatStopCount, formatTime, getInitials } from './format.js';
import { createStopCard, hasCash } from './stopCard.js';

const SCREEN_IDS = ['loading', 'invalid-link', 'load-error', 'shift'];
const TOAST_DURATION_MS = 4000;
const POSITION_CAPTIONS = {
  off: 'Your location isn’t shared',
  locating: 'Finding your location…',
  sharing: 'Location shared while this page is open',
  denied: 'Your location isn’t shared',
  unavailable: 'Your location isn’t shared',
};
const POSITION_PROBLEMS = {
  denied: 'Location is blocked. Allow it for this page in your browser’s settings.',
  unavailable: 'Can’t find your location. Check that location is on in your phone’s settings.',
};

let toastTimeoutId;

export function showScreen(screenId) {
  for (const id of SCREEN_IDS) {
    getElement(id).hidden = id !== screenId;
  }
}

export function showToast(message) {
  const toast = getElement('toast');
  toast.textContent = message;
  clearTimeout(toastTimeoutId);
  toastTimeoutId = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

export function renderShift({ shift, isOffline, isSaving, positionState }) {
  const root = getElement('shift');
  const hasStops = shift.stops.length > 0;
  const updateTime = formatTime(shift.serverTime, Date.now());
  showScreen('shift');
  fillText(root, {
    initials: getInitials(shift.riderName),
    riderName: shift.riderName,
    fleetName: shift.fleetName,
    shiftLabel: shift.onShift ? 'On shift' : 'Off shift',
    shiftCaption: POSITION_CAPTIONS[positionState],
    positionProblem: POSITION_PROBLEMS[positionState],
    offlineMessage: `Offline – last updated ${updateTime}`,
    stopCount: formatStopCount(shift.stops.length),
    cashTotal: formatCashTotal(shift.stops),
  });
  toggleParts(root, {
    offline: isOffline,
    positionProblem: positionState in POSITION_PROBLEMS,
    hasStops,
  });
  getElement('no-stops').hidden = hasStops || !shift.onShift;
  getElement('off-shift').hidden = hasStops || shift.onShift;
  getElement('shift-switch').checked = shift.onShift;
  for (const id of ['shift-switch', 'start-shift', 'stops']) {
    getElement(id).disabled = isOffline || isSaving;
  }
  updateChildren(
    getElement('stops'),
    shift.stops.map(stop => createStopCard(stop, shift)),
  );
}

/** A courier can carry cash in several currencies, which have no total. */
function formatCashTotal(stops) {
  const cashStops = stops.filter(hasCash);
  const currencies = new Set(cashStops.map(stop => stop.currency));
  if (currencies.size !== 1) {
    return null;
  }
  const totalCents = cashStops.reduce((sum, stop) => sum + Math.round(stop.codAmount * 100), 0);
  return `${formatMoney(totalCents / 100, cashStops[0].currency)} to collect`;
}
