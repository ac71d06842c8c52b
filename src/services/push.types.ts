export interface PushMessage {
  /** Id of the notification in the inbox. */
  id: string;
  title: string;
  body: string;
}

export type PushListener = (message: PushMessage) => void;
export type Unsubscribe = () => void;

export interface PushService {
  /** Asks for the notification permission and starts receiving the member's messages. */
  register(): Promise<void>;
  /** Stops receiving messages and removes the notifications on display. */
  unregister(): Promise<void>;
  onMessage(listener: PushListener): Unsubscribe;
  /** Displays `message` as a system notification. */
  show(message: PushMessage): Promise<void>;
  /** Calls `listener` with the message id when the user taps a system notification. */
  onOpen(listener: (messageId: string) => void): Unsubscribe;
}
