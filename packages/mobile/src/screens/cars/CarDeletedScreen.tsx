import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { LinkButton } from '../../components/LinkButton';
import { useLinkActions } from '../../hooks/useLinkActions';
import type { ScreenProps } from '../../navigation/types';
import { ActivationCard } from '../pairing/ActivationCard';

/** Shows the new activation code of a deleted car's unit. The server cannot show it again. */
export function CarDeletedScreen({
  navigation,
  route,
}: ScreenProps<'CarDeleted'>): ReactNode {
  const activation = route.params;
  const { t } = useTranslation();
  const { shareText } = useLinkActions();

  return (
    <FormScreen
      footer={
        <>
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
          <LinkButton
            label={t('cars.deleted.pairAgain')}
            onPress={() => navigation.navigate('PairUnit', activation)}
          />
        </>
      }
    >
      <FormHeading
        title={t('cars.deleted.title')}
        message={t('cars.deleted.message')}
      />
      <ActivationCard activation={activation} />
      <Button
        variant="soft"
        icon={Share}
        label={t('cars.deleted.share')}
        onPress={() => shareText(t('cars.deleted.shareText', activation))}
      />
    </FormScreen>
  );
}
