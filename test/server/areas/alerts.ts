import type {
  NotificationPage,
  NotificationResponse,
} from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, type Routes, type StandInRequest } from '../routing';

const READ_AT = '2027-03-10T16:00:00Z';

export class AlertsArea {
  alerts: NotificationResponse[] = [];

  readonly routes: Routes = {
    'GET /notifications': (): NotificationPage => ({
      ...createPage(this.alerts),
      unreadCount: this.alerts.filter(alert => alert.readAt === null).length,
    }),
    'POST /notifications/read-all': () => this.alerts.forEach(alert => (alert.readAt = READ_AT)),
    'POST /notifications/:alertId/read': ({ params }: StandInRequest) => {
      this.alerts.find(alert => alert.id === params.alertId)!.readAt = READ_AT;
    },
  };

  addAlert(overrides: Partial<NotificationResponse> = {}): NotificationResponse {
    const alert: NotificationResponse = {
      id: `alert-${this.alerts.length + 1}`,
      kind: 'delivery_limit_near',
      title: 'Close to your delivery limit',
      body: 'You have used 80 of 100 deliveries.',
      subjectId: null,
      createdAt: '2027-03-10T15:00:00Z',
      readAt: null,
      ...overrides,
    };
    this.alerts.unshift(alert);
    return alert;
  }
}
