/** What an entry point decides for its build. */
export interface BuildConfig {
  /** Empty if the user must enter their server's address on Sign in. */
  defaultServerUrl: string;
  /** Whether the server's address may start with `http://`. False in release builds. */
  allowsCleartext: boolean;
}
