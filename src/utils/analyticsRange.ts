import { addLocalDays, DAY_MS, formatLocalDate, getLocalDate } from './time';

/** Two "yyyy-MM-dd" dates in the partner's time zone, both included. */
export interface DateRange {
  from: string;
  to: string;
}

const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 } as const;

export type RangePreset = keyof typeof PRESET_DAY_COUNTS;
export type RangeSelection = RangePreset | DateRange;

export function resolveRange(selection: RangeSelection, timeZone: string): DateRange {
  if (typeof selection !== 'string') {
    return selection;
  }
  const today = getLocalDate(Date.now(), timeZone);
  return { from: addLocalDays(today, 1 - PRESET_DAY_COUNTS[selection]), to: today };
}

export function countDays({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** Writes "4 Jan 2027", "4 Jan – 10 Jan 2027" or "12 Dec 2026 – 10 Jan 2027". */
export function formatRange({ from, to }: DateRange): string {
  const end = formatLocalDate(to, 'd MMM yyyy');
  if (from === to) {
    return end;
  }
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatLocalDate(from, isOneYear ? 'd MMM' : 'd MMM yyyy')} – ${end}`;
}
