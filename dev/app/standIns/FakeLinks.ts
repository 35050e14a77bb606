import type {
  Links,
  Unsubscribe,
} from '@fobless/mobile/src/platform/PlatformServices';

/** Records what the app hands to other apps, and delivers links to it. */
export class FakeLinks implements Links {
  /** Each opened URL and shared text, oldest first. */
  readonly outgoingItems: string[] = [];
  onOutgoingItem?: (item: string) => void;
  private launchUrl?: string;
  private listener?: (url: string) => void;

  /** Opens `url` in the app, as a tap in another app would. */
  receiveUrl(url: string): void {
    if (this.listener) {
      this.listener(url);
    } else {
      this.launchUrl = url;
    }
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    this.listener = listener;
    if (this.launchUrl) {
      listener(this.launchUrl);
      this.launchUrl = undefined;
    }
    return () => {
      this.listener = undefined;
    };
  }

  openUrl(url: string): Promise<void> {
    return this.shareText(url);
  }

  openSystemSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }

  shareText(text: string): Promise<void> {
    this.outgoingItems.push(text);
    this.onOutgoingItem?.(text);
    return Promise.resolve();
  }
}
