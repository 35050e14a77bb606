import { isCommandOffered } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import type { LucideIcon } from 'lucide-react-native';
import Fan from 'lucide-react-native/icons/fan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { COMMAND_TYPES_BY_ADD_ON } from '../../helpers/addOnTexts';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import {
  useCommandActions,
  useGetDisabledReason,
} from '../../hooks/useCommands';
import type { DisabledReason } from '../../hooks/useCommands';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSheet } from '../../hooks/useSheet';
import { radii, spacing } from '../../theme/theme';
import { CommandButton } from '../commands/CommandButton';
import { ClimateSheet } from './ClimateSheet';

interface QuickActionProps {
  icon: LucideIcon;
  label: string;
  disabledReason: DisabledReason | null;
  onPress: () => void;
}

function QuickAction({
  icon,
  label,
  disabledReason,
  onPress,
}: QuickActionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      disabled={disabledReason !== null}
      accessibilityHint={
        disabledReason ? t(`errors.${disabledReason}`) : undefined
      }
      onPress={onPress}
      style={[styles.action, isNarrow && styles.wideAction]}
    >
      <View style={[styles.circle, { backgroundColor: colors.surfaceMuted }]}>
        <Icon icon={icon} size={22} />
      </View>
      <Text variant="badge" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface QuickActionsProps {
  car: Car;
}

/** The commands other than lock and unlock that this car offers. */
export function QuickActions({ car }: QuickActionsProps): ReactNode {
  const { t } = useTranslation();
  const { requestCommand } = useCommandActions();
  const getDisabledReason = useGetDisabledReason();
  const climateSheet = useSheet();
  const climateType = (['heater', 'remoteStart'] as const).find(type =>
    isCommandOffered(car, type)
  );
  const hasClimateChoice = COMMAND_TYPES_BY_ADD_ON.climate.every(type =>
    isCommandOffered(car, type)
  );
  const types = (
    ['hazards', 'startPermit', climateType, 'siren'] as const
  ).flatMap(type => (type && isCommandOffered(car, type) ? type : []));

  // A card would look empty around the only action of a Basic unit.
  if (types.every(type => type === 'hazards')) {
    return <CommandButton car={car} type="hazards" variant="surface" />;
  }
  return (
    <Card style={styles.card}>
      {types.map(type =>
        type === climateType && hasClimateChoice ? (
          <QuickAction
            key={type}
            icon={Fan}
            label={t('commands.climate')}
            disabledReason={getDisabledReason(car, type)}
            onPress={climateSheet.openSheet}
          />
        ) : (
          <QuickAction
            key={type}
            icon={COMMAND_ICONS[type]}
            label={t(`commands.types.${type}.label`)}
            disabledReason={getDisabledReason(car, type)}
            onPress={() => requestCommand(car, type)}
          />
        )
      )}
      <ClimateSheet car={car} {...climateSheet.sheetProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
  action: { flexGrow: 1, flexBasis: '25%', alignItems: 'center', gap: 6 },
  wideAction: { flexBasis: '50%' },
  circle: {
    width: 52,
    height: 52,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontWeight: '500' },
});
