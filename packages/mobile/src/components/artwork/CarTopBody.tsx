import { memo } from 'react';
import type { ReactNode } from 'react';
import {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
} from 'react-native-svg';
import { BothSides, CarTopLayer, CAVITY_COLOR } from './CarTopLayer';
import { renderStops, useGradient } from './gradients';

const BODY_OUTLINE =
  'M30 110C30 84 32 66 42 58C53 50 74 48 98 48C128 48 146 50.5 178 50.5C212 50.5 236 48 262 48C290 48 311 54 321 66C330 78 333 94 333 110C333 126 330 142 321 154C311 166 290 172 262 172C236 172 212 169.5 178 169.5C146 169.5 128 172 98 172C74 172 53 170 42 162C32 154 30 136 30 110Z';
const WINDSCREEN =
  'M208 73.5L244 63C254 76 258 93 258 110C258 127 254 144 244 157L208 146.5C212 135 213 122 213 110C213 98 212 85 208 73.5Z';
const ROOF =
  'M114 72C144 70.5 178 71 204 73.2C208 85 209 98 209 110C209 122 208 135 204 146.8C178 149 144 149.5 114 148C112 124 112 96 114 72Z';
const REAR_WINDOW =
  'M110 72.2C108 96 108 124 110 147.8L74 145.5C66 136 63.5 123 63.5 110C63.5 97 66 84 74 74.5Z';
const SIDE_WINDOWS =
  'M86 69C112 59 150 58 180 58C204 58 226 58.5 240 60L208 69.5C170 67 124 67.5 86 69Z';
const TYRES =
  'M70 59v-9q0-5 5-5h36q5 0 5 5v9Z M250 59v-9q0-5 5-5h36q5 0 5 5v9Z';
const MIRROR = 'M229 53C229 46 226 39 221 37C217 37 217 44 220 53Z';
const PANEL_GAPS =
  'M244 50l-2 10M165 51v7M104 48.5q2 8 8 13M250 62C276 62 302 68 316 82Q323 94 323.5 110M68 70C54 70 44 74 41 84Q38.5 96 38.5 110';
export const HEADLIGHT = 'M299 57C309 60.5 317 66 321.5 74';
export const TAIL_LIGHT = 'M52 54.5C40 59 34.5 68 32.5 92';

interface CarTopBodyProps {
  paint: string;
}

/** The parts of the top view that no status changes. */
export const CarTopBody = memo(function CarTopBody({
  paint,
}: CarTopBodyProps): ReactNode {
  const flanks = useGradient();
  const ends = useGradient();
  const glass = useGradient();
  const shadow = useGradient();
  return (
    <CarTopLayer>
      <Defs>
        <LinearGradient id={flanks.id} x1={0} y1={0} x2={0} y2={1}>
          {renderStops(
            [0, '#000', 0.42],
            [0.09, '#000', 0.08],
            [0.17, '#FFF', 0.34],
            [0.3, '#FFF', 0.08],
            [0.5, '#FFF', 0.18],
            [0.7, '#FFF', 0.02],
            [0.83, '#FFF', 0.2],
            [0.91, '#000', 0.14],
            [1, '#000', 0.5]
          )}
        </LinearGradient>
        <LinearGradient id={ends.id} x1={0} y1={0} x2={1} y2={0}>
          {renderStops(
            [0, '#000', 0.38],
            [0.07, '#000', 0],
            [0.9, '#000', 0],
            [1, '#000', 0.32]
          )}
        </LinearGradient>
        <LinearGradient id={glass.id} x1={0} y1={0} x2={1} y2={1}>
          {renderStops([0, '#39434F'], [0.5, '#151A21'], [1, '#07090D'])}
        </LinearGradient>
        <RadialGradient id={shadow.id}>
          {renderStops([0.62, '#000', 0.5], [1, '#000', 0])}
        </RadialGradient>
      </Defs>
      <Ellipse cx={182} cy={116} rx={180} ry={88} fill={shadow.fill} />
      <BothSides>
        <Path d={TYRES} fill={CAVITY_COLOR} />
      </BothSides>
      <Path d={BODY_OUTLINE} fill={paint} />
      <Path d={BODY_OUTLINE} fill={flanks.fill} />
      <Path d={BODY_OUTLINE} fill={ends.fill} />
      <Path d={WINDSCREEN} fill={glass.fill} />
      <Path d={ROOF} fill={glass.fill} />
      <Path d={REAR_WINDOW} fill={glass.fill} />
      <Path
        d="M150 71L176 71.5L146 149L122 148.3Z M226 68.5L238 65L226 151.5L216 148.8Z"
        fill="#FFF"
        opacity={0.055}
      />
      <BothSides>
        <Path d={SIDE_WINDOWS} fill={glass.fill} />
        <Path
          d="M294 54.5C307 58 318 64 324 79C316 72 304 64 294 54.5Z"
          fill="#11161D"
        />
        <G fill="none">
          <Path d="M164 58v10" stroke="#000" strokeWidth={4} />
          <Path
            d={PANEL_GAPS}
            stroke="#000"
            strokeOpacity={0.25}
            strokeWidth={0.8}
          />
        </G>
        <G fill="none" strokeLinecap="round">
          <Path
            d="M262 80C282 82 300 87 314 94"
            stroke="#FFF"
            strokeOpacity={0.45}
            strokeWidth={1.2}
          />
          <Path d={HEADLIGHT} stroke="#C9D6E8" strokeWidth={1.8} />
          <Path d={TAIL_LIGHT} stroke="#B3202A" strokeWidth={3} />
        </G>
        <Path d={MIRROR} fill={paint} />
        <Path d={MIRROR} fill="#000" opacity={0.2} />
      </BothSides>
    </CarTopLayer>
  );
});
