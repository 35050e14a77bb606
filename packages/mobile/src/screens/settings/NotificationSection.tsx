import { OPTIONAL_ALERT_TYPES } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { SkeletonBlock } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { PushProblemBanner } from '../alerts/PushProblemBanner';

export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const { data: settings, error, setIsMuted } = useNotificationSettings();
  const saveMuting = useAction(setIsMuted);

  return (
    <>
      <ListCard
        title={t('alerts.settings.title')}
        footnote={
          error && !settings
            ? t(`errors.${error.code}`)
            : t('alerts.settings.footnote')
        }
      >
        <ListRow
          title={t('alerts.types.crash.name')}
          value={t('alerts.settings.alwaysOn')}
        />
        {OPTIONAL_ALERT_TYPES.map(type =>
          settings ? (
            <SwitchRow
              key={type}
              title={t(`alerts.types.${type}.name`)}
              isOn={!settings.mutedAlertTypes.includes(type)}
              onChange={isOn => void saveMuting.run(type, !isOn)}
            />
          ) : (
            <ListRow
              key={type}
              title={t(`alerts.types.${type}.name`)}
              trailing={<SkeletonBlock width={51} height={31} />}
            />
          )
        )}
      </ListCard>
      <PushProblemBanner />
    </>
  );
}
