import { ADD_ONS, getAddOnState, joinDetails } from '@fobless/shared';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { getAddOnName } from '../../helpers/addOnTexts';
import { useSelectedCarWithoutStatus } from '../../hooks/useCars';

export const CarSection = memo(function CarSection(): ReactNode {
  const { t } = useTranslation();
  const car = useSelectedCarWithoutStatus();
  const navigation = useNavigation();
  const activeAddOnNames = ADD_ONS.filter(
    addOn => getAddOnState(car.unit, addOn) === 'active'
  ).map(addOn => getAddOnName(t, car.unit, addOn));
  return (
    <ListCard title={t('dashboard.tab')}>
      <ListRow
        leading={<IconTile icon={CarFront} />}
        title={t('cars.details.title')}
        subtitle={joinDetails(
          `${car.make} ${car.model}`,
          t(`cars.tiers.${car.unit.tier}`)
        )}
        onPress={() => navigation.navigate('CarDetails')}
      />
      {car.access.role === 'owner' && (
        <ListRow
          leading={<IconTile icon={PackagePlus} />}
          title={t('addOns.title')}
          subtitle={joinDetails(...activeAddOnNames) || t('addOns.noneActive')}
          onPress={() => navigation.navigate('AddOns')}
        />
      )}
    </ListCard>
  );
});
