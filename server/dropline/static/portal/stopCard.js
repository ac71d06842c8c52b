import { cloneTemplate, fillText, toggleParts } from '../shared/dom.js';
import { formatMoney, formatReference, formatTime } from './format.js';

const STATUS_CHIPS = {
  assigned: { label: 'To pick up', tone: 'info' },
  picked_up: { label: 'Picked up', tone: 'progress' },
  in_transit: { label: 'On the way', tone: 'accent' },
};
const SIZE_LABELS = { S: 'Small', M: 'Medium', L: 'Large' };
const MINUTE_MS = 60000;

export function hasCash(stop) {
  return Number(stop.codAmount) > 0;
}

export function createStopCard(stop, shift) {
  const card = cloneTemplate('stop-card');
  const isBeforePickup = stop.status === 'assigned';
  const chip = STATUS_CHIPS[stop.status];
  const dueTime = formatTime(stop.etaAt, shift.serverTime, stop.timeZone);
  const lateMinutes = Math.floor((new Date(shift.serverTime) - new Date(stop.etaAt)) / MINUTE_MS);

  card.dataset.stopId = stop.id;
  card.setAttribute('aria-label', `Stop ${formatReference(stop.reference)}`);
  card.querySelector('.status').dataset.tone = chip.tone;
  fillText(card, {
    reference: formatReference(stop.reference),
    cash: hasCash(stop) ? `Cash ${formatMoney(stop.codAmount, stop.currency)}` : null,
    status: chip.label,
    pickupCaption: shift.isCourier ? `Pickup · ${stop.businessName}` : 'Pickup',
    pickupName: stop.pickup.name,
    pickupAddress: stop.pickup.address,
    dropCaption: stop.isScheduled ? `Scheduled for ${dueTime}` : `Drop-off by ${dueTime}`,
    lateness: lateMinutes > 0 ? `· ${formatDuration(lateMinutes)} late` : null,
    customerName: stop.dropOff.name,
    dropAddress: stop.dropOff.address,
    parcel: [`${SIZE_LABELS[stop.size]} parcel`, stop.itemsNote].filter(Boolean).join(' · '),
    callLabel: isBeforePickup ? 'Call shop' : 'Call customer',
  });
  toggleParts(card, {
    beforePickup: isBeforePickup,
    pickedUp: stop.status === 'picked_up',
    inTransit: stop.status === 'in_transit',
    canDecline: stop.canDecline,
  });

  const destination = isBeforePickup ? stop.pickup : stop.dropOff;
  card.querySelector('[data-link="navigate"]').href = getNavigationUrl(destination);
  card.querySelector('[data-link="call"]').href = `tel:${destination.phone}`;
  return card;
}

function formatDuration(minutes) {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`;
}

/** Opens the phone's own maps app. iOS does not handle `geo:`. */
function getNavigationUrl({ lat, lng }) {
  const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  return isApple ? `maps://?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`;
}
