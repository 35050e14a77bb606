import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Defs, G, Path, RadialGradient } from 'react-native-svg';
import { Pulse } from '../Pulse';
import { HEADLIGHT, TAIL_LIGHT } from './CarTopBody';
import { ALERT_COLOR, BothSides, CarTopLayer } from './CarTopLayer';
import { renderStops, useGradient } from './gradients';

const HAZARD_PHASE_MS = 400;

export const Headlights = memo(function Headlights(): ReactNode {
  const beam = useGradient();
  return (
    <CarTopLayer>
      <Defs>
        <RadialGradient id={beam.id} cx="0%" cy="50%" r="100%">
          {renderStops([0, '#EAF3FF', 0.75], [1, '#EAF3FF', 0])}
        </RadialGradient>
      </Defs>
      <BothSides>
        <Path d="M316 61L370 34V104L327.5 78Z" fill={beam.fill} />
        <G fill="none" strokeLinecap="round">
          <Path d={HEADLIGHT} stroke="#FFF" strokeWidth={2.2} />
          <Path d={TAIL_LIGHT} stroke="#FF3B30" strokeWidth={3} />
        </G>
      </BothSides>
    </CarTopLayer>
  );
});

export function FlashingHazards(): ReactNode {
  const glow = useGradient();
  return (
    <Pulse
      minOpacity={0.1}
      phaseMs={HAZARD_PHASE_MS}
      style={StyleSheet.absoluteFill}
    >
      <CarTopLayer>
        <Defs>
          <RadialGradient id={glow.id}>
            {renderStops(
              [0, ALERT_COLOR],
              [0.35, ALERT_COLOR, 0.6],
              [1, ALERT_COLOR, 0]
            )}
          </RadialGradient>
        </Defs>
        <BothSides>
          <Circle cx={312} cy={62} r={20} fill={glow.fill} />
          <Circle cx={42} cy={60} r={20} fill={glow.fill} />
        </BothSides>
      </CarTopLayer>
    </Pulse>
  );
}
