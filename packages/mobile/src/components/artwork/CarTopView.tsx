import type { CarColor, CarStatus } from '@fobless/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { opacities, paintColors } from '../../theme/theme';
import { CarTopBody } from './CarTopBody';
import { Door, OpenTrunk } from './CarTopDoors';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './CarTopLayer';
import { FlashingHazards, Headlights } from './CarTopLights';
import { FadingLayer } from './FadingLayer';

interface CarTopViewProps {
  color: CarColor;
  status: CarStatus | null;
  isDimmed: boolean;
}

/** The car from above, with its real doors, trunk, lights and hazards. */
export function CarTopView({
  color,
  status,
  isDimmed,
}: CarTopViewProps): ReactNode {
  const doors = status?.doors;
  return (
    <View
      aria-hidden
      needsOffscreenAlphaCompositing={isDimmed}
      style={[styles.canvas, isDimmed && styles.dimmed]}
    >
      <CarTopBody paint={paintColors[color]} />
      <FadingLayer isVisible={status?.lightsOn === true}>
        <Headlights />
      </FadingLayer>
      <FadingLayer isVisible={doors?.trunk === true}>
        <OpenTrunk />
      </FadingLayer>
      <Door row="front" side="left" isOpen={doors?.fl === true} />
      <Door row="front" side="right" isOpen={doors?.fr === true} />
      <Door row="rear" side="left" isOpen={doors?.rl === true} />
      <Door row="rear" side="right" isOpen={doors?.rr === true} />
      {status?.hazardsOn && !isDimmed && <FlashingHazards />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT,
  },
  dimmed: { opacity: opacities.disabled },
});
