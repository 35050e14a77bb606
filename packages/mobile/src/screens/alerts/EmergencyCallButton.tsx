import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useLinkActions } from '../../hooks/useLinkActions';

const EMERGENCY_CALL_URL = 'tel:112';

/** Opens the phone's dialler, which asks before it places the call. */
export function EmergencyCallButton(): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();
  const isNarrow = useIsNarrowLayout();

  return (
    <Button
      variant="danger"
      icon={isNarrow ? undefined : Phone}
      label={t('alerts.call')}
      onPress={() => openUrl(EMERGENCY_CALL_URL, t('alerts.callFailed'))}
    />
  );
}
