import type { Notification } from './service/context.ts';
import type { Store } from './service/store.ts';

export interface NotificationListener {
  onNotification(notification: Notification): void;
  /** Notifications are flowing again after a gap in which some may have been lost. */
  onReconnect(): void;
  onError(error: unknown): void;
}

/** What all instances of the server share: the data, and the notifications of changes to it. */
export interface Storage {
  store: Store;
  notifications: {
    /** Delivers `notification` to the listener of every instance, this one included. */
    publishNotification(notification: Notification): void;
    setListener(listener: NotificationListener): void;
  };
  isReady(): Promise<boolean>;
  close(): Promise<void>;
}
