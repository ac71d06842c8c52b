import { fillText, getElement, toggleParts } from '../shared/dom.js';
import { changeStopStatus, declineStop, uploadStopPhoto } from './api.js';
import { formatMoney, formatReference } from './format.js';
import { Sheet } from './sheet.js';
import { hasCash } from './stopCard.js';

const deliverSheet = new Sheet('deliver-sheet');
const failSheet = new Sheet('fail-sheet');
const declineSheet = new Sheet('decline-sheet');
const uploadedPhotos = new WeakSet();

/**
 * The handlers of a card's buttons, by `data-action`. `save(sendRequest, successMessage)` performs
 * the write and shows the shift that it returns.
 */
export const STOP_ACTIONS = {
  pickUp: (stop, save) => save(() => changeStopStatus(stop, { status: 'picked_up' })),
  depart: (stop, save) => save(() => changeStopStatus(stop, { status: 'in_transit' })),
  deliver: openDeliverSheet,
  fail: openFailSheet,
  decline: openDeclineSheet,
};

function formatSubject(stop) {
  return `${formatReference(stop.reference)} · ${stop.dropOff.name}`;
}

function openDeliverSheet(stop, save) {
  const { form } = deliverSheet;
  const cashHint = hasCash(stop) ? `${formatMoney(stop.codAmount, stop.currency)} is due` : null;
  toggleParts(form, { requiresPin: stop.requiresPin, hasCash: hasCash(stop) });
  showPhotoPreview(null);
  deliverSheet.open({ subject: formatSubject(stop), cashHint }, values =>
    save(() => deliverStop(stop, values), `${formatReference(stop.reference)} delivered`),
  );
  form.elements.recipientName.value = stop.dropOff.name;
  form.elements.codCollected.value = stop.codAmount ?? '';
}

async function deliverStop(stop, { file, recipientName, codCollected, pin }) {
  // A second attempt, as after a wrong PIN, does not send the photo again.
  if (file.size > 0 && !uploadedPhotos.has(file)) {
    await uploadStopPhoto(stop, file);
    uploadedPhotos.add(file);
  }
  return changeStopStatus(stop, {
    status: 'delivered',
    recipientName: recipientName.trim() || null,
    // The decimal keypad has a comma in many regions.
    codCollected: hasCash(stop) ? codCollected.trim().replace(',', '.') : null,
    pin: pin || null,
  });
}

function showPhotoPreview(file) {
  const preview = getElement('photo-preview');
  URL.revokeObjectURL(preview.src);
  preview.hidden = !file;
  if (file) {
    preview.src = URL.createObjectURL(file);
  }
  fillText(deliverSheet.form, { photoLabel: file ? 'Retake photo' : 'Take a photo' });
}

function openFailSheet(stop, save) {
  failSheet.open({ subject: formatSubject(stop) }, ({ failReason, failNote }) => {
    const change = { status: 'failed', failReason, failNote: failNote.trim() || null };
    const message = `${formatReference(stop.reference)} marked as failed`;
    return save(() => changeStopStatus(stop, change), message);
  });
}

function openDeclineSheet(stop, save) {
  declineSheet.open({ subject: formatSubject(stop) }, () =>
    save(() => declineStop(stop), 'Job declined'),
  );
}

getElement('file').addEventListener('change', event => showPhotoPreview(event.target.files[0]));
