import type { AddOn, CarColor } from '@fobless/shared';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient } from 'react-native-svg';
import { CarSideView } from '../../components/artwork/CarSideView';
import { renderStops, useGradient } from '../../components/artwork/gradients';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { opacities, spacing } from '../../theme/theme';

const SOUND_WAVES = [
  { path: 'M108-16Q116 0 108 16', opacity: 1 },
  { path: 'M119-27Q132 0 119 27', opacity: 0.6 },
  { path: 'M130-38Q148 0 130 38', opacity: 0.3 },
];

function Glow({ x, color }: { x: number; color: string }): ReactNode {
  const gradient = useGradient();
  return (
    <>
      <Defs>
        <RadialGradient id={gradient.id}>
          {renderStops([0, color, 0.38], [1, color, 0])}
        </RadialGradient>
      </Defs>
      <Circle cx={x} r={130} fill={gradient.fill} />
    </>
  );
}

/** Drawn around the origin, which is the centre of the car. */
function Backdrop({ addOn }: { addOn: AddOn }): ReactNode {
  const { colors } = useTheme();
  return addOn === 'climate' ? (
    <>
      <Glow x={-100} color={colors.primary} />
      <Glow x={100} color={colors.warning} />
    </>
  ) : (
    <>
      <Glow x={0} color={colors.danger} />
      {[1, -1].map(direction => (
        <G key={direction} transform={`scale(${direction} 1)`}>
          {SOUND_WAVES.map(({ path, opacity }) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={colors.danger}
              strokeWidth={2.5}
              strokeLinecap="round"
              opacity={opacity}
            />
          ))}
        </G>
      ))}
    </>
  );
}

interface AddOnArtworkProps {
  addOn: AddOn;
  color: CarColor;
  isDimmed: boolean;
}

/** The user's car with the effect of an add-on. It belongs on a DarkCard. */
export function AddOnArtwork({
  addOn,
  color,
  isDimmed,
}: AddOnArtworkProps): ReactNode {
  const isClimate = addOn === 'climate';
  return (
    <View aria-hidden style={[styles.artwork, isDimmed && styles.dimmed]}>
      <View style={styles.backdrop}>
        <Svg width={480} height={116} viewBox="-240 -58 480 116">
          <Backdrop addOn={addOn} />
        </Svg>
      </View>
      {isClimate && <Icon icon={Snowflake} size={26} tone="primary" />}
      <CarSideView color={color} width={200} />
      {isClimate && <Icon icon={Sun} size={26} tone="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: 116,
  },
  backdrop: { position: 'absolute' },
  dimmed: { opacity: opacities.disabled },
});
