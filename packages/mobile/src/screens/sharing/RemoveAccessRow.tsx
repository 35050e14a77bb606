import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAccessActions } from '../../hooks/useAccess';
import { useSheet } from '../../hooks/useSheet';
import { useShowToast } from '../../hooks/useToast';

interface RemoveAccessRowProps {
  accessId: string;
  /** The owner revokes an access or withdraws an invite, and a driver leaves. */
  action: 'revoke' | 'withdraw' | 'leave';
  /** The person who loses the access, or for `leave` the car. */
  name: string;
  onRemoved?: () => void;
}

export function RemoveAccessRow({
  accessId,
  action,
  name,
  onRemoved,
}: RemoveAccessRowProps): ReactNode {
  const { t } = useTranslation();
  const { removeAccess } = useAccessActions();
  const showToast = useShowToast();
  const sheet = useSheet();

  async function confirmRemoval(): Promise<void> {
    await removeAccess(accessId);
    showToast({ text: t(`sharing.remove.${action}.done`), outcome: 'success' });
    onRemoved?.();
  }

  return (
    <>
      <ListRow
        tone="danger"
        title={t(`sharing.remove.${action}.action`)}
        onPress={sheet.openSheet}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        icon={UserRoundX}
        title={t(`sharing.remove.${action}.title`)}
        message={t(`sharing.remove.${action}.message`, { name })}
        confirmLabel={t(`sharing.remove.${action}.confirm`)}
        onConfirm={confirmRemoval}
      />
    </>
  );
}
