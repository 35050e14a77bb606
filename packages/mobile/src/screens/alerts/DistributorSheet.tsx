import BellRing from 'lucide-react-native/icons/bell-ring';
import Download from 'lucide-react-native/icons/download';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/Icon';
import { DividedList } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { SheetProps } from '../../components/sheets/Sheet';
import { useLinkActions } from '../../hooks/useLinkActions';

const DISTRIBUTOR_LIST_URL = 'https://unifiedpush.org/users/distributors/';

interface DistributorSheetProps extends SheetProps {
  allowedHosts: string[];
  onConnect: () => Promise<void>;
}

/** Explains how an Android phone gets a UnifiedPush distributor that the server accepts. */
export function DistributorSheet({
  allowedHosts,
  onConnect,
  ...sheetProps
}: DistributorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();
  return (
    <ConfirmSheet
      {...sheetProps}
      icon={BellRing}
      tone="primary"
      title={t('alerts.distributor.title')}
      message={t('alerts.distributor.message')}
      confirmLabel={t('alerts.distributor.connect')}
      onConfirm={onConnect}
    >
      <DividedList>
        <ListRow
          leading={<IconTile icon={Download} />}
          title={t('alerts.distributor.install')}
          subtitle={t('alerts.distributor.installHint')}
          onPress={() => openUrl(DISTRIBUTOR_LIST_URL)}
        />
        <ListRow
          leading={<IconTile icon={Server} />}
          title={t('alerts.distributor.chooseServer')}
          subtitle={allowedHosts.join(', ')}
        />
      </DividedList>
    </ConfirmSheet>
  );
}
