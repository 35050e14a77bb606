import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormHeading } from '../../components/forms/FormHeading';
import { IconTile } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import {
  useBluetoothState,
  useRecognition,
  useRecognitionActions,
} from '../../hooks/useRecognition';
import type { ScreenProps } from '../../navigation/types';
import type { BluetoothDevice } from '../../platform/Bluetooth';
import { BluetoothBanner } from './BluetoothBanner';
import { ScanList } from './ScanList';

/** Chooses, replaces or removes the Bluetooth device by which this phone detects one car. */
export function EnrolDeviceScreen({
  navigation,
  route,
}: ScreenProps<'EnrolDevice'>): ReactNode {
  const { t } = useTranslation();
  const { carId } = route.params;
  const enrolment = useRecognition().enrolments.find(
    item => item.carId === carId
  );
  const { enrolDevice, removeEnrolment } = useRecognitionActions();
  const bluetoothState = useBluetoothState();
  const selectDevice = useAction(async (device: BluetoothDevice) => {
    await enrolDevice(carId, device);
    navigation.goBack();
  }, t('trips.enrol.saved'));
  const removeDevice = useAction(removeEnrolment, t('trips.enrol.removed'));

  return (
    <ScrollScreen>
      <FormHeading
        title={t('trips.enrol.heading')}
        message={t('trips.enrol.message')}
      />
      <BluetoothBanner />
      {enrolment && (
        <ListCard title={t('trips.enrol.current')}>
          <ListRow
            leading={<IconTile icon={Check} tone="success" />}
            title={enrolment.bluetoothName}
            trailing={
              <LinkButton
                tone="danger"
                label={t('trips.enrol.remove')}
                onPress={() => removeDevice.run(enrolment.id)}
                isLoading={removeDevice.isRunning}
              />
            }
          />
        </ListCard>
      )}
      {bluetoothState === 'on' && (
        <ScanList
          onSelect={selectDevice.run}
          isDisabled={selectDevice.isRunning}
        />
      )}
    </ScrollScreen>
  );
}
