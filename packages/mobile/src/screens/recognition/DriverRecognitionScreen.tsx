import { joinDetails } from '@fobless/shared';
import type { DriverDevice } from '@fobless/shared';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../context/FormatContext';
import type { CarWithoutStatus } from '../../helpers/carEquality';
import { useCars } from '../../hooks/useCars';
import { useNow } from '../../hooks/useNow';
import {
  useEnrolmentsRefresh,
  useRecognition,
} from '../../hooks/useRecognition';
import type { ScreenProps } from '../../navigation/types';
import { BluetoothBanner } from './BluetoothBanner';
import { RecognitionIntro } from './RecognitionIntro';

interface CarRowProps {
  car: CarWithoutStatus;
  enrolment: DriverDevice | undefined;
  onPress: () => void;
}

function CarRow({ car, enrolment, onPress }: CarRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const now = useNow();

  function describeEnrolment({
    bluetoothName,
    lastConnectedAt,
  }: DriverDevice): string {
    return joinDetails(
      bluetoothName,
      lastConnectedAt
        ? t('trips.recognition.lastConnected', {
            age: formatAge(lastConnectedAt, now),
          })
        : t('trips.recognition.neverConnected')
    );
  }

  return (
    <ListRow
      leading={
        enrolment ? (
          <IconTile icon={Check} tone="success" />
        ) : (
          <IconTile icon={Bluetooth} />
        )
      }
      title={car.name}
      subtitle={
        enrolment
          ? describeEnrolment(enrolment)
          : t('trips.recognition.notSetUp')
      }
      onPress={onPress}
    />
  );
}

export function DriverRecognitionScreen({
  navigation,
}: ScreenProps<'DriverRecognition'>): ReactNode {
  const { t } = useTranslation();
  const { data: cars = [] } = useCars();
  const { enrolments } = useRecognition();
  const error = useEnrolmentsRefresh();

  return (
    <ScrollScreen>
      <BluetoothBanner />
      <ConnectionBanner
        error={error}
        message={t('trips.recognition.offline')}
      />
      <RecognitionIntro carColor={cars[0]?.color ?? 'blue'} />
      <ListCard
        title={t('trips.recognition.cars')}
        footnote={t('trips.recognition.safetyNote')}
      >
        {cars.map(car => (
          <CarRow
            key={car.id}
            car={car}
            enrolment={enrolments.find(({ carId }) => carId === car.id)}
            onPress={() =>
              navigation.navigate('EnrolDevice', {
                carId: car.id,
                carName: car.name,
              })
            }
          />
        ))}
        {cars.length === 0 && (
          <ListRow
            title={t('trips.recognition.addCar')}
            onPress={() => navigation.navigate('PairUnit')}
          />
        )}
      </ListCard>
    </ScrollScreen>
  );
}
