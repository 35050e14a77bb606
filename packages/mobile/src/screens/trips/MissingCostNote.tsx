import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Footnote } from '../../components/Footnote';
import { useSelectedCar } from '../../hooks/useCars';

interface MissingCostNoteProps {
  tripCount: number;
}

/** Says how many trips a total cost leaves out, and leads the owner to a missing fuel price. */
export function MissingCostNote({
  tripCount,
}: MissingCostNoteProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access, fuelPricePerLitre } = useSelectedCar();
  if (tripCount === 0) {
    return null;
  }
  const text = t('trips.missingCost.count', { count: tripCount });
  return access.role === 'owner' && fuelPricePerLitre === null ? (
    <Banner
      icon={Fuel}
      tone="warning"
      title={t('trips.missingCost.noPrice')}
      message={[text, t('trips.missingCost.futureTripsOnly')].join(' ')}
      action={{
        label: t('trips.missingCost.setPrice'),
        onPress: () => navigation.navigate('EditCar'),
      }}
    />
  ) : (
    <Footnote text={text} />
  );
}
