import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useLoadServerInfo } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLinkActions } from '../../hooks/useLinkActions';

interface ExportLogbookButtonProps {
  carId: string;
}

/** Opens the car's whole logbook in the web portal, before an action that deletes it. */
export function ExportLogbookButton({
  carId,
}: ExportLogbookButtonProps): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();
  const loadServerInfo = useLoadServerInfo();
  const openLogbook = useAction(async () => {
    const { portalUrl } = await loadServerInfo();
    openUrl(`${portalUrl}?car=${carId}&period=all`);
  });

  return (
    <Button
      variant="soft"
      icon={Download}
      label={t('cars.delete.exportFirst')}
      onPress={openLogbook.run}
      isLoading={openLogbook.isRunning}
    />
  );
}
