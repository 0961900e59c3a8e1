/** Changes the stored list of reports that could not be sent yet, and gives the list as it was. */
export type CrashQueue = <Report>(change: (waiting: Report[]) => Report[]) => Promise<Report[]>;

export interface CrashReports {
  /** False when the build was given no address to report to. */
  available: boolean;
  /** Loads the reporter. Nothing is sent or queued once the returned function has been called. */
  start(queue: CrashQueue): () => void;
  /** Does nothing unless started. */
  report(error: unknown): void;
  /** Errors from event handlers and timers, which React does not catch. The newest listener gets them. */
  onUncaught(listener: (error: unknown) => void): () => void;
}
