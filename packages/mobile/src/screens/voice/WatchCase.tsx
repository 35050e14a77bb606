import type { ReactNode } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect } from 'react-native-svg';
import { renderStops, useGradient } from '../../components/artwork/gradients';
import { watchColors } from '../../theme/watchColors';

const CANVAS_HEIGHT = 232;
const ROUND_CASE = { height: 158, radius: 79, crownTop: 65 };
const SQUARE_CASE = { height: 184, radius: 42, crownTop: 44 };

interface WatchCaseProps {
  isRound: boolean;
}

/** A watch with an empty display. */
export function WatchCase({ isRound }: WatchCaseProps): ReactNode {
  const { height, radius, crownTop } = isRound ? ROUND_CASE : SQUARE_CASE;
  const { strap, caseHighlight, caseShadow, display } = watchColors;
  const strapGradient = useGradient();
  const caseGradient = useGradient();
  return (
    <Svg width={164} height={CANVAS_HEIGHT}>
      <Defs>
        <LinearGradient id={strapGradient.id} x1={0} y1={0} x2={0} y2={1}>
          {renderStops(
            [0, strap, 0],
            [0.12, strap, 1],
            [0.88, strap, 1],
            [1, strap, 0]
          )}
        </LinearGradient>
        <LinearGradient id={caseGradient.id} x1={0} y1={0} x2={1} y2={1}>
          {renderStops([0, caseHighlight, 1], [1, caseShadow, 1])}
        </LinearGradient>
      </Defs>
      <Path
        d="M36 0H122Q122 40 134 64V168Q122 192 122 232H36Q36 192 24 168V64Q36 40 36 0Z"
        fill={strapGradient.fill}
      />
      <G transform={`translate(0 ${(CANVAS_HEIGHT - height) / 2})`}>
        <Rect
          transform={`translate(154 ${crownTop})`}
          width={10}
          height={28}
          rx={4}
          fill={caseGradient.fill}
        />
        <Rect
          width={158}
          height={height}
          rx={radius}
          fill={caseGradient.fill}
        />
        <Rect
          transform="translate(3 3)"
          width={152}
          height={height - 6}
          rx={radius - 3}
          fill={display}
        />
      </G>
    </Svg>
  );
}
