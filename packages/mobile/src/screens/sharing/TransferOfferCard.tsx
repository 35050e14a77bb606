import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { CarWithoutStatus } from '../../helpers/carEquality';
import { useTransferActions } from '../../hooks/useAccess';
import { useSheet } from '../../hooks/useSheet';
import { useShowToast } from '../../hooks/useToast';
import { AnswerButtons } from './AnswerButtons';
import { PersonHeading } from './PersonHeading';

interface TransferOfferCardProps {
  car: CarWithoutStatus;
}

export function TransferOfferCard({ car }: TransferOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { acceptTransfer, declineTransfer } = useTransferActions(car.id);
  const showToast = useShowToast();
  const sheet = useSheet();
  const names = { ownerName: car.owner.displayName, carName: car.name };

  async function confirmTransfer(): Promise<void> {
    await acceptTransfer();
    showToast({
      text: t('sharing.transferOffer.done', names),
      outcome: 'success',
    });
  }

  return (
    <Card>
      <PersonHeading
        displayName={names.ownerName}
        title={t('sharing.transferOffer.title', names)}
        subtitle={t('sharing.transferOffer.subtitle')}
      />
      <AnswerButtons
        acceptLabel={t('sharing.accept')}
        onAccept={sheet.openSheet}
        onDecline={declineTransfer}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        icon={ArrowRightLeft}
        tone="primary"
        title={t('sharing.transferOffer.confirmTitle', names)}
        message={t('sharing.transferOffer.confirmMessage', names)}
        confirmLabel={t('sharing.transferOffer.confirm')}
        onConfirm={confirmTransfer}
      />
    </Card>
  );
}
