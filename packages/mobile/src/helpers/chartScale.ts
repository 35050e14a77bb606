/** The values at a chart's bottom and top gridlines. */
interface ChartScale {
  min: number;
  max: number;
}

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the smallest round whole number that is at least `minStep`. */
function roundStepUp(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  return (
    STEP_MULTIPLIERS.map(multiplier => multiplier * magnitude).find(
      step => step >= minStep && Number.isInteger(step)
    ) ?? 10 * magnitude
  );
}

/** Starts at zero, because a bar's length is its value. The middle gridline is a round number too. */
export function getBarScale(values: number[]): ChartScale {
  return { min: 0, max: 2 * roundStepUp(Math.max(0, ...values) / 2) };
}

/** Spans only the range of `values`, so that a small change is visible. */
export function getLineScale(values: number[]): ChartScale {
  const min = values.length > 0 ? Math.floor(Math.min(...values)) : 0;
  return { min, max: min + getBarScale(values.map(value => value - min)).max };
}
