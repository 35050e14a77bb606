import { joinDetails } from '@fobless/shared';
import type { Alert } from '@fobless/shared';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Icon, IconTile } from '../../components/Icon';
import { Columns } from '../../components/layout/Columns';
import { ListCard } from '../../components/layout/ListCard';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { Plate } from '../../components/Plate';
import { Pulse } from '../../components/Pulse';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { ALERT_ICONS } from '../../helpers/alertTexts';
import { findPosition } from '../../helpers/mapGeometry';
import { useCar } from '../../hooks/useCars';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useNow } from '../../hooks/useNow';
import { radii, spacing } from '../../theme/theme';
import { AcknowledgeButton } from './AlertActions';
import { AlertPositionRow } from './AlertPositionRow';
import { EmergencyCallButton } from './EmergencyCallButton';
import { EmergencyStatements } from './EmergencyStatements';

const PULSE_PHASE_MS = 900;

function CrashSymbol(): ReactNode {
  const { colors } = useTheme();
  const circleStyle = [styles.circle, { backgroundColor: colors.danger }];
  return (
    <View style={styles.symbol}>
      <Pulse
        minOpacity={0.35}
        phaseMs={PULSE_PHASE_MS}
        style={StyleSheet.absoluteFill}
      >
        <View style={[circleStyle, styles.outerRing]} />
        <View style={[circleStyle, styles.innerRing]} />
      </Pulse>
      <View style={[circleStyle, styles.disc]} />
      <Icon icon={ALERT_ICONS.crash} size={40} color={colors.onPrimary} />
    </View>
  );
}

interface CrashNoticeProps {
  crash: Alert;
  onClose: () => void;
  onShowMap: () => void;
}

/** What a caller to 112 is asked for: which car, when and where. And who knows already. */
export function CrashNotice({
  crash,
  onClose,
  onShowMap,
}: CrashNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormat();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const now = useNow();
  const car = useCar(crash.carId);
  const position = findPosition(crash);

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.dangerSoft,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        {!isNarrow && <CrashSymbol />}
        <View style={styles.texts}>
          <Text role="heading" variant="title" isCentered>
            {t('alerts.types.crash.title')}
          </Text>
          <Text isCentered>{t('alerts.types.crash.advice')}</Text>
        </View>
        <ListCard>
          <ListRow
            leading={<IconTile icon={CarFront} />}
            title={crash.carName}
            subtitle={joinDetails(
              formatDateTime(crash.createdAt),
              formatAge(crash.createdAt, now)
            )}
            trailing={
              car && (
                <View>
                  <Plate plate={car.plate} />
                </View>
              )
            }
          />
          <AlertPositionRow alert={crash} position={position} />
          {crash.emergency && (
            <View style={styles.statements}>
              <EmergencyStatements emergency={crash.emergency} />
            </View>
          )}
        </ListCard>
      </ScrollView>
      <View style={styles.footer}>
        <EmergencyCallButton />
        <Columns>
          {position && (
            <Button
              variant="surface"
              label={t('alerts.showOnMap')}
              onPress={onShowMap}
            />
          )}
          <AcknowledgeButton alert={crash} variant="surface" />
        </Columns>
        {/* At the top, the banner of the crash's own notification would cover it. */}
        <LinkButton
          tone="neutral"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  symbol: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 144,
    height: 144,
  },
  circle: { position: 'absolute', borderRadius: radii.pill },
  outerRing: { inset: 0, opacity: 0.1 },
  innerRing: { inset: 16, opacity: 0.18 },
  disc: { inset: 32 },
  texts: { gap: spacing.xs, marginBottom: spacing.xs },
  statements: { paddingVertical: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
