export interface CrashReports {
  /** False when the build was given no address to report to. */
  available: boolean;
}
