import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { useAction } from '../../hooks/useAction';
import {
  useRecognition,
  useRecognitionActions,
} from '../../hooks/useRecognition';

interface NoTripsProps {
  /** Whether a chosen period limits the list. */
  isFiltered: boolean;
  /** Such a user sees a trip only if they were recognised or had booked the car. */
  hasOnlyOwnTrips: boolean;
}

export function NoTrips({
  isFiltered,
  hasOnlyOwnTrips,
}: NoTripsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isEnabled } = useRecognition();
  const { setIsEnabled } = useRecognitionActions();
  const setUpRecognition = useAction(async () => {
    await setIsEnabled(true);
    navigation.navigate('DriverRecognition');
  });
  const stateName = isFiltered ? 'emptyPeriod' : 'empty';
  const needsRecognition = hasOnlyOwnTrips && !isEnabled && !isFiltered;

  return (
    <EmptyState
      illustration={
        <IconTile icon={Route} tone="primary" shape="largeCircle" />
      }
      title={t(`trips.${stateName}.title`)}
      message={
        needsRecognition
          ? t('trips.recognition.needed')
          : t(`trips.${stateName}.message`)
      }
    >
      {needsRecognition && (
        <Button
          label={t('trips.recognition.setUp')}
          onPress={setUpRecognition.run}
        />
      )}
    </EmptyState>
  );
}
