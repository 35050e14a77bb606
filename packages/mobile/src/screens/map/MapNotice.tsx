import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';

interface MapNoticeProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Replaces the map, and says why there is no position to show. */
export function MapNotice({ icon, ...props }: MapNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('map.title')} />
      <ScrollScreen>
        <EmptyState
          {...props}
          illustration={<IconTile icon={icon} shape="largeCircle" />}
        />
      </ScrollScreen>
    </>
  );
}
