export interface CompanionStatus {
  /** Whether this phone stores a limited token. The server may have revoked it since. */
  hasCredentials: boolean;
  watch: 'ready' | 'appMissing' | 'notPaired';
}

/** The watch app and the system shortcuts, which share one limited token. */
export interface Companion {
  /** Decides which watch and which kind of shortcuts the phone has. */
  readonly system: 'ios' | 'android';
  setCredentials(serverUrl: string, limitedToken: string): Promise<void>;
  clearCredentials(): Promise<void>;
  getStatus(): Promise<CompanionStatus>;
}
