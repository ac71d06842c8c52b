import type {
  AnalyticsFigures,
  AnalyticsInsights,
  AnalyticsSummary,
} from '../../../src/services/api/generated/endpoints.schemas';
import type { Routes } from '../routing';

export function buildFigures(overrides: Partial<AnalyticsFigures> = {}): AnalyticsFigures {
  return {
    totalCount: 13,
    completedCount: 8,
    failedCount: 2,
    cancelledCount: 3,
    successRate: 0.8,
    onTimeRate: 0.875,
    averageDeliverySeconds: 1620,
    spend: '1450.00',
    ...overrides,
  };
}

export class AnalyticsArea {
  summary: AnalyticsSummary = {
    ...buildFigures(),
    from: '2027-03-09',
    to: '2027-03-10',
    currency: 'UYU',
    previous: buildFigures({ totalCount: 10 }),
    interval: 'day',
    series: [
      { startsAt: '2027-03-09T00:00:00-03:00', totalCount: 4, completedCount: 3 },
      { startsAt: '2027-03-10T00:00:00-03:00', totalCount: 9, completedCount: 5 },
    ],
    byMode: [{ mode: 'self', totalCount: 13 }],
    bySource: [{ source: 'app', totalCount: 13 }],
  };
  insights: AnalyticsInsights = {
    from: '2027-03-09',
    to: '2027-03-10',
    hours: [...Array(24).keys()].map(hour => ({ hour, totalCount: hour === 20 ? 13 : 0 })),
    failReasons: [{ reason: 'wrong_address', failedCount: 2 }],
    riders: [{ ...buildFigures(), id: 'rider-1', name: 'Mateo Ruiz' }],
    platformCouriers: null,
    locations: [{ ...buildFigures(), id: 'location-1', name: 'Main kitchen' }],
  };
  csv = '"Reference"\r\n"1001"\r\n';

  readonly routes: Routes = {
    'GET /analytics': () => this.summary,
    'GET /analytics/insights': () => this.insights,
    'GET /analytics/export': () => this.csv,
  };
}
