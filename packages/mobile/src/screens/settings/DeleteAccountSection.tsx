import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAccountActions } from '../../hooks/useAccount';
import { useCars } from '../../hooks/useCars';
import { useSheet } from '../../hooks/useSheet';

export function DeleteAccountSection(): ReactNode {
  const { t } = useTranslation();
  const { deleteAccount } = useAccountActions();
  const { data: cars = [] } = useCars();
  const sheet = useSheet();
  const ownedCarCount = cars.filter(car => car.access.role === 'owner').length;

  return (
    <>
      <ListCard
        footnote={
          ownedCarCount > 0
            ? t('settings.deleteAccount.ownedCars', { count: ownedCarCount })
            : undefined
        }
      >
        <ListRow
          tone="danger"
          title={t('settings.deleteAccount.action')}
          isDisabled={ownedCarCount > 0}
          onPress={sheet.openSheet}
        />
      </ListCard>
      <ConfirmSheet
        {...sheet.sheetProps}
        icon={Trash}
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        onConfirm={deleteAccount}
      />
    </>
  );
}
