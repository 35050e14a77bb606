import type { CarColor } from '@fobless/shared';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
} from 'react-native-svg';
import { paintColors } from '../../theme/theme';
import { renderStops, useGradient } from './gradients';

const BODY_OUTLINE =
  'M24 101C16 98 13 90 14 80C15 72 17 66 19 60L17 50C30 48 42 47 54 43C84 27 116 16 162 15C198 14 216 21 254 45C286 48 318 55 336 66C344 72 347 82 346 92L342 103L307 104C310 80 296 64 277 64C258 64 244 80 247 105L113 105C116 80 102 64 83 64C64 64 50 80 53 104Z';
const SPOKE_ANGLES = [0, 72, 144, 216, 288];

function Wheel({ x }: { x: number }): ReactNode {
  return (
    <G transform={`translate(${x} 94)`}>
      <Circle r={26} fill="#0B0D11" />
      <Circle r={19.5} fill="#1D222A" stroke="#AEB6C2" strokeWidth={1.2} />
      {SPOKE_ANGLES.map(angle => (
        <Path
          key={angle}
          d="M-1.5-3L-6-18.5H-3L0-8L3-18.5H6L1.5-3Z"
          fill="#C9D0DA"
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={4.5} fill="#C9D0DA" />
      <Circle r={2} fill="#1D222A" />
    </G>
  );
}

interface CarSideViewProps {
  color: CarColor;
  width: DimensionValue;
}

export const CarSideView = memo(function CarSideView({
  color,
  width,
}: CarSideViewProps): ReactNode {
  const paint = paintColors[color];
  const shading = useGradient();
  const glass = useGradient();
  const shadow = useGradient();
  return (
    <View aria-hidden style={[styles.canvas, { width }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 132">
        <Defs>
          <LinearGradient id={shading.id} x1={0} y1={0} x2={0} y2={1}>
            {renderStops(
              [0, '#FFF', 0.4],
              [0.42, '#FFF', 0.24],
              [0.52, '#000', 0],
              [0.76, '#000', 0.2],
              [0.88, '#000', 0.1],
              [1, '#000', 0.4]
            )}
          </LinearGradient>
          <LinearGradient id={glass.id} x1={0} y1={0} x2={1} y2={1}>
            {renderStops([0, '#45505E'], [1, '#0A0D12'])}
          </LinearGradient>
          <RadialGradient id={shadow.id}>
            {renderStops([0.4, '#000', 0.45], [1, '#000', 0])}
          </RadialGradient>
        </Defs>
        <Ellipse cx={180} cy={120} rx={178} ry={9} fill={shadow.fill} />
        <Path d="M48 60H312V106H48Z" fill="#05070A" />
        <Path d={BODY_OUTLINE} fill={paint} />
        <Path d={BODY_OUTLINE} fill={shading.fill} />
        <Path
          d="M74 44C100 29 126 21 162 20C194 19.5 210 26 240 48C190 49 120 47 74 44Z"
          fill={glass.fill}
        />
        <Path
          d="M113 100H247V105H113Z M16 92L53 96V104L24 101Q18 98 16 92Z M307 99L344 98L342 103L307 104Z M328 86L345.5 84V93L324 94Z M306 59C320 61 332 66 339 73C326 72 314 67 306 59Z"
          fill="#11151B"
        />
        <G fill="none">
          <Path
            d="M158 20.3L161 48M108 29L104 45.8"
            stroke="#05070A"
            strokeWidth={4}
          />
          <Path
            d="M161 48Q164 74 161 100M241 49Q246 64 242 100M98 46Q100 58 112 70Q120 82 120 100"
            stroke="#000"
            strokeOpacity={0.28}
            strokeWidth={0.7}
          />
          <Path
            d="M48 55C120 54 220 57 300 60"
            stroke="#FFF"
            strokeOpacity={0.45}
          />
          <Path
            d="M110 60h14M170 62h14"
            stroke="#000"
            strokeOpacity={0.45}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <Path
            d="M312 62Q326 65 335 70.5"
            stroke="#EAF3FF"
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </G>
        <Path d="M19 57L46 55C40 61 30 64 17.5 65Z" fill="#C4232D" />
        <Path
          d="M216 44C216 39 226 39 230 44L231 50C222 51 216 49 216 44Z"
          fill={paint}
          stroke="#000"
          strokeOpacity={0.25}
          strokeWidth={0.6}
        />
        <Wheel x={83} />
        <Wheel x={277} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { aspectRatio: 360 / 132, maxWidth: 320 },
});
