import type { Car } from '@fobless/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/layout/Columns';
import { Text } from '../../components/Text';
import { useGetDisabledReason } from '../../hooks/useCommands';
import { useLinkActions } from '../../hooks/useLinkActions';
import type { UserLocation } from '../../hooks/useMapTracking';
import { CommandButton } from '../commands/CommandButton';

interface WalkControlsProps {
  car: Car;
  locationState: UserLocation['state'];
  isWalking: boolean;
  onChange: (isWalking: boolean) => void;
}

/** The buttons that find the car, with the reason why either is disabled. */
export function WalkControls({
  car,
  locationState,
  isWalking,
  onChange,
}: WalkControlsProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useLinkActions();
  const hazardsDisabledReason = useGetDisabledReason()(car, 'hazards');
  const hasLocationProblem =
    locationState === 'denied' || locationState === 'unavailable';

  return (
    <>
      {hasLocationProblem && (
        <Banner
          icon={LocateOff}
          tone={locationState === 'denied' ? 'primary' : 'neutral'}
          title={t(`map.location.${locationState}.title`)}
          message={t(`map.location.${locationState}.message`)}
          action={
            locationState === 'denied'
              ? {
                  label: t('map.location.turnOn'),
                  onPress: openSystemSettings,
                }
              : undefined
          }
        />
      )}
      <Columns>
        <CommandButton car={car} type="hazards" variant="secondary" />
        <Button
          icon={Footprints}
          label={t(isWalking ? 'map.walk.end' : 'map.walk.start')}
          isDisabled={hasLocationProblem && !isWalking}
          onPress={() => onChange(!isWalking)}
        />
      </Columns>
      {isWalking && locationState === 'locating' && (
        <View aria-live="polite">
          <Text variant="caption" tone="neutral" isCentered>
            {t('map.location.locating')}
          </Text>
        </View>
      )}
      {hazardsDisabledReason === 'permissionMissing' && (
        <Text variant="caption" tone="neutral" isCentered>
          {t('map.hazardsNotPermitted', { ownerName: car.owner.displayName })}
        </Text>
      )}
    </>
  );
}
