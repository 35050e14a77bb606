import { Logo } from '@fobless/mobile/src/components/artwork/Logo';
import { SECOND_MS } from '@fobless/shared';
import type { PushPayload } from '@fobless/shared';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import type { FakeNotifications } from '../standIns/FakeNotifications';

const DISPLAY_DURATION_MS = 5 * SECOND_MS;

interface NotificationBannerProps {
  notifications: FakeNotifications;
}

/** Shows the newest notification over the app, as the phone's system would. */
export function NotificationBanner({
  notifications,
}: NotificationBannerProps): ReactNode {
  const [message, setMessage] = useState<PushPayload | null>(null);

  useEffect(() => {
    notifications.onShow = setMessage;
  }, [notifications]);

  useEffect(() => {
    const timeout = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    message && (
      <aside
        key={message.id}
        className="notification"
        aria-label="Notification"
      >
        <button
          onClick={() => {
            setMessage(null);
            notifications.openMessage(message);
          }}
        >
          <Logo size={38} />
          <span>
            <strong>{message.title}</strong>
            {message.body}
          </span>
        </button>
      </aside>
    )
  );
}
