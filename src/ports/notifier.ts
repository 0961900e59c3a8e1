import type { Delivery, Reminder, ReminderKind } from '@/domain/reminders/reminder';

/** Askable: off, but the system will still show its prompt. */
export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface ReminderResponse extends Delivery {
  action: 'open' | 'taken' | 'snooze';
}

export type ResponseHandler = (response: ReminderResponse) => Promise<void>;

export interface Notifier {
  /** False in a browser, which can notify only while the app is open. */
  worksWhenClosed: boolean;
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** Absent where the app cannot open them. */
  openSettings?: () => Promise<void>;
  /** Present where reminders may come late without a setting that the app cannot read. */
  openExactAlarmSetting?: () => Promise<void>;

  /** Ids. Android also lists alarms that it has cancelled, so this proves nothing will fire. */
  scheduled(): Promise<string[]>;
  /** Replaces one with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  showNow(kind: ReminderKind): Promise<void>;
  shown(): Promise<Delivery[]>;
  dismiss(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses those on show. */
  clear(): Promise<void>;

  /** Starts with the response that launched the app. The same one may arrive more than once. */
  onResponse(handle: ResponseHandler): () => void;
  /** For buttons pressed while the app has no screen. Call it as the bundle loads. */
  onBackgroundResponse(handle: ResponseHandler): void;
}
