import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { getBarScale, getLineScale } from '../../helpers/chartScale';
import { spacing } from '../../theme/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BarMarks, LineMarks } from './ChartMarks';

const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 44;
const PLOT_HEIGHT = 124;
// The gridlines are centred on their labels.
const TOP_Y = LABEL_HEIGHT / 2;
const BASELINE_Y = PLOT_HEIGHT - LABEL_HEIGHT / 2;
// In narrower columns, only every second one has a label.
const MIN_LABELLED_COLUMN_WIDTH = 33;

const CHART_TYPES = {
  bar: { getScale: getBarScale, Marks: BarMarks },
  line: { getScale: getLineScale, Marks: LineMarks },
};

interface ChartPoint {
  /** Null has no mark. */
  value: number | null;
  axisLabel: string;
  /** What a screen reader says. Unique within the chart. */
  description: string;
}

interface AxisLabelProps {
  text: string;
  isSelected?: boolean;
}

/** Has a fixed size to fit its column. The selected value is shown outside the chart, in scalable text. */
function AxisLabel({ text, isSelected }: AxisLabelProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      tone={isSelected ? 'primary' : 'neutral'}
      style={[styles.label, isSelected && styles.selectedLabel]}
    >
      {text}
    </Text>
  );
}

interface ChartProps {
  type: keyof typeof CHART_TYPES;
  /** Read by screen readers. */
  label: string;
  points: ChartPoint[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A bar or line chart. Each point's column is a radio button, for touch and for screen readers. */
export function Chart({
  type,
  label,
  points,
  selectedIndex,
  onSelect,
}: ChartProps): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const [width, setWidth] = useState(0);
  const { getScale, Marks } = CHART_TYPES[type];
  const { min, max } = getScale(points.flatMap(point => point.value ?? []));
  const ticks = [max, (min + max) / 2, min];
  const columnWidth = width / points.length;
  const labelStep = columnWidth < MIN_LABELLED_COLUMN_WIDTH ? 2 : 1;

  function getY(value: number): number {
    return BASELINE_Y - ((value - min) / (max - min)) * (BASELINE_Y - TOP_Y);
  }

  const marks = points.flatMap(({ value }, index) =>
    value === null
      ? []
      : {
          x: (index + 0.5) * columnWidth,
          y: getY(value),
          isSelected: index === selectedIndex,
        }
  );

  return (
    <View style={styles.chart}>
      <View
        role="radiogroup"
        aria-label={label}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width={width} height={PLOT_HEIGHT}>
              {ticks.map(getY).map(y => (
                <Line key={y} x2={width} y1={y} y2={y} stroke={colors.border} />
              ))}
              <Marks
                marks={marks}
                columnWidth={columnWidth}
                baselineY={BASELINE_Y}
              />
            </Svg>
          </View>
        )}
        {points.map(({ axisLabel, description }, index) => (
          <Touchable
            key={description}
            role="radio"
            aria-label={description}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            {(index - selectedIndex) % labelStep === 0 && (
              <View style={styles.columnLabel}>
                <AxisLabel
                  text={axisLabel}
                  isSelected={index === selectedIndex}
                />
              </View>
            )}
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map(tick => (
          <AxisLabel key={tick} text={formatNumber(tick)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  plot: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT },
  columnLabel: {
    width: LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  valueAxis: {
    minWidth: spacing.xl,
    height: PLOT_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  label: { fontSize: 11, lineHeight: LABEL_HEIGHT },
  selectedLabel: { fontWeight: '700' },
});
