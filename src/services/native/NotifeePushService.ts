import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '../../theme';
import type { PushListener, PushMessage, PushService, Unsubscribe } from '../push.types';

/** Calls `listener` for each new message until the returned function is called. */
type SubscribeToMessages = (listener: PushListener) => Unsubscribe;

const CHANNEL = { id: 'alerts', name: 'Alerts', importance: AndroidImportance.HIGH };

/** On Android, Notifee reads text as HTML, and an alert can hold a customer's name. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Shows messages as local notifications. Create one, when the app starts. */
export class NotifeePushService implements PushService {
  private readonly messageListeners = new Set<PushListener>();
  private readonly openListeners = new Set<(messageId: string) => void>();
  private unsubscribeFromMessages: Unsubscribe | null = null;
  /** A tap that launches the app arrives before any screen listens. */
  private pendingOpenId: string | null = null;

  constructor(private readonly subscribeToMessages: SubscribeToMessages) {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async register(): Promise<void> {
    this.unsubscribeFromMessages ??= this.subscribeToMessages(message =>
      this.messageListeners.forEach(listener => listener(message)),
    );
    // If the member refuses, the system drops the notifications and the inbox still has them.
    await notifee.requestPermission();
  }

  async unregister(): Promise<void> {
    this.unsubscribeFromMessages?.();
    this.unsubscribeFromMessages = null;
    await notifee.cancelAllNotifications();
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  async show({ id, title, body }: PushMessage): Promise<void> {
    const channelId = await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: colors.primary,
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
    });
  }

  onOpen(listener: (messageId: string) => void): Unsubscribe {
    this.openListeners.add(listener);
    if (this.pendingOpenId !== null) {
      listener(this.pendingOpenId);
      this.pendingOpenId = null;
    }
    return () => this.openListeners.delete(listener);
  }

  private handleEvent({ type, detail }: Event): void {
    const messageId = detail.notification?.id;
    if (type !== EventType.PRESS || messageId === undefined) {
      return;
    }
    this.pendingOpenId = this.openListeners.size === 0 ? messageId : null;
    this.openListeners.forEach(listener => listener(messageId));
  }
}
