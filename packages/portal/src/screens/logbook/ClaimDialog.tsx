import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/Stack';

interface ClaimDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a driver claims an Unknown trip, because only the owner can undo that. */
export function ClaimDialog({
  isOpen,
  onConfirm,
  onClose,
}: ClaimDialogProps): ReactNode {
  const { t } = useTranslation();

  function confirmClaim(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog isOpen={isOpen} title={t('logbook.claim.title')} onClose={onClose}>
      <Stack>
        <p>{t('logbook.claim.message')}</p>
        <Button onClick={confirmClaim}>{t('logbook.claim.confirm')}</Button>
      </Stack>
    </Dialog>
  );
}
