// Hermes accepts only the names that the phone lists, and many phones list only the former one.
const FORMER_NAMES: Partial<Record<string, string>> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
};

/** Returns the phone's IANA time zone under its current name, which is the one the server lists. */
export function getDeviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return Object.keys(FORMER_NAMES).find(name => FORMER_NAMES[name] === timeZone) ?? timeZone;
}

/** Returns a name for `timeZone` that `Intl` accepts, or the phone's zone if it accepts none. */
export function resolveTimeZone(timeZone: string): string {
  const name = FORMER_NAMES[timeZone] ?? timeZone;
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}

/** Writes "America/Sao_Paulo" as "Sao Paulo". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
