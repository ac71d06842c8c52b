import { fillText, getElement } from '../shared/dom.js';
import { startPolling } from '../shared/polling.js';
import { fetchShift, updateShift } from './api.js';
import { describeError } from './errorMessages.js';
import { formatReference, formatStopCount } from './format.js';
import { PositionSharing } from './positionSharing.js';
import { Sheet } from './sheet.js';
import { renderShift, showScreen, showToast } from './shiftView.js';
import { STOP_ACTIONS } from './stopActions.js';

const POLL_INTERVAL_MS = 5000;

const state = { shift: null, isOffline: false, isSaving: false, writeCount: 0 };
const positionSharing = new PositionSharing(render);
const endShiftSheet = new Sheet('end-shift-sheet');

function render() {
  renderShift({ ...state, positionState: positionSharing.state });
}

function applyShift(shift) {
  state.shift = shift;
  state.isOffline = false;
  positionSharing.clockOffsetMs = new Date(shift.serverTime) - Date.now();
  if (shift.onShift || shift.stops.length > 0) {
    positionSharing.start();
  } else {
    positionSharing.stop();
  }
  render();
}

async function refreshShift() {
  const writeCountBefore = state.writeCount;
  try {
    const shift = await fetchShift();
    // A response that overlapped a write can predate it.
    if (!state.isSaving && state.writeCount === writeCountBefore) {
      announceStopChanges(state.shift?.stops ?? shift.stops, shift.stops);
      applyShift(shift);
    }
  } catch (error) {
    showRefreshError(error);
  }
}

function showRefreshError(error) {
  if (error.code === 'portal_link_invalid') {
    stopPolling();
    positionSharing.stop();
    document.querySelector('dialog[open]')?.close();
    showScreen('invalid-link');
  } else if (state.shift) {
    state.isOffline = true;
    render();
  } else {
    fillText(getElement('load-error'), { cause: describeError(error).message });
    showScreen('load-error');
  }
}

function announceStopChanges(previousStops, stops) {
  const findMissing = (list, other) => list.find(stop => !other.some(({ id }) => id === stop.id));
  const addedStop = findMissing(stops, previousStops);
  const removedStop = findMissing(previousStops, stops);
  if (addedStop) {
    showToast(`New stop ${formatReference(addedStop.reference)}`);
  } else if (removedStop) {
    showToast(`${formatReference(removedStop.reference)} is no longer on your list`);
  }
}

async function save(sendRequest, successMessage) {
  state.isSaving = true;
  render();
  try {
    applyShift(await sendRequest());
    if (successMessage) {
      showToast(successMessage);
    }
  } finally {
    state.isSaving = false;
    state.writeCount += 1;
    render();
  }
}

async function runAction(action) {
  try {
    await action();
  } catch (error) {
    showToast(describeError(error).message);
    await refreshShift();
  }
}

function toggleShift() {
  const { onShift, stops } = state.shift;
  const saveShift = () => save(() => updateShift(!onShift));
  if (!onShift || stops.length === 0) {
    runAction(saveShift);
    return;
  }
  render();
  const consequence = stops.some(stop => stop.canDecline)
    ? 'Jobs that you haven’t picked up go to another courier. Finish the ones that you carry.'
    : 'They stay on your list, and you get no new ones automatically.';
  const subject = `You still have ${formatStopCount(stops.length)}`;
  endShiftSheet.open({ subject, consequence }, saveShift);
}

getElement('stops').addEventListener('click', ({ target }) => {
  const button = target.closest('[data-action]');
  if (button && !button.matches(':disabled')) {
    const stop = state.shift.stops.find(
      ({ id }) => id === button.closest('article').dataset.stopId,
    );
    runAction(() => STOP_ACTIONS[button.dataset.action](stop, save));
  }
});
getElement('shift-switch').addEventListener('change', toggleShift);
getElement('start-shift').addEventListener('click', toggleShift);
getElement('retry').addEventListener('click', () => {
  showScreen('loading');
  refreshShift();
});
// A new link differs only in its fragment, for which a browser does not load the page again.
window.addEventListener('hashchange', () => location.reload());

const stopPolling = startPolling(refreshShift, POLL_INTERVAL_MS);
refreshShift();
