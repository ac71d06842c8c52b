const MESSAGES_BY_CODE = {
  network_error: 'No connection. Check your signal and try again.',
  portal_link_invalid: 'This link no longer works. Ask your dispatcher for a new one.',
  rider_inactive: 'You’ve been deactivated, so you can’t start a shift.',
  not_found: 'This stop is no longer yours.',
  invalid_transition: 'This stop has changed in the meantime.',
  decline_not_allowed: 'You can’t decline a job after picking it up.',
  proof_required: 'Enter who received it, or take a photo.',
  pin_required: 'Ask the customer for their PIN.',
  pin_locked: 'Too many wrong PINs. Call the shop, or mark the stop as failed.',
  invalid_photo: 'That photo can’t be read. Take another one.',
  payload_too_large: 'That photo is too large. The limit is 15 MB and 50 megapixels.',
};
const MESSAGES_BY_INVALID_FIELD = {
  pin: 'The PIN has four digits.',
  codCollected: 'Enter the amount, with up to two decimals. Enter 0 if you got nothing.',
  failReason: 'Choose what went wrong.',
};
const FALLBACK_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** Returns the rider's wording of a PortalError, and the form field that it belongs to. */
export function describeError({ code, field, attemptsLeft }) {
  if (code === 'pin_incorrect') {
    const attempts = attemptsLeft === 1 ? '1 try' : `${attemptsLeft} tries`;
    const message = attemptsLeft ? `Wrong PIN. ${attempts} left.` : MESSAGES_BY_CODE.pin_locked;
    return { field, message };
  }
  const message = MESSAGES_BY_CODE[code] ?? MESSAGES_BY_INVALID_FIELD[field] ?? FALLBACK_MESSAGE;
  return { field, message };
}
