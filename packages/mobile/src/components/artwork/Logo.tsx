import type { ReactNode } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect } from 'react-native-svg';
import { renderStops, useGradient } from './gradients';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  const background = useGradient();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={background.id} x1={0} y1={0} x2={1} y2={1}>
          {renderStops([0, '#2F86FF'], [1, '#0846B8'])}
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={22} fill={background.fill} />
      <Path
        d="M48 40a10.5 10.5 0 0 1 5 19.7L56 76H40l3-16.3A10.5 10.5 0 0 1 48 40Z"
        fill="#FFF"
      />
      <G fill="none" stroke="#FFF" strokeWidth={5} strokeLinecap="round">
        <Path d="M33.5 36a20.5 20.5 0 0 1 29 0" opacity={0.85} />
        <Path d="M26 28.5a31 31 0 0 1 44 0" opacity={0.5} />
      </G>
    </Svg>
  );
}
