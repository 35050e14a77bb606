// The device capabilities that the app uses. An entry point hands in an
// implementation of each, so nothing else imports a native module.
import type { ComponentType, PropsWithChildren } from 'react';
import type { Billing } from './Billing';
import type { Bluetooth } from './Bluetooth';
import type { Companion } from './Companion';
import type { CrashReporter } from './CrashReporter';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Geolocation } from './Geolocation';
import type { Maps } from './Maps';
import type { Notifications } from './Notifications';
import type { PushChannel } from './PushChannel';
import type { SpeechRecognizer } from './SpeechRecognizer';

export type Unsubscribe = () => void;

/** A session that has ended on this phone, but not yet on its server. */
export interface PendingSignOut {
  serverUrl: string;
  token: string;
}

/** The only storage that holds session tokens. */
export interface Keystore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  getPendingSignOuts(): Promise<PendingSignOut[]>;
  setPendingSignOuts(signOuts: PendingSignOut[]): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Device {
  /** Identifies this phone to this app only. A reinstall can change it. */
  getId(): string;
  /** The name in the list of signed-in devices. */
  getName(): string;
  /** BCP 47 tags, the preferred one first. */
  getLanguageTags(): string[];
  /** An ISO 3166 country code. */
  getRegion(): string;
  getTimeZone(): string;
  getCurrency(): string | undefined;
  /** Makes the system's own views, such as pickers and the keyboard, match the app. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

export interface Haptics {
  playFeedback(outcome: 'success' | 'error'): void;
}

export interface Links {
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PlatformServices {
  keystore: Keystore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  device: Device;
  geolocation: Geolocation;
  maps: Maps;
  pushChannel: PushChannel;
  notifications: Notifications;
  speechRecognizer: SpeechRecognizer;
  companion: Companion;
  crashReporter: CrashReporter;
  /** Null in a build that sells no add-ons. */
  billing: Billing | null;
  bluetooth: Bluetooth;
  haptics: Haptics;
  links: Links;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
