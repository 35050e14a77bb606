import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useCarsRefresh, useSelectedCar } from '../../hooks/useCars';
import { useNow } from '../../hooks/useNow';
import { VoiceButton } from '../voice/VoiceButton';
import { CarHero } from './CarHero';
import { CarSection } from './CarSection';
import { Controls } from './Controls';
import { SecuritySection } from './SecuritySection';
import { SharingBanners } from './SharingBanners';
import { SharingSection } from './SharingSection';
import { StatusGrid } from './StatusGrid';
import { WarningBanners } from './WarningBanners';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const car = useSelectedCar();
  const { error, refetch } = useCarsRefresh();
  const now = useNow();

  return (
    <>
      <ScreenHeader
        title={car.name}
        titleAction={{
          hint: t('dashboard.switchCar'),
          onPress: () =>
            navigation.navigate('CarList', undefined, { pop: true }),
        }}
      >
        <VoiceButton />
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      <ScrollScreen onRefresh={refetch}>
        <ConnectionBanner
          error={error}
          message={t('status.showingLastKnown')}
        />
        <WarningBanners car={car} now={now} />
        <SharingBanners car={car} now={now} />
        <CarHero car={car} now={now} />
        <Controls car={car} now={now} />
        {car.status && <StatusGrid status={car.status} now={now} />}
        <SecuritySection car={car} />
        <SharingSection />
        <CarSection />
      </ScrollScreen>
    </>
  );
}
