// The marks of a Chart, in the coordinates of its SVG.
import type { ReactNode } from 'react';
import { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_WIDTH = 30;
const MAX_BAR_RADIUS = 6;
// Tells a small value from zero, which has no bar.
const MIN_BAR_HEIGHT = 3;
const UNSELECTED_OPACITY = 0.36;

interface ChartMarksProps {
  marks: { x: number; y: number; isSelected: boolean }[];
  columnWidth: number;
  baselineY: number;
}

export function BarMarks({
  marks,
  columnWidth,
  baselineY,
}: ChartMarksProps): ReactNode {
  const { colors } = useTheme();
  const width = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const bars = marks.filter(({ y }) => y < baselineY);
  return bars.map(({ x, y, isSelected }) => {
    const height = Math.max(baselineY - y, MIN_BAR_HEIGHT);
    return (
      <Rect
        key={x}
        transform={`translate(${x - width / 2} ${baselineY - height})`}
        width={width}
        height={height}
        rx={Math.min(MAX_BAR_RADIUS, width / 3, height / 2)}
        fill={colors.primary}
        opacity={isSelected ? 1 : UNSELECTED_OPACITY}
      />
    );
  });
}

export function LineMarks({ marks, baselineY }: ChartMarksProps): ReactNode {
  const { colors } = useTheme();
  const selectedMark = marks.find(mark => mark.isSelected);
  return (
    <>
      {selectedMark && (
        <Line
          x1={selectedMark.x}
          x2={selectedMark.x}
          y1={selectedMark.y}
          y2={baselineY}
          stroke={colors.primary}
          strokeWidth={2}
          opacity={UNSELECTED_OPACITY}
        />
      )}
      {marks.length > 1 && (
        <Polyline
          points={marks.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      )}
      {marks.map(({ x, y, isSelected }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={isSelected ? 5.5 : 3.5}
          fill={isSelected ? colors.primary : colors.surface}
          stroke={colors.primary}
          strokeWidth={2}
        />
      ))}
    </>
  );
}
