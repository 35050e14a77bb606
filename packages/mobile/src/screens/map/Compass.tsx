import { getBearingDegrees } from '@fobless/shared';
import type { Position } from '@fobless/shared';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { Button } from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';
import { createGeoUrl } from '../../helpers/mapTexts';
import { useLinkActions } from '../../hooks/useLinkActions';
import type { MapMarker, MapViewProps } from '../../platform/Maps';
import { spacing } from '../../theme/theme';

const TICK_ANGLES = Array.from({ length: 72 }, (_item, index) => index * 5);

interface DialProps {
  /** Null hides the arrow. */
  bearingDegrees: number | null;
}

function Dial({ bearingDegrees }: DialProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle r={100} fill={colors.surface} />
      {TICK_ANGLES.map(angle => (
        <Line
          key={angle}
          y1={-92}
          y2={angle % 45 === 0 ? -82 : -87}
          stroke={angle % 45 === 0 ? colors.textSecondary : colors.border}
          strokeWidth={1.5}
          strokeLinecap="round"
          transform={`rotate(${angle})`}
        />
      ))}
      <SvgText
        transform="translate(0 -65)"
        textAnchor="middle"
        fontSize={13}
        fontWeight="700"
        fill={colors.text}
      >
        {t('map.northInitial')}
      </SvgText>
      {bearingDegrees !== null && (
        <>
          <Circle r={54} fill={colors.primarySoft} />
          <Path
            d="M0 -34L22 24L0 12L-22 24Z"
            fill={colors.primary}
            stroke={colors.primary}
            strokeWidth={5}
            strokeLinejoin="round"
            transform={`rotate(${bearingDegrees})`}
          />
        </>
      )}
    </Svg>
  );
}

interface CompassProps extends Pick<MapViewProps, 'insets'> {
  target: MapMarker;
  userPosition: Position | null;
}

/** Replaces the map in a build that has none: the bearing from north, and a link to a maps app. */
export function Compass({
  target,
  userPosition,
  insets,
}: CompassProps): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useLinkActions();

  return (
    <View style={[styles.container, insets]}>
      <View style={styles.dial}>
        <View style={StyleSheet.absoluteFill}>
          <Dial
            bearingDegrees={
              userPosition && getBearingDegrees(userPosition, target.position)
            }
          />
        </View>
        {!userPosition && target.content}
      </View>
      <Button
        variant="soft"
        icon={ExternalLink}
        label={t('map.openMapsApp')}
        onPress={() =>
          openUrl(createGeoUrl(target.position), t('map.noMapsApp'))
        }
        isCompact
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  dial: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    maxHeight: 280,
  },
});
