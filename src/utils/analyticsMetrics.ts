import type { AnalyticsFigures } from '../services/api/generated/endpoints.schemas';
import { getCurrencySymbol } from './money';
import { EMPTY_VALUE, formatCount, formatPercent } from './text';
import { formatDuration } from './time';

type Direction = 'up' | 'down';

export interface MetricChange {
  /** Null when the change rounds to zero. */
  direction: Direction | null;
  amount: string;
}

export interface Metric {
  label: string;
  value: string;
  /** Null when the previous period has nothing to compare with. */
  change: MetricChange | null;
  /** Absent when neither direction is better. */
  betterDirection?: Direction;
}

export function formatAverageTime(seconds: number | null): string {
  return seconds === null ? EMPTY_VALUE : formatDuration(seconds * 1000);
}

/** Shortens an amount to fit a card: "$48.50", "$14,520", "$145K" or "$1.2M". */
export function formatCompactMoney(amount: string, currency: string): string {
  const value = Number(amount);
  const symbol = getCurrencySymbol(currency);
  if (value >= 999_500) {
    return `${symbol}${Math.round(value / 100_000) / 10}M`;
  }
  if (value >= 99_999.5) {
    return `${symbol}${Math.round(value / 1000)}K`;
  }
  return `${symbol}${value > 0 && value < 100 ? amount : formatCount(value)}`;
}

export function buildMetrics(
  current: AnalyticsFigures,
  previous: AnalyticsFigures,
  currency: string,
): Metric[] {
  return [
    {
      label: 'Total',
      value: formatCount(current.totalCount),
      change: compareInPercent(current.totalCount, previous.totalCount),
      betterDirection: 'up',
    },
    {
      label: 'Completed',
      value: formatCount(current.completedCount),
      change: compareInPercent(current.completedCount, previous.completedCount),
      betterDirection: 'up',
    },
    {
      label: 'Success rate',
      value: formatPercent(current.successRate),
      change: compareInPoints(current.successRate, previous.successRate),
      betterDirection: 'up',
    },
    {
      label: 'Average time',
      value: formatAverageTime(current.averageDeliverySeconds),
      change: compareInMinutes(current.averageDeliverySeconds, previous.averageDeliverySeconds),
      betterDirection: 'down',
    },
    {
      label: 'On time',
      value: formatPercent(current.onTimeRate),
      change: compareInPoints(current.onTimeRate, previous.onTimeRate),
      betterDirection: 'up',
    },
    {
      label: 'Spend',
      value: formatCompactMoney(current.spend, currency),
      change: compareInPercent(Number(current.spend), Number(previous.spend)),
    },
  ];
}

function compareInPercent(current: number, previous: number): MetricChange | null {
  if (previous === 0) {
    return null;
  }
  const percent = Math.round(((current - previous) / previous) * 100);
  return createChange(percent, `${formatCount(Math.abs(percent))}%`);
}

function compareInPoints(current: number | null, previous: number | null): MetricChange | null {
  if (current === null || previous === null) {
    return null;
  }
  const points = Math.round((current - previous) * 1000) / 10;
  return createChange(points, `${Math.abs(points)} pts`);
}

function compareInMinutes(current: number | null, previous: number | null): MetricChange | null {
  if (current === null || previous === null) {
    return null;
  }
  const minutes = Math.round((current - previous) / 60);
  return createChange(minutes, formatAverageTime(Math.abs(minutes) * 60));
}

function createChange(difference: number, amount: string): MetricChange {
  if (difference === 0) {
    return { direction: null, amount };
  }
  return { direction: difference > 0 ? 'up' : 'down', amount };
}
