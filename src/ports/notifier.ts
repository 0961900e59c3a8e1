export interface Notifier {
  /** Cancels every scheduled notification and dismisses those on show. */
  clear(): Promise<void>;
}
