import { getAddOnState, getLowestAddOnTier } from '@fobless/shared';
import type { AddOn, Car } from '@fobless/shared';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { CaptionIcon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { DarkCard } from '../../components/layout/DarkCard';
import { Text } from '../../components/Text';
import {
  COMMAND_TYPES_BY_ADD_ON,
  getAddOnName,
} from '../../helpers/addOnTexts';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import { radii, spacing } from '../../theme/theme';
import { AddOnArtwork } from './AddOnArtwork';

export interface AddOnProps {
  car: Car;
  addOn: AddOn;
}

/** Marks a command that this unit lacks, so that nobody pays for it unawares. */
function FeatureList({ car, addOn }: AddOnProps): ReactNode {
  const { t } = useTranslation();
  return COMMAND_TYPES_BY_ADD_ON[addOn].map(type => (
    <View key={type} accessible style={styles.feature}>
      <CaptionIcon icon={COMMAND_ICONS[type]} size={18} tone="neutral" />
      <View style={styles.featureTexts}>
        <Text variant="caption" tone="neutral">
          {t(`addOns.features.${type}`)}
        </Text>
        {car.unit.supportedCommands?.includes(type) === false && (
          <Text variant="badge" tone="warning">
            {t('errors.commandUnsupported')}
          </Text>
        )}
      </View>
    </View>
  ));
}

/** `children` are the way to get the add-on, and show only while it is available. */
export function AddOnCard({
  car,
  addOn,
  children,
}: PropsWithChildren<AddOnProps>): ReactNode {
  const { t } = useTranslation();
  const state = getAddOnState(car.unit, addOn);
  const isUnsupported = state !== 'active' && state !== 'available';

  return (
    <Card style={styles.card}>
      <DarkCard style={styles.artwork}>
        <AddOnArtwork
          addOn={addOn}
          color={car.color}
          isDimmed={isUnsupported}
        />
      </DarkCard>
      <View style={styles.body}>
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            {getAddOnName(t, car.unit, addOn)}
          </Text>
          {state === 'active' && (
            <Badge icon={Check} tone="success" label={t('addOns.active')} />
          )}
        </View>
        <FeatureList car={car} addOn={addOn} />
        {state === 'available' && children}
        {isUnsupported && (
          <Banner
            icon={Info}
            tone="neutral"
            title={t(`addOns.${state}.title`, {
              tier: t(`cars.tiers.${getLowestAddOnTier(addOn)}`),
            })}
            message={t(`addOns.${state}.message`, {
              tier: t(`cars.tiers.${car.unit.tier}`),
            })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden', borderRadius: radii.sheet },
  artwork: { padding: 0, borderRadius: 0 },
  body: { gap: spacing.md, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  feature: { flexDirection: 'row', gap: spacing.md },
  featureTexts: { flex: 1 },
});
