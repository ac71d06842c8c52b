import type {
  PushListener,
  PushMessage,
  PushService,
  Unsubscribe,
} from '../../src/services/push.types';

/** Records registrations and shown messages, and emits the messages that a script gives it. */
export class FakePushService implements PushService {
  registrationCount = 0;
  isRegistered = false;
  readonly shownMessages: PushMessage[] = [];
  private readonly messageListeners = new Set<PushListener>();
  private readonly openListeners = new Set<(messageId: string) => void>();

  async register(): Promise<void> {
    this.registrationCount += 1;
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  async show(message: PushMessage): Promise<void> {
    this.shownMessages.push(message);
  }

  onOpen(listener: (messageId: string) => void): Unsubscribe {
    this.openListeners.add(listener);
    return () => this.openListeners.delete(listener);
  }

  emitMessage(message: PushMessage): void {
    this.messageListeners.forEach(listener => listener(message));
  }

  emitOpen(messageId: string): void {
    this.openListeners.forEach(listener => listener(messageId));
  }
}
