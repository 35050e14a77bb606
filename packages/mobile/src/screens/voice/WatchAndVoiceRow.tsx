import { useNavigation } from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useDefaultCar } from '../../hooks/useDefaultCar';

export function WatchAndVoiceRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const defaultCar = useDefaultCar();
  return (
    <ListRow
      leading={<Icon icon={Watch} />}
      title={t('voice.title')}
      value={defaultCar?.name}
      onPress={() => navigation.navigate('WatchAndVoice')}
    />
  );
}
