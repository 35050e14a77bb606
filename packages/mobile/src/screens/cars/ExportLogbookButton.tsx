import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServerInfo } from '../../hooks/useAccount';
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
  const { data: serverInfo } = useServerInfo();
  return (
    <Button
      variant="soft"
      icon={Download}
      label={t('cars.delete.exportFirst')}
      onPress={() =>
        serverInfo && openUrl(`${serverInfo.portalUrl}?car=${carId}&period=all`)
      }
      isDisabled={!serverInfo}
    />
  );
}
