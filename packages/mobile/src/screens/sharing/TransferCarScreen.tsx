import type { Car } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ListSkeleton } from '../../components/Skeleton';
import { listActiveDrivers } from '../../helpers/accessTerms';
import type { DriverAccess } from '../../helpers/accessTerms';
import { useCurrentAccesses, useTransferActions } from '../../hooks/useAccess';
import { useAction } from '../../hooks/useAction';
import { useSelectedCar } from '../../hooks/useCars';
import { useSheet } from '../../hooks/useSheet';
import { ExportLogbookButton } from '../cars/ExportLogbookButton';

const EFFECTS = [
  { name: 'ownership', icon: KeyRound, tone: 'primary' },
  { name: 'access', icon: UserRoundX, tone: 'warning' },
  { name: 'history', icon: Trash, tone: 'danger' },
] as const;

function PendingOffer({ driver }: { driver: DriverAccess }): ReactNode {
  const { t } = useTranslation();
  const { cancelTransfer } = useTransferActions(driver.carId);
  const cancel = useAction(cancelTransfer);
  return (
    <>
      <Banner
        icon={Hourglass}
        tone="warning"
        title={t('sharing.transfer.pendingTitle', { name: driver.displayName })}
        message={t('sharing.transfer.pendingMessage')}
      />
      <Button
        variant="surface"
        label={t('sharing.transfer.withdraw')}
        onPress={cancel.run}
        isLoading={cancel.isRunning}
      />
    </>
  );
}

function RecipientSection({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: accesses, error, refetch } = useCurrentAccesses(car);
  const { offerTransfer } = useTransferActions(car.id);
  const sheet = useSheet<DriverAccess>();
  if (!accesses) {
    return (
      <LoadingState error={error} onRetry={refetch}>
        <ListSkeleton rowCount={2} />
      </LoadingState>
    );
  }
  const drivers = listActiveDrivers(accesses);
  const offeredDriver = drivers.find(driver => driver.transferOfferedAt);
  const chosenDriver = sheet.item;

  return (
    <>
      {offeredDriver ? (
        <PendingOffer driver={offeredDriver} />
      ) : (
        <ListCard
          title={t('sharing.transfer.newOwner')}
          footnote={t('sharing.transfer.driversOnly')}
        >
          {drivers.map(driver => (
            <ListRow
              key={driver.id}
              leading={<Avatar displayName={driver.displayName} />}
              title={driver.displayName}
              subtitle={driver.inviteEmail}
              onPress={() => sheet.openSheet(driver)}
            />
          ))}
          <ListRow
            leading={<IconTile icon={UserRoundPlus} tone="primary" />}
            tone="primary"
            title={t('sharing.users.invite')}
            onPress={() => navigation.navigate('Invite')}
          />
        </ListCard>
      )}
      {chosenDriver && (
        <ConfirmSheet
          {...sheet.sheetProps}
          icon={ArrowRightLeft}
          title={t('sharing.transfer.confirmTitle', { carName: car.name })}
          message={t('sharing.transfer.confirmMessage', {
            name: chosenDriver.displayName,
          })}
          confirmLabel={t('sharing.transfer.offer')}
          onConfirm={() => offerTransfer(chosenDriver.userId)}
        />
      )}
    </>
  );
}

export function TransferCarScreen(): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCar();
  return (
    <ScrollScreen>
      <ListCard>
        {EFFECTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`sharing.transfer.effects.${name}.title`)}
            subtitle={t(`sharing.transfer.effects.${name}.message`)}
          />
        ))}
      </ListCard>
      <ExportLogbookButton carId={car.id} />
      <RecipientSection car={car} />
    </ScrollScreen>
  );
}
