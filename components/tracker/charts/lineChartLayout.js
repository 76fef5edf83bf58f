export const CHART_HEIGHT = 180;
export const AXIS_WIDTH = 30;
export const MAX_CHART_SCALE = 1.4;
const VERTICAL_PADDING = 24;
const HORIZONTAL_PADDING = 18;
const INTERVAL_COUNT = 3;
const MIN_LABEL_SPACING = 36;
const LABEL_OFFSETS = { above: -11, below: 20 };

/** Returns evenly spaced whole numbers that enclose `values`. */
function calculateTicks(values) {
  const minimum = Math.floor(Math.min(...values));
  const step = Math.ceil((Math.max(...values) - minimum) / INTERVAL_COUNT) || 1;
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => minimum + index * step);
}

/** Puts a label below a local minimum, where the line would otherwise cross it. */
function getLabelOffset(values, index) {
  const neighbors = [values[index - 1], values[index + 1]].filter((value) => value !== undefined);
  const isLocalMinimum = neighbors.every((value) => value > values[index]);
  return isLocalMinimum ? LABEL_OFFSETS.below : LABEL_OFFSETS.above;
}

/** Returns the coordinates of the `points` and `gridLines` of a chart that is `width` wide. */
export function calculateLineChartLayout(values, width) {
  const ticks = calculateTicks(values);
  const plotHeight = CHART_HEIGHT - 2 * VERTICAL_PADDING;
  const getY = (value) =>
    VERTICAL_PADDING + (plotHeight * (ticks.at(-1) - value)) / (ticks.at(-1) - ticks[0]);

  const plotWidth = width - AXIS_WIDTH - 2 * HORIZONTAL_PADDING;
  const spacing = plotWidth / Math.max(values.length - 1, 1);
  const getX = (index) => AXIS_WIDTH + HORIZONTAL_PADDING + index * spacing;
  return {
    points: values.map((value, index) => ({
      value,
      x: getX(index),
      y: getY(value),
      labelY: getY(value) + getLabelOffset(values, index),
    })),
    gridLines: ticks.map((value) => ({ value, y: getY(value) })),
    hasRoomForLabels: spacing >= MIN_LABEL_SPACING,
  };
}
