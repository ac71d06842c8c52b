import { groupThousands } from './money';

export const EMPTY_VALUE = '—';

export function formatCount(count: number): string {
  return groupThousands(String(Math.round(count)));
}

/** Writes "1 rider" or "3 riders". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Writes a ratio from 0 to 1 as a percentage with at most one fraction digit. */
export function formatPercent(ratio: number | null | undefined): string {
  return ratio === null || ratio === undefined ? EMPTY_VALUE : `${Math.round(ratio * 1000) / 10}%`;
}

export function formatDistance(distanceKm: number): string {
  const meters = Math.round(distanceKm * 100) * 10;
  return meters < 1000 ? `${meters} m` : `${distanceKm.toFixed(1)} km`;
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
