export function formatMoney(amount, currency) {
  const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' };
  return new Intl.NumberFormat('en-US', options).format(amount);
}

/** Adds the date unless `time` is on the same day as `now`. */
export function formatTime(time, now, timeZone) {
  const formatDay = value =>
    new Date(value).toLocaleDateString('en-GB', { timeZone, day: 'numeric', month: 'short' });
  const clockTime = new Date(time).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  return formatDay(time) === formatDay(now) ? clockTime : `${formatDay(time)}, ${clockTime}`;
}

export function formatReference(reference) {
  return /^\d+$/.test(reference) ? `#${reference}` : reference;
}

export function formatStopCount(count) {
  return count === 1 ? '1 stop' : `${count} stops`;
}

export function getInitials(name) {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map(([letter]) => letter.toUpperCase()).join('');
}
