/** Fatal errors are reported without a call. A report that cannot be sent is dropped. */
export interface CrashReporter {
  /** Reports an error that the app survived, without positions, emails or tokens. */
  recordError(error: unknown): void;
}
