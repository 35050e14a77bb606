import { getRequestError } from '@fobless/shared';
import type { RequestError } from '@fobless/shared';
import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';
import { SheetMessage } from './SheetMessage';
import type { SheetMessageProps } from './SheetMessage';

interface ConfirmSheetProps
  extends SheetProps, SheetMessageProps, PropsWithChildren {
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes when its result resolves, and shows the error if that rejects. */
  onConfirm: () => unknown;
}

/** Asks before an action, by default a destructive one. `children` stand above the buttons. */
export function ConfirmSheet({
  isOpen,
  onClose,
  confirmLabel,
  cancelLabel,
  onConfirm,
  tone = 'danger',
  children,
  ...message
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestError, setRequestError] = useState<RequestError | null>(null);

  function closeSheet(): void {
    setRequestError(null);
    onClose();
  }

  async function confirmAction(): Promise<void> {
    setIsConfirming(true);
    try {
      await onConfirm();
      closeSheet();
    } catch (error) {
      setRequestError(getRequestError(error));
    } finally {
      setIsConfirming(false);
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet}>
      <SheetMessage {...message} tone={tone} />
      {children}
      <ErrorBanner error={requestError} />
      <Button
        variant={tone === 'danger' ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={confirmAction}
        isLoading={isConfirming}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={closeSheet}
      />
    </Sheet>
  );
}
