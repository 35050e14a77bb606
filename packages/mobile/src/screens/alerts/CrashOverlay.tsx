import { useState } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import { Toast } from '../../components/Toast';
import { usePlatform } from '../../context/PlatformContext';
import { useUnacknowledgedAlerts } from '../../hooks/useAlerts';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { CrashNotice } from './CrashNotice';

/** Covers any screen while a crash of any of the user's cars is unacknowledged. */
export function CrashOverlay(): ReactNode {
  const { haptics } = usePlatform();
  const openTarget = useOpenTarget();
  const { data: crashes } = useUnacknowledgedAlerts({ type: 'crash' });
  // Closing needs no connection, and lasts until the app starts again.
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const crash = crashes?.find(({ id }) => !closedIds.includes(id));
  if (!crash) {
    return null;
  }
  const { id: alertId, carId } = crash;

  function closeNotice(): void {
    setClosedIds([...closedIds, alertId]);
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => {
        Keyboard.dismiss();
        haptics.playFeedback('error');
      }}
      onRequestClose={closeNotice}
    >
      <CrashNotice
        crash={crash}
        onClose={closeNotice}
        onShowMap={() => {
          closeNotice();
          openTarget({ screen: 'alert', carId, alertId });
        }}
      />
      {/* A modal covers the app's own toast. */}
      <Toast />
    </Modal>
  );
}
