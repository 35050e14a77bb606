import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { DividedList } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useCars } from '../../hooks/useCars';
import {
  useBluetoothState,
  useRecognition,
  useRecognitionActions,
} from '../../hooks/useRecognition';

/** The Settings toggle, and while it is on, the row that shows its state and leads to the cars. */
export function RecognitionRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cars = [] } = useCars();
  const { isEnabled, enrolments } = useRecognition();
  const { setIsEnabled } = useRecognitionActions();
  const bluetoothState = useBluetoothState();

  function openSetup(): void {
    navigation.navigate('DriverRecognition');
  }

  const toggleRecognition = useAction(async (isOn: boolean) => {
    await setIsEnabled(isOn);
    if (isOn && enrolments.length === 0) {
      openSetup();
    }
  });

  const statusRow =
    bluetoothState === null || bluetoothState === 'on' ? (
      <ListRow
        leading={<Icon icon={CarFront} />}
        title={t('trips.recognition.carsSetUp')}
        value={t('trips.recognition.enrolledCount', {
          enrolledCount: enrolments.length,
          carCount: cars.length,
        })}
        onPress={openSetup}
      />
    ) : (
      <ListRow
        leading={<Icon icon={BluetoothOff} tone="warning" />}
        tone="warning"
        title={t(`trips.bluetooth.${bluetoothState}.title`)}
        onPress={openSetup}
        hasChevron
      />
    );

  return (
    <DividedList>
      <SwitchRow
        leading={<Icon icon={Bluetooth} />}
        title={t('trips.recognition.toggle')}
        isOn={isEnabled}
        onChange={toggleRecognition.run}
      />
      {isEnabled && statusRow}
    </DividedList>
  );
}
