import type { Alert } from '@fobless/shared';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { ALERT_ICONS, getAlertTone } from '../../helpers/alertTexts';
import { mapShadows } from '../../theme/map';
import { fixedColors, lightTheme, radii } from '../../theme/theme';

interface MarkerProps {
  color: string;
  /** Without it, the marker is a small dot. */
  icon?: LucideIcon;
  haloColor?: string;
}

// The frame includes the shadow, because Android clips a marker to its bounds.
function Marker({ color, icon, haloColor }: MarkerProps): ReactNode {
  return (
    <View style={[styles.centered, icon ? styles.discFrame : styles.dotFrame]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.halo,
          { backgroundColor: haloColor },
        ]}
      />
      <View
        style={[
          styles.centered,
          styles.outlined,
          icon ? styles.disc : styles.dot,
          { backgroundColor: color },
        ]}
      >
        {icon && <Icon icon={icon} size={22} color={fixedColors.white} />}
      </View>
    </View>
  );
}

export function CarMarker(): ReactNode {
  return <Marker icon={CarFront} color={fixedColors.carCardEdge} />;
}

export function UserMarker(): ReactNode {
  const { colors } = useTheme();
  return (
    <Marker color={lightTheme.colors.primary} haloColor={colors.primary} />
  );
}

interface AlertMarkerProps {
  alert: Alert;
}

export function AlertMarker({ alert }: AlertMarkerProps): ReactNode {
  const { tones } = useTheme();
  const tone = getAlertTone(alert);
  return (
    <Marker
      icon={ALERT_ICONS[alert.type]}
      color={lightTheme.tones[tone].foreground}
      haloColor={tones[tone].foreground}
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  discFrame: { width: 84, height: 84 },
  dotFrame: { width: 52, height: 52 },
  halo: { borderRadius: radii.pill, opacity: 0.2 },
  outlined: {
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: fixedColors.white,
    boxShadow: mapShadows.control,
  },
  disc: { width: 50, height: 50 },
  dot: { width: 22, height: 22 },
});
