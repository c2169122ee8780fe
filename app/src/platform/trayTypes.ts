import type { NotificationType } from '@electricity-bill/domain/notifications/facts';

/** What a notification carries, to be acted on when it is tapped. */
export interface Tap {
  /** No other notification has the same. */
  key: string;
  userId: string;
  /** Absent on reminders and tests. */
  noticeId?: string;
  serviceNumber?: string;
  target?: string;
}

/** On Android, sound belongs to the channel, so silent notices have their own. */
export type Channel = NotificationType | 'quiet';

export interface Alert {
  /** Its place in the tray. Another with the same id replaces it. */
  id: string;
  channel: Channel;
  title: string;
  body: string;
  /** When it happened, by the phone's clock. */
  at: number;
  tap: Tap;
}

export type Shown = Pick<Alert, 'id' | 'tap'>;

export type Permission = 'granted' | 'denied' | 'unasked' | 'unavailable';
