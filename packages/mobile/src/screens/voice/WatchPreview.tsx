import { isStatusStale } from '@fobless/shared';
import type { Car } from '@fobless/shared';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import { describeEngine, describeLock } from '../../helpers/statusTexts';
import { useNow } from '../../hooks/useNow';
import { fixedColors, radii, spacing } from '../../theme/theme';
import { WatchCase } from './WatchCase';

/** The face is a picture of fixed size, so its text neither scales nor wraps. */
function FaceText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

interface FuelRowProps {
  fuelPct: number;
  isStale: boolean;
}

function FuelRow({ fuelPct, isStale }: FuelRowProps): ReactNode {
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const backgroundColor = isStale ? colors.textSecondary : colors.success;
  return (
    <View style={styles.row}>
      <Icon icon={Fuel} size={15} />
      <FaceText variant="label">{formatPercent(fuelPct)}</FaceText>
      <View style={styles.fuelTrack}>
        <View style={{ width: `${fuelPct}%`, backgroundColor }} />
      </View>
    </View>
  );
}

function WatchFace({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const now = useNow();
  const { status } = car;
  const isStale = status === null || isStatusStale(status, now);
  const lock = describeLock(t, status?.locked ?? null);
  const lockTone = isStale ? 'neutral' : undefined;
  const fuelPct = status?.fuelPct ?? null;
  const commandType = status?.locked ? 'unlock' : 'lock';

  return (
    <>
      <View style={[styles.row, styles.header]}>
        <FaceText variant="badge" tone="primary">
          {car.name}
        </FaceText>
        <FaceText variant="badge" style={styles.time}>
          {formatTime(now)}
        </FaceText>
      </View>
      <View>
        <View style={styles.row}>
          <Icon icon={lock.icon} size={17} tone={lockTone} />
          <FaceText variant="bodyStrong" tone={lockTone}>
            {lock.label}
          </FaceText>
        </View>
        <FaceText variant="caption" tone="neutral">
          {status ? describeEngine(t, status).label : t('status.notAvailable')}
        </FaceText>
      </View>
      {fuelPct !== null && <FuelRow fuelPct={fuelPct} isStale={isStale} />}
      <View
        style={[styles.row, styles.button, { backgroundColor: colors.primary }]}
      >
        <Icon
          icon={COMMAND_ICONS[commandType]}
          size={14}
          color={colors.onPrimary}
        />
        <FaceText variant="label" style={{ color: colors.onPrimary }}>
          {t(`commands.types.${commandType}.label`)}
        </FaceText>
      </View>
    </>
  );
}

interface WatchPreviewProps {
  /** Without a car, the face shows the logo. */
  car: Car | undefined;
  isRound: boolean;
}

/** A drawing of the watch app with the car's real status. It belongs on a DarkCard. */
export function WatchPreview({ car, isRound }: WatchPreviewProps): ReactNode {
  return (
    <View aria-hidden>
      <WatchCase isRound={isRound} />
      <View
        style={[
          styles.face,
          isRound && styles.roundFace,
          !car && styles.emptyFace,
        ]}
      >
        {car ? <WatchFace car={car} /> : <Logo size={56} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    top: 43,
    left: 17,
    width: 124,
    height: 148,
    justifyContent: 'space-between',
  },
  roundFace: { transform: [{ scale: 0.76 }] },
  emptyFace: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  header: { justifyContent: 'space-between' },
  time: { flexShrink: 0 },
  fuelTrack: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.carCardTrack,
  },
  button: {
    justifyContent: 'center',
    height: 34,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
